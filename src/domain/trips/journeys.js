// A journey is a run of connecting flights. Each of its legs is
//   { flight, previousFlight, isOutbound, startsAt, endsAt }
// `startsAt` and `endsAt` are the leg's position on the itinerary. They equal its departure and
// arrival, except that they move earlier where the wall clock runs backwards across time zones.
import { findAirport } from '../../data/airports';
import { getDatePart, pickEarlier, shiftDate, shiftHours } from '../../utils/calendarDates';
import { groupItems } from '../../utils/groupItems';
import { sortBy } from '../../utils/sortBy';

const MAX_LAYOVER_HOURS = 24;
const MAX_CLOCK_SETBACK_HOURS = 24;

/** Returns the arrival of `flight`, or its departure when no arrival was entered. */
export function getFlightEnd(flight) {
  return flight.arriveLocal ?? flight.departLocal;
}

// A connection can change airports within a city, such as HND to NRT.
const getCityKey = (airportCode) => findAirport(airportCode)?.cityEn ?? airportCode;

/**
 * Returns the earliest wall-clock time at which `nextFlight` can follow `flight`. A leg out or home
 * that has no arrival time may land before it departs, across the date line.
 */
function getEarliestConnection(flight, nextFlight) {
  const isSameWay = flight.direction !== 'other' && flight.direction === nextFlight.direction;
  return !flight.arriveLocal && isSameWay
    ? shiftHours(flight.departLocal, -MAX_CLOCK_SETBACK_HOURS)
    : getFlightEnd(flight);
}

/** Maps each flight to the first one that leaves its arrival city within `MAX_LAYOVER_HOURS`. */
function mapConnections(sortedFlights) {
  const getKey = (airportCode, date) => `${getCityKey(airportCode)} ${date}`;
  const departures = groupItems(sortedFlights, (flight) =>
    getKey(flight.fromIata, getDatePart(flight.departLocal)),
  );

  function findConnection(flight) {
    const endDate = getDatePart(getFlightEnd(flight));
    const latestDeparture = shiftHours(getFlightEnd(flight), MAX_LAYOVER_HOURS);
    return [shiftDate(endDate, -1), endDate, getDatePart(latestDeparture)]
      .flatMap((date) => departures.get(getKey(flight.toIata, date)) ?? [])
      .filter((nextFlight) => nextFlight !== flight && nextFlight.departLocal <= latestDeparture)
      .find((nextFlight) => nextFlight.departLocal >= getEarliestConnection(flight, nextFlight));
  }

  return new Map(
    sortedFlights
      .filter((flight) => flight.toIata)
      .map((flight) => [flight, findConnection(flight)]),
  );
}

function groupConnectingFlights(flights) {
  const sortedFlights = sortBy(flights, (flight) => flight.departLocal);
  const connections = mapConnections(sortedFlights);
  const laterFlights = new Set(connections.values());
  const remainingFlights = new Set(flights);

  function takeFlightsFrom(firstFlight) {
    const group = [];
    for (let flight = firstFlight; remainingFlights.has(flight); flight = connections.get(flight)) {
      remainingFlights.delete(flight);
      group.push(flight);
    }
    return group;
  }

  // Later flights are tried last as a start, because mistyped times can connect flights in a cycle.
  return sortBy(sortedFlights, (flight) => Number(laterFlights.has(flight)))
    .map(takeFlightsFrom)
    .filter((group) => group.length > 0);
}

function createLegs(flights) {
  const lastOutboundIndex = flights.findLastIndex((flight) => flight.direction === 'outbound');
  const legs = [];
  for (let index = flights.length - 1; index >= 0; index -= 1) {
    const flight = flights[index];
    const nextLeg = legs.at(-1);
    const flightEnd = getFlightEnd(flight);
    const endsAt = nextLeg ? pickEarlier(flightEnd, nextLeg.startsAt) : flightEnd;
    const startsAt = pickEarlier(flight.departLocal, endsAt);
    const isOutbound = index <= lastOutboundIndex;
    legs.push({ flight, previousFlight: flights[index - 1], isOutbound, startsAt, endsAt });
  }
  return legs.reverse();
}

/** Returns the journeys of `trip`, each an array of legs in travel order. */
export function listJourneys(trip) {
  return groupConnectingFlights(trip.flights).map(createLegs);
}

/** Returns the legs of every journey of `trip` in travel order. */
export function listLegs(trip) {
  return sortBy(listJourneys(trip).flat(), (leg) => leg.startsAt);
}

/** Returns the flights of `trip` whose direction is one of `directions`, in travel order. */
export function listFlights(trip, ...directions) {
  const flights = trip.flights.filter((flight) => directions.includes(flight.direction));
  return listLegs({ flights }).map((leg) => leg.flight);
}

/** Returns the first and last airport of the outbound flights, or null unless both were entered. */
export function findOutboundRoute(trip) {
  const legs = listLegs(trip).filter((leg) => leg.isOutbound);
  const fromIata = legs[0]?.flight.fromIata;
  const toIata = legs.at(-1)?.flight.toIata;
  return fromIata && toIata ? { fromIata, toIata } : null;
}
