import { MAX_ADDRESS_COUNT } from '../config/addressSearch';
import { formatAddress } from '../utils/formatAddress';

function toAddress({ properties = {}, geometry }) {
  const { name, street, housenumber, countrycode, district, city, state, postcode } = properties;
  const [lng, lat] = geometry?.coordinates ?? [];
  const label = formatAddress({
    // A street or an area has no `street` property; its own `name` takes that position.
    street: street ?? name,
    houseNumber: street && housenumber,
    district,
    city,
    state,
    postcode,
    countryCode: countrycode,
  });
  return { label, name: (street && name) ?? null, lat, lng };
}

function isUsableAddress({ label, lat, lng }) {
  const isInRange = (degrees, limit) => Number.isFinite(degrees) && Math.abs(degrees) <= limit;
  return label !== '' && isInRange(lat, 90) && isInRange(lng, 180);
}

/** Creates a geocoder that speaks the Photon protocol to `baseUrl`. */
export function createPhotonGeocoder(baseUrl) {
  return {
    /**
     * Resolves with up to 5 `{ label, name, lat, lng }`; `name` is that of the building, or null.
     * `signal` aborts the request, including the reading of its body.
     */
    async searchAddress(query, { signal } = {}) {
      if (!baseUrl) throw new Error('EXPO_PUBLIC_GEOCODER_URL is not set');

      // lang=default gives the local spelling, which a driver can read.
      const parameters = new URLSearchParams({
        q: query,
        limit: MAX_ADDRESS_COUNT,
        lang: 'default',
      });
      const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/api?${parameters}`, {
        credentials: 'omit',
        headers: { 'Cache-Control': 'no-store' },
        signal,
      });
      if (response.status !== 200)
        throw new Error(`geocoder responded with status ${response.status}`);

      const { features } = await response.json();
      return features.map(toAddress).filter(isUsableAddress).slice(0, MAX_ADDRESS_COUNT);
    },
  };
}
