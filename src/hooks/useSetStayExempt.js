import { changeStayExemption } from '../domain/trips/nightCoverage';
import { useGuardedAction } from './useGuardedAction';
import { useActiveTrip, useTripStore } from './useStores';

/** Returns `setStayExempt(date, isExempt)`, which saves whether a night of the active trip needs no stay. */
export function useSetStayExempt() {
  const trip = useActiveTrip();
  const updateActiveTrip = useTripStore((state) => state.updateActiveTrip);
  const runAction = useGuardedAction();

  return (date, isExempt) =>
    runAction(() =>
      updateActiveTrip({ stayExemptDates: changeStayExemption(trip, date, isExempt) }),
    );
}
