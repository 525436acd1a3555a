import { findAirport } from '../../data/airports';
import { getDatePart, shiftHours } from '../../utils/calendarDates';

const IMMIGRATION_HOURS_AFTER_LANDING = 3;
// Applies to a flight with no arrival time.
const IMMIGRATION_HOURS_AFTER_DEPARTURE = 12;

const getAirportCountryCode = (airportCode) => findAirport(airportCode)?.countryCode;

function entersForeignCountry({ flight, isOutbound }) {
  const countryCode = getAirportCountryCode(flight.toIata);
  if (!countryCode) return isOutbound;
  if (countryCode === 'JP' || flight.direction === 'return') return false;
  return countryCode !== getAirportCountryCode(flight.fromIata);
}

function getImmigrationEnd({ flight, endsAt }) {
  const hourCount = flight.arriveLocal
    ? IMMIGRATION_HOURS_AFTER_LANDING
    : IMMIGRATION_HOURS_AFTER_DEPARTURE;
  return shiftHours(endsAt, hourCount);
}

/**
 * Returns the immigration card's ref, in an array, until shortly after the first landing abroad and
 * around each later one. Its `countryCode` is the border's, if the airport is known. With no
 * outbound flight in `legs`, the card stays through the first day.
 */
export function suggestImmigrationCard(trip, legs, now) {
  const borderLegs = legs.filter(entersForeignCountry);
  const firstEntryLeg = borderLegs.find((leg) => leg.isOutbound);
  const currentLeg = borderLegs.findLast(
    (leg) => (leg === firstEntryLeg || leg.startsAt <= now) && now <= getImmigrationEnd(leg),
  );
  if (currentLeg)
    return [{ kind: 'immigration', countryCode: getAirportCountryCode(currentLeg.flight.toIata) }];
  return !firstEntryLeg && getDatePart(now) <= trip.startDate ? [{ kind: 'immigration' }] : [];
}
