import { useMemo } from 'react';

import { getItineraryDateTime } from '../domain/trips/itineraryTime';
import { useClockStore } from './useStores';

/** Returns the current time on the itinerary of `trip`, and re-renders once a minute. */
export function useItineraryDateTime(trip) {
  const localDateTime = useClockStore((state) => state.localDateTime);
  const japanDateTime = useClockStore((state) => state.japanDateTime);
  return useMemo(
    () => getItineraryDateTime(trip, { localDateTime, japanDateTime }),
    [trip, localDateTime, japanDateTime],
  );
}
