import { getDatePart, getTimePart, joinDateTime, pickLater } from '../../utils/calendarDates';
import { groupItems } from '../../utils/groupItems';
import { sortBy } from '../../utils/sortBy';
import { listLegs } from '../trips/journeys';
import { getRowCountryCode } from '../trips/tripCountries';

// These times only order the entries that have no time of their own. They are never printed.
const CHECK_OUT_TIME = '00:00';
const CHECK_IN_TIME = '15:00';
const UNTIMED_PLACE_TIME = '24:00';

const COLLECTION_BY_ENTRY_TYPE = {
  flight: 'flights',
  arrival: 'flights',
  checkIn: 'stays',
  checkOut: 'stays',
  place: 'places',
};

function createEntry(type, row, properties) {
  const collection = COLLECTION_BY_ENTRY_TYPE[type];
  return { id: `${type}:${row.id}`, type, collection, row, time: null, ...properties };
}

function createFlightEntries({ flight, startsAt, endsAt }) {
  const { departLocal, arriveLocal } = flight;
  const date = getDatePart(startsAt);
  const flightEntry = createEntry('flight', flight, {
    date,
    // Under another date's heading, the departure time would be read as a day early.
    time: getDatePart(departLocal) === date ? getTimePart(departLocal) : null,
    sortKey: startsAt,
    endsAt,
  });
  const endDate = getDatePart(endsAt);
  const hasArrivalEntry = endDate > date && endDate === getDatePart(arriveLocal);
  return hasArrivalEntry ? [flightEntry, createArrivalEntry(flightEntry)] : [flightEntry];
}

/** Creates the entry for the landing of `flightEntry`, whose flight has an `arriveLocal`. */
export function createArrivalEntry({ row: flight, endsAt }) {
  return createEntry('arrival', flight, {
    date: getDatePart(flight.arriveLocal),
    time: getTimePart(flight.arriveLocal),
    sortKey: endsAt,
    endsAt,
  });
}

function createCheckOutEntry(stay) {
  const date = stay.checkOut;
  return createEntry('checkOut', stay, { date, sortKey: joinDateTime(date, CHECK_OUT_TIME) });
}

function createCheckInEntry(stay, sameDayFlightEntries = []) {
  const date = stay.checkIn;
  const sortKey = sameDayFlightEntries
    .map((entry) => entry.endsAt)
    .reduce(pickLater, joinDateTime(date, CHECK_IN_TIME));
  return createEntry('checkIn', stay, { date, sortKey });
}

/** Creates the entry of `place`. Its `date` is null for an undated place. */
export function createPlaceEntry(trip, place) {
  return createEntry('place', place, {
    date: place.date,
    time: place.time,
    countryCode: getRowCountryCode(trip, place),
  });
}

function getPlaceSortKey({ date, time }, sameDayFlightEntries = []) {
  if (time) return joinDateTime(date, time);
  const returnEntry = sameDayFlightEntries.find(
    ({ type, row }) => type === 'flight' && row.direction === 'return',
  );
  return returnEntry?.sortKey ?? joinDateTime(date, UNTIMED_PLACE_TIME);
}

/** Lists the entries of the flights, stays and dated places of `trip`, ordered by `sortKey`. */
export function listRowEntries(trip) {
  const flightEntries = listLegs(trip).flatMap(createFlightEntries);
  const flightEntriesByDate = groupItems(flightEntries, (entry) => entry.date);
  const placeEntries = sortBy(trip.places, (place) => place.sortIndex)
    .filter((place) => place.date)
    .map((place) => ({
      ...createPlaceEntry(trip, place),
      sortKey: getPlaceSortKey(place, flightEntriesByDate.get(place.date)),
    }));

  // The sort is stable, so this order decides between equal keys.
  const entries = [
    ...trip.stays.map(createCheckOutEntry),
    ...placeEntries.filter((entry) => !entry.time),
    ...flightEntries,
    ...placeEntries.filter((entry) => entry.time),
    ...trip.stays.map((stay) => createCheckInEntry(stay, flightEntriesByDate.get(stay.checkIn))),
  ];
  return sortBy(entries, (entry) => entry.sortKey);
}
