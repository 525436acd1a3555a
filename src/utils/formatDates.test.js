import { formatDateRange, formatDateWithWeekday } from './formatDates';

it.each([
  ['ja', '5月3日(月)'],
  ['en', 'Mon 3 May'],
])('formats a date with its weekday in %s', (language, expectedText) => {
  expect(formatDateWithWeekday('2027-05-03', language)).toBe(expectedText);
});

it.each([
  ['2027-05-03', 'ja', '2027年5月3日'],
  ['2027-05-09', 'ja', '2027年5月3日〜9日'],
  ['2027-06-09', 'ja', '2027年5月3日〜6月9日'],
  ['2028-05-01', 'ja', '2027年5月3日〜2028年5月1日'],
  ['2027-05-09', 'en', '3 – 9 May 2027'],
  ['2027-06-09', 'en', '3 May – 9 Jun 2027'],
])('formats the range from 2027-05-03 to %s in %s as %s', (endDate, language, expectedText) => {
  expect(formatDateRange('2027-05-03', endDate, language)).toBe(expectedText);
});
