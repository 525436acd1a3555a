import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountry } from '../../data/countries';
import { getCurrency } from '../../data/currencies';
import { getInterfaceName } from '../../data/getInterfaceName';
import { convertAmountToJpy } from '../../domain/currency/convertAmount';
import { groupDigits } from '../../domain/currency/groupDigits';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useRate } from '../../hooks/useRate';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Touchable } from '../common/Touchable';

/** The Tools tab's link to the converter, with a round amount of its default currency. */
export function ConverterSummary({ countryCode, onPress }) {
  const { t, i18n } = useTranslation();
  const { defaultCurrencyCode } = useDefaultCurrency(countryCode);
  const currency = getCurrency(defaultCurrencyCode);
  const country = getCountry(countryCode);
  const { source, jpyPerUnit } = useRate(currency.code);
  const [amount] = currency.referenceAmounts;
  const subtitle = t('tools.converterHint', {
    name: getInterfaceName(country?.currency === currency.code ? country : currency, i18n.language),
    source: t(`converter.sources.${source}`),
  });

  return (
    <Touchable onPress={onPress}>
      <Panel style={styles.panel}>
        <ListRow
          icon="swap-horizontal"
          title={t('tools.converter')}
          subtitle={subtitle}
          trailing={<Icon name="chevron-forward" size={18} />}
        />
        <View style={styles.equation}>
          <AppText variant="header">{`${groupDigits(amount)} ${currency.code} =`}</AppText>
          <AppText variant="display" color={colors.highlight}>
            {groupDigits(convertAmountToJpy(amount, jpyPerUnit))}
          </AppText>
          <AppText variant="strong" color={colors.highlight}>
            {t('converter.yen')}
          </AppText>
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  equation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
