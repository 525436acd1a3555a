import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HOME_CURRENCY_CODE } from '../../data/currencies';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { AmountText } from './AmountText';
import { CurrencyLabel } from './CurrencyLabel';

/** One side of the conversion. `amountProps` are the `store` and `selectAmount` of AmountText. */
export function AmountRow({ currencyCode, color, onOpenPicker, ...amountProps }) {
  const { t, i18n } = useTranslation();
  // The English unit is the code, which the label already shows.
  const unit = currencyCode === HOME_CURRENCY_CODE && i18n.language === 'ja' && (
    <AppText variant="strong" fontSize={18} color={color} maxFontSizeMultiplier={1}>
      {t('converter.yen')}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <CurrencyLabel currencyCode={currencyCode} onOpenPicker={onOpenPicker} />
      <AmountText currencyCode={currencyCode} color={color} unit={unit} {...amountProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
