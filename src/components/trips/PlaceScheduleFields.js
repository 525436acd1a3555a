import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isDateOutsideTrip } from '../../domain/trips/dateWarnings';
import { useToday } from '../../hooks/useStores';
import { DateTimeField } from '../forms/DateTimeField';
import { FieldFrame } from '../forms/FieldFrame';
import { FieldRow } from '../forms/FieldRow';
import { describeOutsideTrip } from './describeRow';

/** A place's optional date and time, with the warning for a date outside the trip. */
export function PlaceScheduleFields({ trip, onChangeDate }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const date = useWatch({ name: 'date' });
  const isOutsideTrip = Boolean(date) && isDateOutsideTrip(trip, date);

  return (
    <FieldFrame warningMessage={isOutsideTrip && describeOutsideTrip(trip, i18n)}>
      <FieldRow>
        <DateTimeField
          isClearable
          name="date"
          label={t('common.date')}
          suggestedValue={isDateOutsideTrip(trip, today) ? trip.startDate : today}
          onChange={onChangeDate}
        />
        <DateTimeField isClearable name="time" mode="time" label={t('common.time')} />
      </FieldRow>
    </FieldFrame>
  );
}
