import {
  countDaysBetween,
  getWeekdayIndex,
  isValidDate,
  isValidDateTime,
  listDates,
  shiftDate,
  shiftHours,
  toWallClock,
} from './calendarDates';

describe('isValidDate', () => {
  it.each(['2027-05-03', '2028-02-29', '1948-05-02'])('accepts %s', (text) => {
    expect(isValidDate(text)).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-5-3', '2027/05/03', ''])('rejects "%s"', (text) => {
    expect(isValidDate(text)).toBe(false);
  });
});

describe('isValidDateTime', () => {
  it('accepts a time that daylight saving skips in Paris', () => {
    expect(isValidDateTime('2027-03-28T02:30')).toBe(true);
  });

  it.each(['2027-05-03', '2027-05-03T24:00', '2027-05-03T09:00Z'])('rejects %s', (text) => {
    expect(isValidDateTime(text)).toBe(false);
  });
});

describe('shiftDate', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-27', 2, '2027-03-29'],
    ['2027-10-30', 2, '2027-11-01'],
  ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
    expect(shiftDate(date, dayCount)).toBe(expectedDate);
  });
});

describe('countDaysBetween', () => {
  it.each([
    ['2027-05-03', '2027-05-03', 0],
    ['2027-03-27', '2027-03-29', 2],
    ['2027-05-03', '2027-05-02', -1],
  ])('counts %s to %s as %i', (startDate, endDate, expectedCount) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expectedCount);
  });
});

describe('getWeekdayIndex', () => {
  it('returns 1 for a Monday', () => {
    expect(getWeekdayIndex('2027-05-03')).toBe(1);
  });
});

describe('toWallClock', () => {
  it.each([
    ['Asia/Tokyo', '2027-05-04T00:05'],
    ['Europe/Paris', '2027-05-03T17:05'],
    ['Pacific/Honolulu', '2027-05-03T05:05'],
  ])('reads 15:05 UTC on 3 May in %s as %s', (timeZone, expectedDateTime) => {
    expect(toWallClock(Date.UTC(2027, 4, 3, 15, 5), timeZone)).toBe(expectedDateTime);
  });

  it.each(['GMT+09:00', null])("uses the system's zone for the unknown name %s", (timeZone) => {
    const timestamp = new Date(2027, 4, 3, 15, 5).getTime();

    expect(toWallClock(timestamp, timeZone)).toBe('2027-05-03T15:05');
  });

  it('reads a formatted hour of 24 as 00', () => {
    const valuesByType = { year: '2027', month: '05', day: '04', hour: '24', minute: '05' };
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
      .mockReturnValueOnce(Object.entries(valuesByType).map(([type, value]) => ({ type, value })));

    expect(toWallClock(Date.UTC(2027, 4, 3, 15, 5), 'Asia/Tokyo')).toBe('2027-05-04T00:05');
  });
});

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
