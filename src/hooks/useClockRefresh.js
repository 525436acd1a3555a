import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useClockStore } from './useStores';

const REFRESH_INTERVAL_MS = 15_000;

/** Keeps the clock store current, including after a return to the foreground in a new time zone. */
export function useClockRefresh() {
  const { appState } = useServices();
  const refreshClock = useClockStore((state) => state.refreshClock);

  useEffect(() => {
    const intervalId = setInterval(refreshClock, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshClock);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState, refreshClock]);
}
