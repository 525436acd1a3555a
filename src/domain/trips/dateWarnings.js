import {
  countDaysBetween,
  getDatePart,
  getTimePart,
  isValidDate,
  joinDateTime,
} from '../../utils/calendarDates';
import { getFlightEnd, listFlights } from './journeys';

// Across the date line, a flight lands from one calendar day before it departs to two days after.
const MIN_ARRIVAL_DAY_OFFSET = -1;
const MAX_ARRIVAL_DAY_OFFSET = 2;
const END_OF_DAY_TIME = '23:59';

export function isDateOutsideTrip(trip, date) {
  return date < trip.startDate || date > trip.endDate;
}

export function isStayOutsideTrip(trip, { checkIn, checkOut }) {
  return isDateOutsideTrip(trip, checkIn) || isDateOutsideTrip(trip, checkOut);
}

/** Tests whether another stay of `trip` shares a night with `stay`. */
export function overlapsAnotherStay(trip, stay) {
  return trip.stays.some(
    (other) =>
      other.id !== stay.id && other.checkIn < stay.checkOut && stay.checkIn < other.checkOut,
  );
}

/** Returns null until the form's `dateTime` has a date. A missing time becomes the end of the day. */
function completeDateTime(dateTime) {
  if (!dateTime || !isValidDate(getDatePart(dateTime))) return null;
  return joinDateTime(getDatePart(dateTime), getTimePart(dateTime) || END_OF_DAY_TIME);
}

export function hasUnlikelyArrival({ departLocal, arriveLocal }) {
  if (!completeDateTime(departLocal) || !completeDateTime(arriveLocal)) return false;
  const dayOffset = countDaysBetween(getDatePart(departLocal), getDatePart(arriveLocal));
  return dayOffset < MIN_ARRIVAL_DAY_OFFSET || dayOffset > MAX_ARRIVAL_DAY_OFFSET;
}

// The trip's dates are the days abroad, so the Japanese end of a journey may lie outside them.
function listDateTimesAbroad(trip, flight) {
  if (flight.direction === 'other') return [flight.departLocal, getFlightEnd(flight)];

  const flights = [...trip.flights.filter((other) => other.id !== flight.id), flight];
  const journey = listFlights({ flights }, flight.direction);
  return [flight.direction === 'outbound' ? getFlightEnd(journey.at(-1)) : journey[0].departLocal];
}

/** Tests the journey that `flight`, which may be an editor's incomplete values, belongs to. */
export function isFlightOutsideTrip(trip, flight) {
  const departLocal = completeDateTime(flight.departLocal);
  if (!departLocal) return false;

  const datedFlight = { ...flight, departLocal, arriveLocal: completeDateTime(flight.arriveLocal) };
  return listDateTimesAbroad(trip, datedFlight).some((dateTime) =>
    isDateOutsideTrip(trip, getDatePart(dateTime)),
  );
}
