import { shiftDate } from '../../utils/calendarDates';
import { getCurrentCountryCode } from '../trips/tripCountries';

/** Returns `[fromCountryCode, toCountryCode]` if `trip` changes country on `date`, else null. */
export function findBorderCrossing(trip, date) {
  const fromCountryCode = getCurrentCountryCode(trip, shiftDate(date, -1));
  const toCountryCode = getCurrentCountryCode(trip, date);
  return fromCountryCode === toCountryCode ? null : [fromCountryCode, toCountryCode];
}
