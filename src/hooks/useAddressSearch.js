import { useEffect, useState } from 'react';

import { MIN_QUERY_LENGTH, SEARCH_DEBOUNCE_MS, SEARCH_TIMEOUT_MS } from '../config/addressSearch';
import { useServices } from '../context/ServicesContext';
import { normalizeSingleLineText } from '../utils/normalizeText';

/**
 * Searches for `text` once typing stops, and returns `{ status, addresses }`. `status` is `idle`,
 * `searching`, `done` or `failed`. A failed search is not retried.
 */
export function useAddressSearch(text) {
  const { geocoder } = useServices();
  const [outcome, setOutcome] = useState(null);
  const query = normalizeSingleLineText(text);
  const isSearchable = [...query].length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    if (!isSearchable) return undefined;
    const controller = new AbortController();
    let timer = setTimeout(startSearch, SEARCH_DEBOUNCE_MS);

    function cancelSearch() {
      clearTimeout(timer);
      controller.abort();
    }

    // The first outcome aborts the search, which drops a reply that arrives after the timeout.
    function finishSearch(status, addresses = []) {
      if (!controller.signal.aborted) setOutcome({ status, addresses });
      cancelSearch();
    }

    function startSearch() {
      timer = setTimeout(() => finishSearch('failed'), SEARCH_TIMEOUT_MS);
      geocoder.searchAddress(query, { signal: controller.signal }).then(
        (addresses) => finishSearch('done', addresses),
        () => finishSearch('failed'),
      );
    }

    return () => {
      cancelSearch();
      setOutcome(null);
    };
  }, [geocoder, isSearchable, query]);

  return outcome ?? { status: isSearchable ? 'searching' : 'idle', addresses: [] };
}
