// The values that a new record's editor starts with. `initialValues` override them.
import { findAirlineName } from '../../data/airlines';
import { getCountry } from '../../data/countries';
import { getDatePart, joinDateTime, shiftDate } from '../../utils/calendarDates';
import { sortBy } from '../../utils/sortBy';
import { normalizeFlightNumber } from '../schemas/flightSchema';
import { getAirportCountryCode } from './flights';
import { getFlightEnd, listFlights } from './journeys';
import { findStayGaps } from './nightCoverage';
import { getRowCountryCode } from './tripCountries';

export function prefillTrip(existingTrips) {
  const tripsWithOccupation = existingTrips.filter((trip) => trip.occupation);
  return {
    destinationCode: null,
    startDate: null,
    endDate: null,
    title: null,
    purpose: null,
    purposeNote: null,
    occupation: sortBy(tripsWithOccupation, (trip) => trip.updatedAt).at(-1)?.occupation ?? null,
    companionCount: 0,
    companionRelation: null,
  };
}

/** Tests whether `flight` lands at a known airport that is not in `countryCode`. */
function landsOutsideCountry(flight, countryCode) {
  const arrivalCountryCode = getAirportCountryCode(flight.toIata);
  return Boolean(arrivalCountryCode) && arrivalCountryCode !== countryCode;
}

/** A journey that has not reached its country yet takes the next flight as another leg. */
function chooseDirection(trip) {
  const lastOutbound = listFlights(trip, 'outbound').at(-1);
  const lastReturn = listFlights(trip, 'return').at(-1);
  if (!lastOutbound) return 'outbound';
  if (lastReturn) return landsOutsideCountry(lastReturn, 'JP') ? 'return' : 'other';
  return landsOutsideCountry(lastOutbound, trip.destinationCode) ? 'outbound' : 'return';
}

/** Returns the `fromIata` and `date` of the next flight in `direction`; either may be missing. */
function suggestDeparture(trip, direction) {
  const currentIata = listFlights(trip, 'outbound', 'other').at(-1)?.toIata;
  if (direction === 'other') return { fromIata: currentIata };

  const previousFlight = listFlights(trip, direction).at(-1);
  if (previousFlight)
    return { fromIata: previousFlight.toIata, date: getDatePart(getFlightEnd(previousFlight)) };
  return direction === 'outbound'
    ? { date: trip.startDate }
    : { fromIata: currentIata, date: trip.endDate };
}

/** Returns the outbound flight that the next return flight reverses, or undefined. */
function findFlightToReverse(trip) {
  const outboundFlights = listFlights(trip, 'outbound');
  const lastReturn = listFlights(trip, 'return').at(-1);
  return lastReturn
    ? outboundFlights.find(({ toIata }) => toIata && toIata === lastReturn.toIata)
    : outboundFlights.at(-1);
}

/** `departLocal` has a date and no time, so the form cannot save a time that the user never chose. */
export function prefillFlight(trip, initialValues = {}) {
  const direction = initialValues.direction ?? chooseDirection(trip);
  const { fromIata, date } = suggestDeparture(trip, direction);
  const reversedFlight = direction === 'return' ? findFlightToReverse(trip) : undefined;

  return {
    direction,
    flightNo: null,
    airline: null,
    fromIata: fromIata ?? null,
    toIata: reversedFlight?.fromIata ?? null,
    departLocal: date ? joinDateTime(date, '') : null,
    arriveLocal: null,
    ...initialValues,
  };
}

/** Returns the airline after the flight number changed. An `airline` that the user typed is kept. */
export function prefillAirline({ airline, flightNo, previousFlightNo }) {
  const findName = (text) => findAirlineName(normalizeFlightNumber(text));
  const isTypedByUser = Boolean(airline?.trim()) && airline !== findName(previousFlightNo);
  return isTypedByUser ? airline : findName(flightNo);
}

/** Lists the landings and check-ins in supported countries as `{ date, countryCode }`, in order. */
function listCountryArrivals(trip) {
  const landings = listFlights(trip, 'other').map((flight) => ({
    date: getDatePart(getFlightEnd(flight)),
    countryCode: getAirportCountryCode(flight.toIata),
  }));
  const checkIns = trip.stays.map((stay) => ({
    date: stay.checkIn,
    countryCode: getRowCountryCode(trip, stay),
  }));
  const arrivals = [...landings, ...checkIns].filter(({ countryCode }) => getCountry(countryCode));
  return sortBy(arrivals, (arrival) => arrival.date);
}

/** Returns the `countryCode` of a new row on `date`; null stands for the trip's destination. */
export function prefillCountryCode(trip, date) {
  const lastArrival = date && listCountryArrivals(trip).findLast((arrival) => arrival.date <= date);
  if (!lastArrival || lastArrival.countryCode === trip.destinationCode) return null;
  return lastArrival.countryCode;
}

export function prefillStay(trip, initialValues = {}) {
  const firstNight = { checkIn: trip.startDate, checkOut: shiftDate(trip.startDate, 1) };
  const { checkIn, checkOut } = findStayGaps(trip)[0] ?? firstNight;

  return {
    name: null,
    address: null,
    lat: null,
    lng: null,
    checkIn,
    checkOut,
    guestName: trip.stays.findLast((stay) => stay.guestName)?.guestName ?? null,
    bookingRef: null,
    channel: null,
    channelNote: null,
    localName: null,
    localAddress: null,
    phone: null,
    countryCode: prefillCountryCode(trip, initialValues.checkIn ?? checkIn),
    ...initialValues,
  };
}

export function prefillPlace(trip, initialValues = {}) {
  return {
    name: null,
    localName: null,
    address: null,
    date: null,
    time: null,
    note: null,
    isDestinationCard: false,
    countryCode: prefillCountryCode(trip, initialValues.date),
    ...initialValues,
  };
}
