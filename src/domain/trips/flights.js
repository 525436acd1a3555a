import { findAirport } from '../../data/airports';
import { listFlights } from './journeys';

/** Returns the first leg of the journey home, or undefined. */
export function findReturnFlight(trip) {
  return listFlights(trip, 'return')[0];
}

/** Returns undefined for an unknown or null `airportCode`. */
export function getAirportCountryCode(airportCode) {
  return findAirport(airportCode)?.countryCode;
}

/** Returns `HND → CDG`, or null when the flight has neither airport. */
export function formatRoute({ fromIata, toIata }) {
  return fromIata || toIata ? `${fromIata ?? ''} → ${toIata ?? ''}`.trim() : null;
}
