import { findStayGaps } from './nightCoverage';

/**
 * Lists the flights out and home and the next stay that `trip` lacks, as
 * `{ collection, initialValues }` for their editors. Those that are over by `today` are left out.
 */
export function listMissingRows(trip, today) {
  const flightDates = { outbound: trip.startDate, return: trip.endDate };
  const flightRows = Object.keys(flightDates)
    .filter((direction) => flightDates[direction] >= today)
    .filter((direction) => !trip.flights.some((flight) => flight.direction === direction))
    .map((direction) => ({ collection: 'flights', initialValues: { direction } }));
  const nextGap = findStayGaps(trip).find((gap) => gap.checkOut > today);

  return nextGap ? [...flightRows, { collection: 'stays', initialValues: nextGap }] : flightRows;
}
