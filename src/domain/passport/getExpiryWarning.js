import { splitDate } from '../../utils/calendarDates';

const WARNING_MONTH_COUNT = 6;

function isWithinWarningPeriod(startDate, expiryDate) {
  const start = splitDate(startDate);
  const expiry = splitDate(expiryDate);
  const monthCount = (expiry.year - start.year) * 12 + expiry.month - start.month;
  return monthCount === WARNING_MONTH_COUNT
    ? expiry.day <= start.day
    : monthCount < WARNING_MONTH_COUNT;
}

/**
 * Returns `expired`, `beforeTripEnd`, `nearTripEnd`, `nearToday` or null.
 * `tripEndDate` is undefined when no trip is active.
 */
export function getExpiryWarning(expiryDate, { today, tripEndDate }) {
  if (!expiryDate) return null;
  if (expiryDate < today) return 'expired';
  if (tripEndDate && expiryDate < tripEndDate) return 'beforeTripEnd';
  if (tripEndDate && isWithinWarningPeriod(tripEndDate, expiryDate)) return 'nearTripEnd';
  return isWithinWarningPeriod(today, expiryDate) ? 'nearToday' : null;
}
