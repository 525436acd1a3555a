import { sortBy } from '../../utils/sortBy';

/** Returns the earliest flight whose direction is `return`, or undefined. */
export function findReturnFlight(trip) {
  const returnFlights = trip.flights.filter((flight) => flight.direction === 'return');
  return sortBy(returnFlights, (flight) => flight.departLocal)[0];
}

/** Returns `HND → CDG`, or null when the flight has neither airport. */
export function formatRoute({ fromIata, toIata }) {
  return fromIata || toIata ? `${fromIata ?? ''} → ${toIata ?? ''}`.trim() : null;
}
