import { GEOCODER_URL } from '../../config/geocoder';
import { createPhotonGeocoder } from '../createPhotonGeocoder';

export function createTripsServices() {
  return { geocoder: createPhotonGeocoder(GEOCODER_URL) };
}
