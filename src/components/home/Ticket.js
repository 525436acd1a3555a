import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countTripDays } from '../../domain/trips/durations';
import { getTripTitle } from '../../domain/trips/getTripTitle';
import { getTripProgress } from '../../domain/trips/itineraryTime';
import { colors, getOutline, radii, spacing } from '../../styles/tokens';
import { ChecklistSummary } from '../checklist/ChecklistSummary';
import { describeOpenItem } from '../checklist/describeChecklistItem';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { Glow } from './Glow';
import { TicketCountries } from './TicketCountries';
import { TicketPerforation } from './TicketPerforation';
import { TicketRoute } from './TicketRoute';

function describeProgress({ phase, remainingDayCount, dayNumber }, trip, t) {
  if (phase === 'before') return t('home.countdown', { count: remainingDayCount });
  if (phase === 'after') return t('home.finished');
  return t('home.dayOfTrip', { dayNumber, dayCount: countTripDays(trip) });
}

/** The trip drawn as a boarding pass, whose stub shows completeness and opens the checklist. */
export const Ticket = memo(function Ticket({ trip, today, checklist }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const progress = getTripProgress(trip, today);
  const [nextItem] = checklist.openItems;
  // A finished trip has nothing left to prepare, so its stub names no open item.
  const finishedStubProps = progress.phase === 'after' && {
    title: t('checklist.title'),
    subtitle: null,
  };

  return (
    <View>
      <View style={styles.surface}>
        <Glow centerX={100} centerY={0} radius={75} opacity={0.24} />
      </View>
      <View style={styles.body}>
        <View style={styles.header}>
          <TicketCountries trip={trip} />
          <Tag label={describeProgress(progress, trip, t)} color={colors.highlight} />
        </View>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} numberOfLines={2}>
          {getTripTitle(trip, i18n.language)}
        </AppText>
        <TicketRoute trip={trip} />
      </View>
      <TicketPerforation />
      <ChecklistSummary
        checklist={checklist}
        openHint={nextItem && describeOpenItem(nextItem, trip, i18n).title}
        numberOfLines={2}
        style={styles.stub}
        onPress={() => navigation.navigate('Checklist')}
        {...finishedStubProps}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The surface is a sibling of the content, so that the notches are drawn over its border.
  surface: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: getOutline(colors.accent),
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  body: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stub: { paddingHorizontal: spacing.xl },
});
