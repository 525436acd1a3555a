import { useTranslation } from 'react-i18next';

import { Timeline } from '../components/booklet/Timeline';
import { EmergencyButton } from '../components/common/EmergencyButton';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CreateTripButton } from '../components/home/CreateTripButton';
import { useItineraryDateTime } from '../hooks/useItineraryDateTime';
import { useActiveTrip } from '../hooks/useStores';
import { getDatePart } from '../utils/calendarDates';

function CurrentTimeline({ trip }) {
  const today = getDatePart(useItineraryDateTime(trip));
  // The tab stays mounted, so the key is what opens it on today again for a new trip or day.
  return <Timeline key={`${trip.id}:${today}`} trip={trip} today={today} />;
}

export function BookletScreen({ navigation }) {
  const { t } = useTranslation();
  const trip = useActiveTrip();

  return (
    <Screen
      isScrollable={!trip}
      header={
        <ScreenHeader isTab title={t('tabs.Booklet')}>
          {trip && (
            <IconButton
              icon="print-outline"
              label={t('booklet.print')}
              onPress={() => navigation.navigate('PaperCopy')}
            />
          )}
          <EmergencyButton />
        </ScreenHeader>
      }
    >
      {trip ? (
        <CurrentTimeline trip={trip} />
      ) : (
        <EmptyState
          icon="book"
          title={t('booklet.empty.title')}
          message={t('booklet.empty.message')}
        >
          <CreateTripButton />
        </EmptyState>
      )}
    </Screen>
  );
}
