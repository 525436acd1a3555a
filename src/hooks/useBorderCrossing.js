import { useMemo } from 'react';

import { findBorderCrossing } from '../domain/emergency/findBorderCrossing';
import { useActiveTrip, useToday } from './useStores';

/** Returns the two countries between which the active trip moves today, or null. */
export function useBorderCrossing() {
  const trip = useActiveTrip();
  const today = useToday();
  return useMemo(() => trip && findBorderCrossing(trip, today), [trip, today]);
}
