import { useTranslation } from 'react-i18next';

import { getExpiryWarning } from '../domain/passport/getExpiryWarning';
import { useToday, useTripStore } from './useStores';

const TONES_BY_WARNING = {
  expired: 'danger',
  beforeTripEnd: 'danger',
  nearTripEnd: 'warning',
  nearToday: 'warning',
};

/** Returns `describeExpiry(expiryDate)`, which gives a Notice's `{ tone, message }` or null. */
export function useExpiryWarning() {
  const { t } = useTranslation();
  const today = useToday();
  const tripEndDate = useTripStore((state) => state.activeTrip?.endDate);

  return function describeExpiry(expiryDate) {
    const warning = getExpiryWarning(expiryDate, { today, tripEndDate });
    return warning && { tone: TONES_BY_WARNING[warning], message: t(`passport.expiry.${warning}`) };
  };
}
