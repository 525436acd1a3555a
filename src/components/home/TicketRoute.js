import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findOutboundRoute } from '../../domain/trips/journeys';
import { colors, spacing } from '../../styles/tokens';
import { formatDateWithWeekday } from '../../utils/formatDates';
import { AppText } from '../common/AppText';
import { DashedLine } from '../common/DashedLine';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';

function RouteEnd({ airportCode, countryCode }) {
  if (!airportCode) return <Flag countryCode={countryCode} size={28} />;
  return (
    <AppText variant="title" languageCode="en" maxFontSizeMultiplier={1.4}>
      {airportCode}
    </AppText>
  );
}

/** The outbound airports, or two flags until they are entered, over the trip's dates. */
export function TicketRoute({ trip }) {
  const { t, i18n } = useTranslation();
  const route = findOutboundRoute(trip);

  return (
    <View>
      <View style={styles.route}>
        <RouteEnd airportCode={route?.fromIata} countryCode="JP" />
        <DashedLine color={colors.placeholder} dashLength={1.5} />
        <Icon name="airplane" size={22} color={colors.accent} />
        <DashedLine color={colors.placeholder} dashLength={1.5} />
        <RouteEnd airportCode={route?.toIata} countryCode={trip.destinationCode} />
      </View>
      <View style={styles.dates}>
        <AppText variant="caption" color={colors.supportingText}>
          {formatDateWithWeekday(trip.startDate, i18n.language)}
        </AppText>
        <AppText variant="caption" color={colors.supportingText}>
          {t('home.untilDate', { date: formatDateWithWeekday(trip.endDate, i18n.language) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 36 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
