import { getDatePart, shiftHours } from '../../utils/calendarDates';
import { getAirportCountryCode } from './flights';

const IMMIGRATION_HOURS_AFTER_LANDING = 3;
// Applies to a flight with no arrival time.
const IMMIGRATION_HOURS_AFTER_DEPARTURE = 12;

const SCHENGEN_COUNTRY_CODES =
  'AT BE BG CH CZ DE DK EE ES FI FR GR HR HU IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
    ' ',
  );

// A flight within one border area passes no immigration.
const getBorderArea = (countryCode) =>
  SCHENGEN_COUNTRY_CODES.includes(countryCode) ? 'Schengen' : countryCode;

function passesImmigration({ flight, isOutbound }) {
  const countryCode = getAirportCountryCode(flight.toIata);
  if (!countryCode) return isOutbound;
  if (countryCode === 'JP' || flight.direction === 'return') return false;
  return getBorderArea(countryCode) !== getBorderArea(getAirportCountryCode(flight.fromIata));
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
  const borderLegs = legs.filter(passesImmigration);
  const firstEntryLeg = borderLegs.find((leg) => leg.isOutbound);
  const currentLeg = borderLegs.findLast(
    (leg) => (leg === firstEntryLeg || leg.startsAt <= now) && now <= getImmigrationEnd(leg),
  );
  if (currentLeg)
    return [{ kind: 'immigration', countryCode: getAirportCountryCode(currentLeg.flight.toIata) }];
  return !firstEntryLeg && getDatePart(now) <= trip.startDate ? [{ kind: 'immigration' }] : [];
}
