import { countDaysBetween, getDatePart, isValidDate } from '../../utils/calendarDates';
import { findLastLeg } from './findLastLeg';
import { findReturnFlight } from './flights';
import { getFlightEnd } from './journeys';

// Across the date line, a flight lands from one calendar day before it departs to two days after.
const MIN_ARRIVAL_DAY_OFFSET = -1;
const MAX_ARRIVAL_DAY_OFFSET = 2;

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

/** Returns `dateTime` if its date has been chosen, else null. Its time may still be missing. */
function keepIfDated(dateTime) {
  return dateTime && isValidDate(getDatePart(dateTime)) ? dateTime : null;
}

export function hasUnlikelyArrival({ departLocal, arriveLocal }) {
  if (!keepIfDated(departLocal) || !keepIfDated(arriveLocal)) return false;
  const dayOffset = countDaysBetween(getDatePart(departLocal), getDatePart(arriveLocal));
  return dayOffset < MIN_ARRIVAL_DAY_OFFSET || dayOffset > MAX_ARRIVAL_DAY_OFFSET;
}

// The trip's dates are the days abroad, so the Japanese end of a journey may lie outside them.
function listDateTimesAbroad(trip, flight) {
  const otherLegs = trip.flights.filter(
    (other) => other.id !== flight.id && other.direction === flight.direction,
  );
  const legs = [...otherLegs, flight];

  if (flight.direction === 'outbound') return [getFlightEnd(findLastLeg(legs))];
  if (flight.direction === 'return') return [findReturnFlight({ flights: legs }).departLocal];
  return [flight.departLocal, flight.arriveLocal].filter(Boolean);
}

/** Tests the journey that `flight`, which may be an editor's incomplete values, belongs to. */
export function isFlightOutsideTrip(trip, flight) {
  const departLocal = keepIfDated(flight.departLocal);
  if (!departLocal) return false;

  const datedFlight = { ...flight, departLocal, arriveLocal: keepIfDated(flight.arriveLocal) };
  return listDateTimesAbroad(trip, datedFlight).some((dateTime) =>
    isDateOutsideTrip(trip, getDatePart(dateTime)),
  );
}
