import { countDaysBetween } from '../../utils/calendarDates';

/** Counts the days abroad, including the first and the last. */
export function countTripDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

export function countNights({ checkIn, checkOut }) {
  return countDaysBetween(checkIn, checkOut);
}
