// Date formats of the two interface languages. `language` is `ja` or `en`.
import { getWeekdayIndex, splitDate } from './calendarDates';

const WEEKDAYS = {
  ja: ['日', '月', '火', '水', '木', '金', '土'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `月` or `Mon` */
export function formatWeekday(date, language) {
  return WEEKDAYS[language][getWeekdayIndex(date)];
}

/** `5月` or `May` */
export function formatMonth(date, language) {
  const { month } = splitDate(date);
  return language === 'ja' ? `${month}月` : ENGLISH_MONTHS[month - 1];
}

/** `5月3日` or `3 May` */
export function formatMonthDay(date, language) {
  const { month, day } = splitDate(date);
  return language === 'ja' ? `${month}月${day}日` : `${day} ${ENGLISH_MONTHS[month - 1]}`;
}

/** `5月3日(月)` or `Mon 3 May` */
export function formatDateWithWeekday(date, language) {
  const monthDay = formatMonthDay(date, language);
  const weekday = formatWeekday(date, language);
  return language === 'ja' ? `${monthDay}(${weekday})` : `${weekday} ${monthDay}`;
}

/** `2027年5月3日` or `3 May 2027` */
export function formatDateWithYear(date, language) {
  const { year } = splitDate(date);
  const monthDay = formatMonthDay(date, language);
  return language === 'ja' ? `${year}年${monthDay}` : `${monthDay} ${year}`;
}

/** `2027年5月3日〜9日` or `3 – 9 May 2027`; a shared year or month is written once. */
export function formatDateRange(startDate, endDate, language) {
  if (startDate === endDate) return formatDateWithYear(startDate, language);
  const start = splitDate(startDate);
  const end = splitDate(endDate);

  function formatShortEnd(date) {
    if (start.year !== end.year) return formatDateWithYear(date, language);
    if (start.month !== end.month) return formatMonthDay(date, language);
    const { day } = splitDate(date);
    return language === 'ja' ? `${day}日` : String(day);
  }

  return language === 'ja'
    ? `${formatDateWithYear(startDate, language)}〜${formatShortEnd(endDate)}`
    : `${formatShortEnd(startDate)} – ${formatDateWithYear(endDate, language)}`;
}
