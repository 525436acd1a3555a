import { parseISO } from 'date-fns/parseISO';

import { useServices } from '../context/ServicesContext';
import { getBundledRate } from '../data/currencies';
import { getDatePart, toWallClock } from '../utils/calendarDates';
import { usePreferenceStore } from './useStores';

/** Returns the rate in use. `source` is `bundled`, or `manual` with the local date `savedOn`. */
export function useRate(currencyCode) {
  const { clock } = useServices();
  const override = usePreferenceStore((state) =>
    state.rateOverrides.find(({ currency }) => currency === currencyCode),
  );

  if (!override) return { source: 'bundled', jpyPerUnit: getBundledRate(currencyCode).jpyPerUnit };
  return {
    source: 'manual',
    jpyPerUnit: override.jpyPerUnit,
    savedOn: getDatePart(toWallClock(parseISO(override.updatedAt), clock.getTimeZone())),
  };
}
