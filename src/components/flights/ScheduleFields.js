import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasUnlikelyArrival, isFlightOutsideTrip } from '../../domain/trips/dateWarnings';
import { Notice } from '../common/Notice';
import { describeOutsideTrip } from '../trips/describeRow';
import { LocalDateTimeField, splitPartialDateTime } from './LocalDateTimeField';

/** A flight's departure and arrival, with the warning for a journey outside the trip. */
export function ScheduleFields({ trip, flightId }) {
  const { t, i18n } = useTranslation();
  const departureDate = splitPartialDateTime(useWatch({ name: 'departLocal' })).date;
  const isOutsideTrip = useWatch({
    compute: (values) => isFlightOutsideTrip(trip, { ...values, id: flightId }),
  });
  const isArrivalUnlikely = useWatch({ compute: hasUnlikelyArrival });

  return (
    <>
      <LocalDateTimeField
        name="departLocal"
        label={t('flights.departure')}
        dateLabel={t('flights.departureDate')}
        timeLabel={t('flights.departureTime')}
        suggestedDate={trip.startDate}
      />
      <LocalDateTimeField
        isClearable
        name="arriveLocal"
        label={t('flights.arrival')}
        dateLabel={t('flights.arrivalDate')}
        timeLabel={t('flights.arrivalTime')}
        suggestedDate={departureDate ?? trip.startDate}
      />
      {isOutsideTrip && <Notice tone="warning" message={describeOutsideTrip(trip, i18n)} />}
      {isArrivalUnlikely && <Notice tone="warning" message={t('warnings.unlikelyArrival')} />}
      <Notice isInline tone="neutral" message={t('flights.localTimeHint')} />
    </>
  );
}
