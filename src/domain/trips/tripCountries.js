import { sortBy } from '../../utils/sortBy';

/** Returns the country of a stay or place, which defaults to the trip's destination. */
export function getRowCountryCode(trip, row) {
  return row.countryCode ?? trip.destinationCode;
}

/** Returns the country of the latest check-in up to `date`, else the trip's destination. */
export function getCurrentCountryCode(trip, date) {
  const startedStays = trip.stays.filter((stay) => stay.checkIn <= date);
  const latestStay = sortBy(startedStays, (stay) => stay.checkIn).at(-1);
  return latestStay ? getRowCountryCode(trip, latestStay) : trip.destinationCode;
}

/** Lists the destination, then the other countries of the stays in check-in order. */
export function listTripCountryCodes(trip) {
  const stays = sortBy(trip.stays, (stay) => stay.checkIn);
  return [
    ...new Set([trip.destinationCode, ...stays.map((stay) => getRowCountryCode(trip, stay))]),
  ];
}
