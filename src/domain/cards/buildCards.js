import { sortBy } from '../../utils/sortBy';
import { hasRestriction } from '../allergy/severity';
import { buildAllergyCard } from './buildAllergyCard';
import { buildCheckInCard } from './buildCheckInCard';
import {
  buildAirportDestinationCard,
  buildPlaceDestinationCard,
  buildStayDestinationCard,
  departsFromAbroad,
} from './buildDestinationCards';
import { buildImmigrationCard } from './buildImmigrationCard';

// Sorts after every date and time.
const UNSCHEDULED = '~';

const listStays = (trip) => sortBy(trip.stays, (stay) => stay.checkIn);

// The kinds of card that a trip has one of per row, in display order.
const ROW_CARD_KINDS = {
  checkIn: { listRows: listStays, buildRowCard: buildCheckInCard },
  stayDestination: { listRows: listStays, buildRowCard: buildStayDestinationCard },
  placeDestination: {
    listRows: (trip) =>
      sortBy(
        trip.places.filter((place) => place.isDestinationCard),
        (place) => (place.date ?? UNSCHEDULED) + (place.time ?? UNSCHEDULED),
      ),
    buildRowCard: buildPlaceDestinationCard,
  },
  airportDestination: {
    listRows: (trip) =>
      sortBy(trip.flights.filter(departsFromAbroad), (flight) => flight.departLocal),
    buildRowCard: buildAirportDestinationCard,
  },
  allergy: {
    listRows: (trip) => trip.dietProfiles.filter(hasRestriction),
    buildRowCard: buildAllergyCard,
  },
};

/**
 * Builds every card of `trip`. Without `languageCode`, each is in the language of its country.
 * Allergy cards belong to `currentCountryCode`, which defaults to the trip's destination.
 */
export function buildCards(trip, languageCode, currentCountryCode) {
  const rowCards = Object.values(ROW_CARD_KINDS).flatMap(({ listRows, buildRowCard }) =>
    listRows(trip).map((row) => buildRowCard(trip, row, languageCode, currentCountryCode)),
  );
  return [buildImmigrationCard(trip, languageCode), ...rowCards];
}

/** Builds the one card of `trip` that the ref names, or returns null if it has none. */
export function buildTripCard(trip, { kind, rowId, countryCode }, languageCode) {
  if (kind === 'immigration') return buildImmigrationCard(trip, languageCode, countryCode);
  const { listRows, buildRowCard } = ROW_CARD_KINDS[kind];
  const row = listRows(trip).find(({ id }) => id === rowId);
  return row ? buildRowCard(trip, row, languageCode, countryCode) : null;
}
