import { useMemo } from 'react';

import { getCurrentCountryCode } from '../domain/trips/tripCountries';
import { useActiveTrip, useToday } from './useStores';

/** Returns today's country on the active trip, or null when no trip is active. */
export function useCurrentCountryCode() {
  const trip = useActiveTrip();
  const today = useToday();
  return useMemo(() => trip && getCurrentCountryCode(trip, today), [trip, today]);
}
