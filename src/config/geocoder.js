/** The base address of a Photon server. There is no default: without it, address search fails. */
export const GEOCODER_URL = process.env.EXPO_PUBLIC_GEOCODER_URL;

export const SEARCH_DEBOUNCE_MS = 400;
export const SEARCH_TIMEOUT_MS = 8000;
export const MIN_QUERY_LENGTH = 3;
export const MAX_ADDRESS_COUNT = 5;
