import { getDatePart, joinDateTime, shiftHours } from '../../utils/calendarDates';
import { sortBy } from '../../utils/sortBy';
import { hasRestriction } from '../allergy/severity';
import { departsFromAbroad } from '../cards/buildDestinationCards';
import { getTripProgress } from './itineraryTime';
import { getFlightEnd, listLegs } from './journeys';
import { getNightDate } from './nightCoverage';
import { suggestImmigrationCard } from './suggestImmigrationCard';
import { getCurrentCountryCode } from './tripCountries';

const AIRPORT_LEAD_HOURS = 6;
const MAX_AIRSIDE_LAYOVER_HOURS = 6;
const PLACE_LEAD_HOURS = 3;
const PLACE_GRACE_HOURS = 1;

const createRefs = (kind, row) => (row ? [{ kind, rowId: row.id }] : []);

function needsAirportRide({ flight, previousFlight }) {
  const isAirside =
    previousFlight?.toIata === flight.fromIata &&
    flight.departLocal <= shiftHours(getFlightEnd(previousFlight), MAX_AIRSIDE_LAYOVER_HOURS);
  return !isAirside && departsFromAbroad(flight);
}

function findStayFor(trip, night) {
  const stays = trip.stays.filter(({ checkIn, checkOut }) => checkIn <= night && night < checkOut);
  return sortBy(stays, (stay) => stay.checkIn).at(-1);
}

/** In the early morning this is last night's stay, unless a flight has departed since midnight. */
function findCurrentStay(trip, now) {
  const today = getDatePart(now);
  const hasFlownToday = trip.flights.some(
    ({ departLocal }) => getDatePart(departLocal) === today && departLocal < now,
  );
  return findStayFor(trip, hasFlownToday ? today : getNightDate(now)) ?? findStayFor(trip, today);
}

const getPlaceDateTime = (place) => joinDateTime(place.date, place.time);

/** A place whose time has just passed still counts, for a traveller who is late. */
function findNextPlace(trip, now, departureToday) {
  const earliest = shiftHours(now, -PLACE_GRACE_HOURS);
  const places = trip.places
    .filter((place) => place.isDestinationCard && place.time && place.date === getDatePart(now))
    .filter((place) => getPlaceDateTime(place) > earliest)
    .filter((place) => !departureToday || getPlaceDateTime(place) < departureToday.departLocal);
  return sortBy(places, getPlaceDateTime)[0];
}

/** A place or check-in that comes after `departureToday` is in another city, and is left out. */
function suggestGroundCards(trip, now, departureToday) {
  const stay = findCurrentStay(trip, now);
  const place = findNextPlace(trip, now, departureToday);
  const placeRefs = createRefs('placeDestination', place);
  if (!stay || (departureToday && stay.checkIn === getDatePart(now))) return placeRefs;
  if (stay.checkIn < getNightDate(now))
    return [...placeRefs, ...createRefs('stayDestination', stay)];

  const stayRefs = [...createRefs('stayDestination', stay), ...createRefs('checkIn', stay)];
  const isPlaceDue = place && getPlaceDateTime(place) <= shiftHours(now, PLACE_LEAD_HOURS);
  return isPlaceDue ? [...placeRefs, ...stayRefs] : [...stayRefs, ...placeRefs];
}

function suggestTravelCards(trip, now) {
  const returnFlights = trip.flights.filter((flight) => flight.direction === 'return');
  if (returnFlights.length > 0 && returnFlights.every((flight) => flight.departLocal < now))
    return [];

  const legs = listLegs(trip);
  const pendingLegs = legs.filter(
    (leg) => (leg.isOutbound ? leg.startsAt : leg.flight.departLocal) > now,
  );
  const isToday = (flight) => getDatePart(flight.departLocal) === getDatePart(now);
  const departureToday = pendingLegs.find((leg) => !leg.isOutbound && isToday(leg.flight))?.flight;
  const otherRefs = [
    ...suggestImmigrationCard(trip, legs, now),
    ...suggestGroundCards(trip, now, departureToday),
  ];

  const [nextLeg] = pendingLegs;
  if (!nextLeg || !needsAirportRide(nextLeg)) return otherRefs;
  const airportRefs = createRefs('airportDestination', nextLeg.flight);
  if (nextLeg.flight.departLocal <= shiftHours(now, AIRPORT_LEAD_HOURS))
    return [...airportRefs, ...otherRefs];
  return isToday(nextLeg.flight) ? [...otherRefs, ...airportRefs] : otherRefs;
}

function suggestAllergyCards(trip, date) {
  if (getTripProgress(trip, date).phase !== 'during') return [];
  const countryCode = getCurrentCountryCode(trip, date);
  return trip.dietProfiles
    .filter(hasRestriction)
    .map((profile) => ({ kind: 'allergy', rowId: profile.id, countryCode }));
}

/** Returns the refs of the cards to keep at hand at the itinerary time `now`, most urgent first. */
export function suggestCards(trip, now) {
  return [...suggestTravelCards(trip, now), ...suggestAllergyCards(trip, getDatePart(now))];
}
