import { sortBy } from '../../utils/sortBy';
import { getFlightEnd } from './journeys';

/**
 * Returns the flight that ends the journey made of `legs`, or undefined when there is none.
 * Connections decide before times do, because wall-clock times run backwards across the date line.
 */
export function findLastLeg(legs) {
  const departureCodes = new Set(legs.map((leg) => leg.fromIata).filter(Boolean));
  const finalLegs = legs.filter((leg) => !departureCodes.has(leg.toIata));
  const candidates = finalLegs.length > 0 ? finalLegs : legs;
  return sortBy(candidates, getFlightEnd).at(-1);
}
