import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { AmountPanel } from '../components/converter/AmountPanel';
import { CurrencySheet } from '../components/converter/CurrencySheet';
import { Keypad } from '../components/converter/Keypad';
import { RatePanel } from '../components/converter/RatePanel';
import { ReferenceAmounts } from '../components/converter/ReferenceAmounts';
import { useServices } from '../context/ServicesContext';
import { getCurrency } from '../data/currencies';
import { useCurrentCountryCode } from '../hooks/useCurrentCountryCode';
import { useDefaultCurrency } from '../hooks/useDefaultCurrency';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { useRate } from '../hooks/useRate';
import { createConverterStore, getCurrencyPair } from '../store/converterStore';
import { spacing } from '../styles/tokens';

export function ConverterScreen() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const runAction = useGuardedAction();
  const countryCode = useCurrentCountryCode();
  const { defaultCurrencyCode, saveDefaultCurrency } = useDefaultCurrency(countryCode);
  const [store] = useState(() => createConverterStore(defaultCurrencyCode));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currencyCode = useStore(store, (state) => state.currencyCode);
  const isFromJpy = useStore(store, (state) => state.isFromJpy);
  const rate = useRate(currencyCode);

  const { pastePrice, pressKey, selectCurrency, setAmount } = store.getState();
  const conversion = { currencyCode, isFromJpy, jpyPerUnit: rate.jpyPerUnit };
  const [inputCode] = getCurrencyPair(conversion);
  const clearAmount = () => setAmount('0');

  function pickCurrency(pickedCode) {
    selectCurrency(pickedCode);
    saveDefaultCurrency(pickedCode);
  }

  function pasteFromClipboard() {
    return runAction(async () => pastePrice(await clipboard.readText()), {
      failureMessage: t('errors.pasteFailed'),
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('converter.title')}>
          <Button
            isCompact
            variant="secondary"
            label={t('converter.paste')}
            onPress={pasteFromClipboard}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('converter.clear')}
            onPress={clearAmount}
          />
        </ScreenHeader>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AmountPanel
          store={store}
          conversion={conversion}
          onOpenPicker={() => setIsSheetOpen(true)}
        />
        <RatePanel currencyCode={currencyCode} rate={rate} />
        <ReferenceAmounts conversion={conversion} onSelect={setAmount} />
      </ScrollView>
      <Keypad
        hasDecimalPoint={getCurrency(inputCode).hasMinorUnit}
        onPressKey={pressKey}
        onClear={clearAmount}
      />
      {isSheetOpen && (
        <CurrencySheet
          countryCode={countryCode}
          selectedValue={currencyCode}
          onSelect={pickCurrency}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
