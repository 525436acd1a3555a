import { colors } from '../../styles/tokens';

const FLIGHT = { collection: 'flights', icon: 'airplane', color: colors.info };
const STAY = { collection: 'stays', icon: 'bed', color: colors.accent };

/** The collection, icon and colour of each type of booklet entry that has a row. */
export const ENTRY_KINDS = {
  flight: FLIGHT,
  arrival: FLIGHT,
  checkIn: STAY,
  checkOut: STAY,
  place: { collection: 'places', icon: 'location', color: colors.success },
};
