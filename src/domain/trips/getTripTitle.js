import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';

/** Returns the trip's title, which defaults to its destination's name in the interface `language`. */
export function getTripTitle(trip, language) {
  return trip.title || getInterfaceName(getCountry(trip.destinationCode), language);
}
