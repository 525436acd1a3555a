export const SEARCH_DEBOUNCE_MS = 400;
export const SEARCH_TIMEOUT_MS = 8000;
export const MIN_QUERY_LENGTH = 3;
export const MAX_ADDRESS_COUNT = 5;
