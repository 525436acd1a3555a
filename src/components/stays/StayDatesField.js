import { useTranslation } from 'react-i18next';

import { isStayOutsideTrip, overlapsAnotherStay } from '../../domain/trips/dateWarnings';
import { countNights } from '../../domain/trips/durations';
import { joinParts } from '../../utils/formatText';
import { DateRangeField } from '../forms/DateRangeField';
import { describeOutsideTrip } from '../trips/describeRow';

export function StayDatesField({ trip, stayId, onChangeCheckIn }) {
  const { t, i18n } = useTranslation();

  function describeRange(checkIn, checkOut) {
    const stay = { id: stayId, checkIn, checkOut };
    const warnings = [
      isStayOutsideTrip(trip, stay) && describeOutsideTrip(trip, i18n),
      overlapsAnotherStay(trip, stay) && t('warnings.overlappingStay'),
    ];
    return {
      lengthText: t('common.nightCount', { count: countNights(stay) }),
      warningMessage: joinParts(warnings, '\n'),
    };
  }

  return (
    <DateRangeField
      start={{ name: 'checkIn', label: t('stays.checkIn') }}
      end={{ name: 'checkOut', label: t('stays.checkOut') }}
      describeRange={describeRange}
      onChangeStart={onChangeCheckIn}
    />
  );
}
