import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBundledRate } from '../../data/currencies';
import { isUnusualRate } from '../../domain/currency/checkManualRate';
import { rateOverrideSchema } from '../../domain/schemas/rateOverrideSchema';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { usePreferenceStore } from '../../hooks/useStores';
import { colors } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { TextField } from '../forms/TextField';
import { UnusualRateDialog } from './UnusualRateDialog';

function Affix({ text }) {
  return (
    <AppText variant="strong" color={colors.supportingText} maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

/** The dialog that sets a manual rate. A rate far from the bundled one is confirmed first. */
export function RateEditor({ currencyCode, initialRate, onDismiss }) {
  const { t } = useTranslation();
  const runAction = useGuardedAction();
  const saveRateOverride = usePreferenceStore((state) => state.saveRateOverride);
  const form = useEditorForm(rateOverrideSchema, {
    currency: currencyCode,
    jpyPerUnit: initialRate,
  });
  const [unusualRate, setUnusualRate] = useState(null);
  const bundledRate = getBundledRate(currencyCode).jpyPerUnit;

  async function saveRate(jpyPerUnit) {
    if (await runAction(() => saveRateOverride(currencyCode, jpyPerUnit))) onDismiss();
  }

  const submitForm = form.handleSubmit(({ jpyPerUnit }) =>
    isUnusualRate(jpyPerUnit, bundledRate) ? setUnusualRate(jpyPerUnit) : saveRate(jpyPerUnit),
  );

  if (unusualRate) {
    return (
      <UnusualRateDialog
        currencyCode={currencyCode}
        typedRate={unusualRate}
        bundledRate={bundledRate}
        onSave={saveRate}
        onDismiss={() => setUnusualRate(null)}
      />
    );
  }

  return (
    <ConfirmDialog
      title={t('converter.editRate')}
      confirmLabel={t('common.save')}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      <FormProvider {...form}>
        <TextField
          autoFocus
          selectTextOnFocus
          name="jpyPerUnit"
          label={t('converter.rateLabel')}
          hint={t('converter.bundledRate', { jpyPerUnit: bundledRate })}
          inputMode="decimal"
          leading={<Affix text={`1 ${currencyCode} =`} />}
          trailing={<Affix text={t('converter.yen')} />}
          onSubmitEditing={submitForm}
        />
      </FormProvider>
    </ConfirmDialog>
  );
}
