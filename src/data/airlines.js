import airlines from './airlines.json';

const DESIGNATOR_PATTERN = /^([A-Z]{3}|[A-Z0-9]{2})\d/;

/**
 * Returns the Latin name of the airline of the normalized `flightNumber`, or null. Japanese
 * airlines also print their three-letter code on tickets (ANA215), so `domesticCode` matches too.
 */
export function findAirlineName(flightNumber) {
  const designator = DESIGNATOR_PATTERN.exec(flightNumber)?.[1];
  if (!designator) return null;
  const airline = airlines.find(
    ({ code, domesticCode }) => designator === code || designator === domesticCode,
  );
  return airline?.name ?? null;
}
