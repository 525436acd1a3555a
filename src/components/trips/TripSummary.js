import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getTripTitle } from '../../domain/trips/getTripTitle';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatDateRange } from '../../utils/formatDates';
import { Flag } from '../common/Flag';
import { ListRow } from '../common/ListRow';

/** A trip's flag, title and dates. `isFramed` gives it a background of its own, for a dialog. */
export function TripSummary({ trip, trailing, isFramed = false }) {
  const { i18n } = useTranslation();

  return (
    <ListRow
      leading={<Flag countryCode={trip.destinationCode} size={isFramed ? 36 : 44} />}
      title={getTripTitle(trip, i18n.language)}
      subtitle={formatDateRange(trip.startDate, trip.endDate, i18n.language)}
      numberOfLines={3}
      trailing={trailing}
      style={isFramed ? styles.framed : styles.plain}
    />
  );
}

const styles = StyleSheet.create({
  plain: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  framed: { paddingHorizontal: spacing.md, borderRadius: radii.input, backgroundColor: colors.bar },
});
