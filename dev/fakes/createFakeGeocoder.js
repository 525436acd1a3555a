import { SEARCH_TIMEOUT_MS } from '../../src/config/addressSearch';

const ADDRESSES = [
  { name: 'Hôtel des Lilas', label: '12 rue des Lilas, 75019 Paris', lat: 48.8786, lng: 2.3967 },
  { name: 'Hôtel Lilas Blanc', label: '5 rue de l’Avre, 75015 Paris', lat: 48.8481, lng: 2.2962 },
  { name: 'Villa des Lilas', label: '8 quai Tilsitt, 69002 Lyon', lat: 45.7571, lng: 4.8283 },
  { name: 'Résidence Les Lilas', label: '40 avenue Thiers, 06000 Nice', lat: 43.7031, lng: 7.2598 },
  { name: null, label: 'Rue des Lilas, 67000 Strasbourg', lat: 48.5931, lng: 7.7702 },
];

const BEHAVIORS = {
  results: async () => ADDRESSES,
  empty: async () => [],
  timeout: () => new Promise((resolve) => setTimeout(resolve, SEARCH_TIMEOUT_MS + 1000, ADDRESSES)),
  offline: () => Promise.reject(new Error('searchAddress failed because geocoder=offline')),
};

/** `geocoder` is `results`, `empty`, `timeout` or `offline`. `queries` records every search. */
export function createFakeGeocoder({ geocoder = 'results' } = {}) {
  const queries = [];

  return {
    queries,
    searchAddress(query) {
      queries.push(query);
      return BEHAVIORS[geocoder]();
    },
  };
}
