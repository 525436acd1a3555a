// Dates are `YYYY-MM-DD` and date-times `YYYY-MM-DDTHH:mm`. Both are wall-clock strings with no
// time zone, so string comparison orders them.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const padTwoDigits = (number) => String(number).padStart(2, '0');

/** Returns the numeric parts of `date`; `month` is 1 to 12. */
export function splitDate(date) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

// Noon exists on every day, including days with a daylight saving transition.
function toLocalNoon(date) {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}

export function isValidDate(text) {
  if (!DATE_PATTERN.test(text)) return false;
  const { year, month, day } = splitDate(text);
  return isExists(year, month - 1, day);
}

export function isValidTime(text) {
  return TIME_PATTERN.test(text);
}

export function isValidDateTime(text) {
  return text[10] === 'T' && isValidDate(getDatePart(text)) && isValidTime(getTimePart(text));
}

export function getDatePart(dateTime) {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime) {
  return dateTime.slice(11);
}

export function joinDateTime(date, time) {
  return `${date}T${time}`;
}

export function shiftDate(date, dayCount) {
  const shifted = addDays(toLocalNoon(date), dayCount);
  return `${shifted.getFullYear()}-${padTwoDigits(shifted.getMonth() + 1)}-${padTwoDigits(shifted.getDate())}`;
}

/** Moves the wall clock `dateTime` by the integer `hourCount`. */
export function shiftHours(dateTime, hourCount) {
  const [hour, minute] = getTimePart(dateTime).split(':');
  const totalHours = Number(hour) + hourCount;
  const dayCount = Math.floor(totalHours / 24);
  return joinDateTime(
    shiftDate(getDatePart(dateTime), dayCount),
    `${padTwoDigits(totalHours - dayCount * 24)}:${minute}`,
  );
}

/** Lists the dates from `startDate` up to, and not including, `stopDate`. */
export function listDates(startDate, stopDate) {
  const dates = [];
  for (let date = startDate; date < stopDate; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}

/** Returns the earlier of two dates or date-times. */
export function pickEarlier(left, right) {
  return left < right ? left : right;
}

/** Returns the later of two dates or date-times. */
export function pickLater(left, right) {
  return left > right ? left : right;
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date) {
  return toLocalNoon(date).getDay();
}

const WALL_CLOCK_OPTIONS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};
// On Android, each new formatter scans the names of all time zones.
const formattersByTimeZone = new Map();

// The fixed locale keeps the Gregorian calendar on a phone that is set to Japanese eras.
function createWallClockFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone });
  } catch {
    // A phone can give its zone a name that Intl rejects, such as GMT+09:00.
    return new Intl.DateTimeFormat('en-US', WALL_CLOCK_OPTIONS);
  }
}

/**
 * Returns the wall-clock date-time of the instant `timestamp` in the IANA zone `timeZone`, or in
 * the system's zone if `timeZone` is not a known name.
 */
export function toWallClock(timestamp, timeZone) {
  if (!formattersByTimeZone.has(timeZone))
    formattersByTimeZone.set(timeZone, createWallClockFormatter(timeZone));
  const parts = formattersByTimeZone.get(timeZone).formatToParts(timestamp);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  // Hermes on Android asks ICU for the hours 1 to 24 even under h23.
  return `${year}-${month}-${day}T${padTwoDigits(Number(hour) % 24)}:${minute}`;
}
