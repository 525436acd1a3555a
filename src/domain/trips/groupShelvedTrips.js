import { sortBy } from '../../utils/sortBy';

/** Splits `trips` into those that have not ended, soonest first, and the past ones, latest first. */
export function groupShelvedTrips(trips, today) {
  const sortedTrips = sortBy(trips, (trip) => trip.startDate);
  return {
    upcoming: sortedTrips.filter((trip) => trip.endDate >= today),
    past: sortedTrips.filter((trip) => trip.endDate < today).reverse(),
  };
}
