import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listRowEntries } from '../../domain/booklet/listRowEntries';
import { listUpcomingEntries } from '../../domain/booklet/listUpcomingEntries';
import { getTripProgress } from '../../domain/trips/itineraryTime';
import { useChecklist } from '../../hooks/useChecklist';
import { useItineraryDateTime } from '../../hooks/useItineraryDateTime';
import { getDatePart } from '../../utils/calendarDates';
import { MissingRows } from './MissingRows';
import { QuickLinks } from './QuickLinks';
import { ShelveOffer } from './ShelveOffer';
import { SuggestedCards } from './SuggestedCards';
import { Ticket } from './Ticket';
import { UpcomingEntries } from './UpcomingEntries';

const UPCOMING_ENTRY_COUNT = 3;

/** Home with an active trip. Planning leads before the trip, and the cards during it. */
export function TripDashboard({ trip }) {
  const { t } = useTranslation();
  const now = useItineraryDateTime(trip);
  const checklist = useChecklist(trip);
  const rowEntries = useMemo(() => listRowEntries(trip), [trip]);
  const upcomingEntries = listUpcomingEntries(rowEntries, now, UPCOMING_ENTRY_COUNT);
  const today = getDatePart(now);
  const { phase } = getTripProgress(trip, today);

  return (
    <>
      <Ticket trip={trip} today={today} checklist={checklist} />
      {phase === 'before' && <MissingRows trip={trip} today={today} />}
      <SuggestedCards
        trip={trip}
        now={now}
        title={t(phase === 'before' ? 'home.firstCard' : 'home.currentCard')}
      />
      {phase === 'after' && <ShelveOffer />}
      <QuickLinks />
      {phase === 'during' && <MissingRows trip={trip} today={today} />}
      {(phase !== 'after' || upcomingEntries.length > 0) && (
        <UpcomingEntries entries={upcomingEntries} />
      )}
    </>
  );
}
