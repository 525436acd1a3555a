// Each function takes an editor's current `values` and returns the warning code of `field`, or null.
// A stay or place has several spellings, so its cards are built to see which one they would print.
import * as v from 'valibot';

import companionRelations from '../../data/companionRelations.json';
import occupations from '../../data/occupations.json';
import { findOption } from '../../data/pickLists';
import { buildCheckInCard } from '../cards/buildCheckInCard';
import {
  buildPlaceDestinationCard,
  buildStayDestinationCard,
} from '../cards/buildDestinationCards';
import { isUnreadableIn } from '../cards/readability';
import { placeSchema } from '../schemas/placeSchema';
import { staySchema } from '../schemas/staySchema';

const OPTIONS_BY_TRIP_FIELD = { occupation: occupations, companionRelation: companionRelations };
const MAIN_FIELD_BY_LOCAL_FIELD = { localName: 'name', localAddress: 'address' };

const normalizeValues = (schema, values) => v.safeParse(schema, values).output;

function isUnreadableOnCard(card, field) {
  return card.unreadableFields.some((fieldRef) => fieldRef.field === field);
}

// A destination card prefers the local spelling, so an outdated one leads to the previous lodging.
function isLocalSpellingStale(savedStay, stay, field) {
  const mainField = MAIN_FIELD_BY_LOCAL_FIELD[field];
  if (!mainField || !savedStay?.[mainField] || !savedStay[field]) return false;
  return stay[mainField] !== savedStay[mainField] && stay[field] === savedStay[field];
}

export function findTripWarning(values, field) {
  const isTranslated = Boolean(
    findOption(OPTIONS_BY_TRIP_FIELD[field] ?? [], values[field]?.trim()),
  );
  return !isTranslated && isUnreadableIn(values[field], values.destinationCode)
    ? 'unreadable'
    : null;
}

/** Only a return flight's airline has to be read, on the immigration card. */
export function findFlightWarning(values, field, { trip }) {
  const isOnCard = values.direction === 'return';
  return isOnCard && isUnreadableIn(values[field], trip.destinationCode) ? 'unreadable' : null;
}

export function findStayWarning(values, field, { trip, savedRow }) {
  const stay = normalizeValues(staySchema, values);
  const cards = [buildCheckInCard(trip, stay), buildStayDestinationCard(trip, stay)];

  if (cards.some((card) => isUnreadableOnCard(card, field)))
    return field === 'guestName' ? 'unreadableGuestName' : 'unreadable';
  return isLocalSpellingStale(savedRow, stay, field) ? 'staleLocalSpelling' : null;
}

export function findPlaceWarning(values, field, { trip }) {
  if (!values.isDestinationCard) return null;
  const card = buildPlaceDestinationCard(trip, normalizeValues(placeSchema, values));

  if (!isUnreadableOnCard(card, field)) return null;
  return field === 'name' ? 'unreadablePlaceName' : 'unreadable';
}
