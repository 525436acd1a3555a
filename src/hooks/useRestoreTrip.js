import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getTripTitle } from '../domain/trips/getTripTitle';
import { useGuardedAction } from './useGuardedAction';
import { useTripStore } from './useStores';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that makes a shelved trip the active one and reports the outcome. */
export function useRestoreTrip() {
  const { t, i18n } = useTranslation();
  const restoreTrip = useTripStore((state) => state.restoreTrip);
  const runAction = useGuardedAction();
  const lastTapTimeRef = useRef(-Infinity);

  return useCallback(
    (trip) => {
      // Another trip moves under the finger at once, and the second tap would restore that one.
      if (performance.now() - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastTapTimeRef.current = performance.now();
      runAction(() => restoreTrip(trip.id), {
        successMessage: t('shelf.restored', { title: getTripTitle(trip, i18n.language) }),
      });
    },
    [i18n, restoreTrip, runAction, t],
  );
}
