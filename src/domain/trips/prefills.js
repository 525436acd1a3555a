// The values that a new record's editor starts with. `initialValues` override them.
import { findAirlineName } from '../../data/airlines';
import { joinDateTime, shiftDate } from '../../utils/calendarDates';
import { sortBy } from '../../utils/sortBy';
import { normalizeFlightNumber } from '../schemas/flightSchema';
import { findLastLeg } from './findLastLeg';
import { findStayGaps } from './nightCoverage';
import { getCurrentCountryCode } from './tripCountries';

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

const listFlights = (trip, direction) =>
  trip.flights.filter((flight) => flight.direction === direction);

/** Returns the outbound leg that the next return leg reverses, or undefined. */
function findLegToReverse(trip) {
  const outboundLegs = listFlights(trip, 'outbound');
  const lastReturnLeg = findLastLeg(listFlights(trip, 'return'));
  return lastReturnLeg
    ? outboundLegs.find((leg) => leg.toIata && leg.toIata === lastReturnLeg.toIata)
    : findLastLeg(outboundLegs);
}

/** `departLocal` has a date and no time, so the form cannot save a time that the user never chose. */
export function prefillFlight(trip, initialValues = {}) {
  const direction =
    initialValues.direction ??
    ['outbound', 'return'].find((candidate) => listFlights(trip, candidate).length === 0) ??
    'other';
  const departureDate = { outbound: trip.startDate, return: trip.endDate }[direction];
  const reversedLeg = direction === 'return' ? findLegToReverse(trip) : undefined;

  return {
    direction,
    flightNo: null,
    airline: null,
    fromIata: reversedLeg?.toIata ?? null,
    toIata: reversedLeg?.fromIata ?? null,
    departLocal: departureDate ? joinDateTime(departureDate, '') : null,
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

/** Returns the `countryCode` of a new row on `date`; null stands for the trip's destination. */
export function prefillCountryCode(trip, date) {
  const countryCode = date ? getCurrentCountryCode(trip, date) : trip.destinationCode;
  return countryCode === trip.destinationCode ? null : countryCode;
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
