import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountry } from '../../data/countries';
import { getCurrency, HOME_CURRENCY_CODE } from '../../data/currencies';
import { getInterfaceName } from '../../data/getInterfaceName';
import { useCurrentCountryCode } from '../../hooks/useCurrentCountryCode';
import { colors, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

// Keeps both amounts above the keypad at the largest system text size.
const MAX_FONT_SIZE_MULTIPLIER = 1.3;

/** A currency's flag, code and name. A foreign currency is the button that opens the picker. */
export function CurrencyLabel({ currencyCode, onOpenPicker }) {
  const { t, i18n } = useTranslation();
  const currency = getCurrency(currencyCode);
  const country = getCountry(useCurrentCountryCode());
  // The euro is the one currency whose name does not say which country made it the default.
  const needsCountryName = country?.currency === currencyCode && country.code !== currency.flagCode;
  const name = getInterfaceName(needsCountryName ? country : currency, i18n.language);
  const isForeign = currencyCode !== HOME_CURRENCY_CODE;

  const content = (
    <>
      <Flag countryCode={currency.flagCode} size={32} />
      <View style={styles.text}>
        <View style={styles.codeRow}>
          <AppText variant="strong" maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
            {currencyCode}
          </AppText>
          {isForeign && <Icon name="chevron-down" size={16} />}
        </View>
        <AppText
          variant="caption"
          color={colors.supportingText}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        >
          {name}
        </AppText>
      </View>
    </>
  );

  if (!isForeign) return <View style={styles.label}>{content}</View>;
  return (
    <Touchable
      aria-label={`${t('converter.currency')}: ${currencyCode} ${name}`}
      style={styles.label}
      onPress={onOpenPicker}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '52%',
    minHeight: sizes.touchTarget,
  },
  text: { flexShrink: 1 },
  codeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
