import { findAirport, listAirports } from '../../data/airports';
import { foldForSearch, normalizeCode } from '../../utils/normalizeText';
import { sortBy } from '../../utils/sortBy';
import { AIRPORT_CODE_PATTERN } from '../schemas/flightSchema';

const MAX_RESULT_COUNT = 20;
const SUGGESTIONS_PER_COUNTRY = 6;
const PUNCTUATION = /[\s・=＝'’.–-]/g;

let searchIndex = null;

const foldName = (text) => foldForSearch(text).replace(PUNCTUATION, '');

function getSearchIndex() {
  searchIndex ??= listAirports().map((airport) => {
    const { code, nameJa, cityJa, nameEn, cityEn, aliases = [] } = airport;
    // People leave 国際 out: 成田空港 for 成田国際空港.
    const names = [code, nameJa, nameJa?.replace('国際', ''), cityJa, nameEn, cityEn, ...aliases];
    return { airport, names: names.filter(Boolean).map(foldName) };
  });
  return searchIndex;
}

/** Returns 0 when `term` is the code, 1 when it is a name, 2 when it starts one, else 3. */
function rankMatch({ airport, names }, term) {
  if (airport.code === term.toUpperCase()) return 0;
  if (names.includes(term)) return 1;
  return names.some((name) => name.startsWith(term)) ? 2 : 3;
}

/**
 * Returns the airports that match every word of `query` by code, name or city, best first. When
 * `query` is a code that the table lacks, the last result is a bare `{ code }`.
 */
export function searchAirports(query) {
  const terms = query.split(/\s+/).map(foldName).filter(Boolean);
  if (terms.length === 0) return [];

  const matches = getSearchIndex().filter(({ names }) =>
    terms.every((term) => names.some((name) => name.includes(term))),
  );
  const airports = sortBy(matches, (match) => rankMatch(match, terms.join('')))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ airport }) => airport);
  const code = normalizeCode(query);
  return AIRPORT_CODE_PATTERN.test(code) && !findAirport(code) ? [...airports, { code }] : airports;
}

/** Returns the most used airports of each of `countryCodes`, which the table lists first. */
export function suggestAirports(countryCodes) {
  return countryCodes.flatMap((countryCode) =>
    listAirports()
      .filter((airport) => airport.countryCode === countryCode)
      .slice(0, SUGGESTIONS_PER_COUNTRY),
  );
}
