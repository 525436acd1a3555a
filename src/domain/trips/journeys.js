// A journey is a run of connecting flights. Each of its legs is
//   { flight, previousFlight, isOutbound, startsAt, endsAt }
// `startsAt` and `endsAt` are the leg's position on the itinerary. They equal its departure and
// arrival, except that they move earlier where the wall clock runs backwards across time zones.
import { getDatePart, pickEarlier, shiftHours } from '../../utils/calendarDates';
import { groupItems } from '../../utils/groupItems';
import { sortBy } from '../../utils/sortBy';

const MAX_LAYOVER_HOURS = 24;

/** Returns the arrival of `flight`, or its departure when no arrival was entered. */
export function getFlightEnd(flight) {
  return flight.arriveLocal ?? flight.departLocal;
}

/** Maps each flight to the first one that leaves its arrival airport within `MAX_LAYOVER_HOURS`. */
function mapConnections(sortedFlights) {
  const getKey = (airportCode, dateTime) => `${airportCode} ${getDatePart(dateTime)}`;
  const departures = groupItems(sortedFlights, (flight) =>
    getKey(flight.fromIata, flight.departLocal),
  );

  function findConnection(flight) {
    const earliest = getFlightEnd(flight);
    const latest = shiftHours(earliest, MAX_LAYOVER_HOURS);
    return [earliest, latest]
      .flatMap((dateTime) => departures.get(getKey(flight.toIata, dateTime)) ?? [])
      .find(
        (next) => next !== flight && next.departLocal >= earliest && next.departLocal <= latest,
      );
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

/** Returns the first and last airport of the outbound flights, or null unless both were entered. */
export function findOutboundRoute(trip) {
  const legs = listLegs(trip).filter((leg) => leg.isOutbound);
  const fromIata = legs[0]?.flight.fromIata;
  const toIata = legs.at(-1)?.flight.toIata;
  return fromIata && toIata ? { fromIata, toIata } : null;
}
