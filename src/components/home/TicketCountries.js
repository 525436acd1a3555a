import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { listTripCountryCodes } from '../../domain/trips/tripCountries';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';

const MAX_FLAG_COUNT = 4;

/** The overlapping flags of the countries of `trip`, and its destination's name. */
export function TicketCountries({ trip }) {
  const { t, i18n } = useTranslation();
  const countryCodes = listTripCountryCodes(trip);
  const name = getInterfaceName(getCountry(trip.destinationCode), i18n.language);

  return (
    <View style={styles.countries}>
      {countryCodes.slice(0, MAX_FLAG_COUNT).map((countryCode, index) => (
        <View key={countryCode} style={index > 0 && styles.laterFlag}>
          <Flag countryCode={countryCode} size={22} />
        </View>
      ))}
      <AppText variant="small" color={colors.supportingText} style={styles.name}>
        {countryCodes.length > 1 ? t('home.severalCountries', { name }) : name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countries: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  laterFlag: {
    marginLeft: -spacing.sm,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1, marginLeft: spacing.sm },
});
