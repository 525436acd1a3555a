import { listDates, shiftHours } from './calendarDates';

it.each([
  ['2027-05-03T22:30', 3, '2027-05-04T01:30'],
  ['2027-01-01T00:15', -6, '2026-12-31T18:15'],
  ['2027-03-28T01:30', 1, '2027-03-28T02:30'],
  ['2027-05-03T21:00', 36, '2027-05-05T09:00'],
])('shiftHours moves %s by %d hours to %s', (dateTime, hourCount, expected) => {
  expect(shiftHours(dateTime, hourCount)).toBe(expected);
});

it('listDates includes a leap day and excludes stopDate', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29']);
});
