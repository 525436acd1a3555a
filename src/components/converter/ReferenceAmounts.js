import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCurrency } from '../../data/currencies';
import { convertAmount } from '../../domain/currency/convertAmount';
import { getCurrencyPair } from '../../store/converterStore';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { formatPrice } from './formatPrice';

/** Three round amounts with their results. Pressing one enters it. */
export function ReferenceAmounts({ conversion, onSelect }) {
  const { t } = useTranslation();
  const [inputCode, resultCode] = getCurrencyPair(conversion);

  return (
    <View style={styles.row}>
      {getCurrency(inputCode).referenceAmounts.map((amount) => (
        <Touchable key={amount} style={styles.tile} onPress={() => onSelect(amount)}>
          <AppText variant="caption" color={colors.supportingText} maxFontSizeMultiplier={1.3}>
            {formatPrice(amount, inputCode, t)}
          </AppText>
          <AppText variant="smallStrong" align="center" maxFontSizeMultiplier={1.3}>
            {formatPrice(convertAmount(amount, conversion), resultCode, t)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.bar,
  },
});
