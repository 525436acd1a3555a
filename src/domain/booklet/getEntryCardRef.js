import { departsFromAbroad } from '../cards/buildDestinationCards';

/** Returns the ref of the card to show for the booklet entry, or null when it has none. */
export function getEntryCardRef({ type, row }) {
  if (type === 'checkIn') return { kind: 'checkIn', rowId: row.id };
  if (type === 'place' && row.isDestinationCard) return { kind: 'placeDestination', rowId: row.id };
  if (type === 'flight' && departsFromAbroad(row))
    return { kind: 'airportDestination', rowId: row.id };
  return row.direction === 'outbound' ? { kind: 'immigration' } : null;
}
