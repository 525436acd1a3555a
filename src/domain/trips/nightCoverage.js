import { getDatePart, getTimePart, shiftDate, shiftHours } from '../../utils/calendarDates';
import { sortBy } from '../../utils/sortBy';

const OVERNIGHT_TIME = '03:00';
const NIGHT_END_HOUR = 6;

// A night range holds the nights from `checkIn` up to, and not including, `checkOut`.

/** A flight covers a night when it spans `OVERNIGHT_TIME` of the next morning. */
function getFlightNightRange({ departLocal, arriveLocal }) {
  const departureOffset = getTimePart(departLocal) < OVERNIGHT_TIME ? -1 : 0;
  const arrivalOffset = getTimePart(arriveLocal) > OVERNIGHT_TIME ? 0 : -1;
  return {
    checkIn: shiftDate(getDatePart(departLocal), departureOffset),
    checkOut: shiftDate(getDatePart(arriveLocal), arrivalOffset),
  };
}

function listCoveredRanges(trip) {
  const ranges = [
    ...trip.stays,
    ...trip.flights.filter((flight) => flight.arriveLocal).map(getFlightNightRange),
    ...(trip.stayExemptDates ?? []).map((date) => ({
      checkIn: date,
      checkOut: shiftDate(date, 1),
    })),
  ];
  return ranges.filter(({ checkIn, checkOut }) => checkIn < checkOut && checkIn < trip.endDate);
}

/** Returns each run of uncovered nights as `{ checkIn, checkOut }`, in date order. */
export function findStayGaps(trip) {
  const gaps = [];
  let firstOpenNight = trip.startDate;
  for (const { checkIn, checkOut } of sortBy(listCoveredRanges(trip), (range) => range.checkIn)) {
    if (checkIn > firstOpenNight) gaps.push({ checkIn: firstOpenNight, checkOut: checkIn });
    if (checkOut > firstOpenNight) firstOpenNight = checkOut;
  }
  if (firstOpenNight < trip.endDate) gaps.push({ checkIn: firstOpenNight, checkOut: trip.endDate });
  return gaps;
}

/** Returns the date of the night that `dateTime` is in or before; 02:00 belongs to the day before. */
export function getNightDate(dateTime) {
  return getDatePart(shiftHours(dateTime, -NIGHT_END_HOUR));
}

/** Returns the `stayExemptDates` of `trip` with the night of `date` added or removed. */
export function changeStayExemption(trip, date, isExempt) {
  const otherDates = trip.stayExemptDates.filter((exemptDate) => exemptDate !== date);
  return isExempt ? [...otherDates, date].sort() : otherDates;
}
