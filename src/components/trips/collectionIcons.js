import { colors } from '../../styles/tokens';

/** The `icon` and `iconColor` of the trip's own fields and of each collection of its rows. */
export const COLLECTION_ICONS = {
  trip: { icon: 'id-card', iconColor: colors.accent },
  flights: { icon: 'airplane', iconColor: colors.info },
  stays: { icon: 'bed', iconColor: colors.accent },
  places: { icon: 'location', iconColor: colors.success },
  dietProfiles: { icon: 'restaurant', iconColor: colors.danger },
};
