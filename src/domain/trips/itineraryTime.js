import { countDaysBetween, pickEarlier, shiftHours } from '../../utils/calendarDates';
import { listJourneys } from './journeys';

// The longest direct flight from Japan, plus the time that it takes to pass immigration.
const MAX_HOURS_PER_LEG = 18;
const JAPAN_TIME_DESTINATION_CODES = ['KR'];

/**
 * Returns the wall-clock time to compare with the times on the itinerary of `trip`. That is the
 * phone's time, unless the phone is on Japan time before or during the outbound journey: at noon in
 * Tokyo, the same day's 09:30 landing in Honolulu has not happened yet.
 */
export function getItineraryDateTime(trip, { localDateTime, japanDateTime }) {
  const isOnJapanTime = localDateTime === japanDateTime;
  if (!isOnJapanTime || JAPAN_TIME_DESTINATION_CODES.includes(trip.destinationCode))
    return localDateTime;

  const legs = listJourneys(trip)
    .map((journey) => journey.filter((leg) => leg.isOutbound))
    .filter((journey) => journey.length > 0)
    .find(
      (journey) =>
        japanDateTime <
        shiftHours(journey[0].flight.departLocal, MAX_HOURS_PER_LEG * journey.length),
    );
  if (!legs) return localDateTime;

  const hasDeparted = japanDateTime > legs[0].flight.departLocal;
  return pickEarlier(japanDateTime, hasDeparted ? legs.at(-1).endsAt : legs[0].startsAt);
}

/** Returns `{ phase }` for `date`: `before` with `remainingDayCount`, `during` with `dayNumber`, or `after`. */
export function getTripProgress({ startDate, endDate }, date) {
  if (date < startDate)
    return { phase: 'before', remainingDayCount: countDaysBetween(date, startDate) };
  if (date > endDate) return { phase: 'after' };
  return { phase: 'during', dayNumber: countDaysBetween(startDate, date) + 1 };
}
