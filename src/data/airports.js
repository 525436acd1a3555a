let airportsByCode = null;

/** The table is required on first use, which keeps it out of start-up. */
export function listAirports() {
  return require('./airports.json');
}

/**
 * Returns undefined for an unknown or null `code`. `nameJa`, `cityJa`, `localName` and the search
 * terms in `aliases` are optional.
 */
export function findAirport(code) {
  airportsByCode ??= new Map(listAirports().map((airport) => [airport.code, airport]));
  return airportsByCode.get(code);
}

/** Returns `{ name, city }` in the interface `language`, or in English where Japanese is missing. */
export function getAirportNames({ nameJa, cityJa, nameEn, cityEn }, language) {
  return language === 'ja' && nameJa
    ? { name: nameJa, city: cityJa }
    : { name: nameEn, city: cityEn };
}
