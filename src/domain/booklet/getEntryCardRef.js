import { departsFromAbroad } from '../cards/buildDestinationCards';
import { getAirportCountryCode } from '../trips/flights';

/** Returns the ref of the card to show for the booklet entry, or null when it has none. */
export function getEntryCardRef({ type, row }) {
  if (type === 'checkIn') return { kind: 'checkIn', rowId: row.id };
  if (type === 'place' && row.isDestinationCard) return { kind: 'placeDestination', rowId: row.id };
  if (type === 'flight' && departsFromAbroad(row))
    return { kind: 'airportDestination', rowId: row.id };
  if (row.direction !== 'outbound') return null;

  const countryCode = getAirportCountryCode(row.toIata);
  return countryCode === 'JP' ? null : { kind: 'immigration', countryCode };
}
