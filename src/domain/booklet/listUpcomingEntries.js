import { getDatePart, joinDateTime, pickLater } from '../../utils/calendarDates';
import { departsFromAbroad } from '../cards/buildDestinationCards';
import { getNightDate } from '../trips/nightCoverage';
import { createArrivalEntry } from './listRowEntries';

const LATEST_CHECK_OUT_TIME = '12:00';

// Abroad, the phone may still be in the departure's zone when the landing's wall-clock time passes.
function getFlightExpiry({ row: flight, endsAt }) {
  return departsFromAbroad(flight) ? pickLater(endsAt, flight.departLocal) : endsAt;
}

/**
 * Returns the first `count` of `rowEntries` that are not over at the itinerary time `now`.
 * A flight that has departed is replaced by its arrival.
 */
export function listUpcomingEntries(rowEntries, now, count) {
  const nightDate = getNightDate(now);

  function isUpcoming(entry) {
    if (entry.type === 'flight') return getFlightExpiry(entry) >= now;
    if (entry.type === 'checkIn') return entry.date >= nightDate;
    if (entry.type === 'checkOut') return joinDateTime(entry.date, LATEST_CHECK_OUT_TIME) >= now;
    return entry.time ? entry.sortKey >= now : entry.date >= getDatePart(now);
  }

  const isInFlight = ({ type, row }) => type === 'flight' && row.departLocal < now;
  const entries = rowEntries
    .filter(isUpcoming)
    .map((entry) => (isInFlight(entry) ? createArrivalEntry(entry) : entry));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return [...entriesById.values()].slice(0, count);
}
