import { createFakeGeocoder } from '../createFakeGeocoder';

export function createTripsFakes(options) {
  return { geocoder: createFakeGeocoder(options) };
}
