import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { suggestRates } from '../../domain/currency/checkManualRate';
import { colors, getTint, radii, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';

/** Asks before saving a `typedRate` far from `bundledRate`, and offers what it may have meant. */
export function UnusualRateDialog({ currencyCode, typedRate, bundledRate, onSave, onDismiss }) {
  const { t } = useTranslation();
  const suggestions = suggestRates(typedRate, bundledRate);

  return (
    <Dialog
      icon="warning"
      iconColor={colors.warning}
      title={t('converter.unusual.title')}
      message={t('converter.unusual.message', { currencyCode, typedRate, bundledRate })}
      actions={[
        <Button
          key="edit"
          variant="secondary"
          label={t('converter.unusual.edit')}
          onPress={onDismiss}
        />,
        <Button
          key="save"
          variant="secondary"
          label={t('converter.unusual.save')}
          onPress={() => onSave(typedRate)}
        />,
      ]}
      onDismiss={onDismiss}
    >
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(({ type, unitCount, jpyPerUnit }) => (
            <ListRow
              key={type}
              title={t('converter.unusual.useRate', { currencyCode, jpyPerUnit })}
              subtitle={t(`converter.unusual.readings.${type}`, {
                currencyCode,
                typedRate,
                unitCount,
              })}
              trailing={null}
              style={styles.suggestion}
              onPress={() => onSave(jpyPerUnit)}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm },
  suggestion: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: getTint(colors.accent),
  },
});
