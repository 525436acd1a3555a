import { buildRouteFlight } from '../../../dev/fixtures/buildRouteFlight';
import { buildStay, buildTrip } from '../../../dev/fixtures/factories';
import { changeStayExemption, findStayGaps } from './nightCoverage';

const toDate = (day) => `2027-05-${String(day).padStart(2, '0')}`;
const toRange = ([checkIn, checkOut]) => ({ checkIn: toDate(checkIn), checkOut: toDate(checkOut) });

describe('findStayGaps on a trip from 3 to 9 May', () => {
  it.each`
    name                        | stayDays              | gapDays
    ${'no stay'}                | ${[]}                 | ${[[3, 9]]}
    ${'adjacent stays'}         | ${[[6, 9], [3, 6]]}   | ${[]}
    ${'a stay in the middle'}   | ${[[5, 7]]}           | ${[[3, 5], [7, 9]]}
    ${'a stay inside another'}  | ${[[3, 8], [4, 5]]}   | ${[[8, 9]]}
    ${'stays outside the trip'} | ${[[1, 2], [11, 12]]} | ${[[3, 9]]}
  `('finds the uncovered nights with $name', ({ stayDays, gapDays }) => {
    const trip = buildTrip({ stays: stayDays.map((days) => buildStay(toRange(days))) });

    expect(findStayGaps(trip)).toEqual(gapDays.map(toRange));
  });

  it.each([
    ['BKK 8 23:15', 'NRT 9 07:30', [3, 8]],
    ['BKK 9 01:00', 'NRT 9 09:00', [3, 8]],
    ['NRT 3 20:00', 'SIN 4 03:01', [4, 9]],
  ])('counts the flight %s to %s as a night', (departure, arrival, gapDays) => {
    const trip = buildTrip({ flights: [buildRouteFlight('other', departure, arrival)] });

    expect(findStayGaps(trip)).toEqual([toRange(gapDays)]);
  });

  it.each([
    ['NRT 3 20:00', 'BKK 4 00:30'],
    ['NRT 3 20:00', 'SIN 4 03:00'],
    ['BKK 9 03:00', 'NRT 9 11:00'],
    ['HND 3 21:00', 'HNL 3 09:30'],
    ['HND 4 00:30', 'LAX 3 18:30'],
    ['HND 3 22:00', 'SYD'],
  ])('covers no night with the flight %s to %s', (departure, arrival) => {
    const trip = buildTrip({ flights: [buildRouteFlight('other', departure, arrival)] });

    expect(findStayGaps(trip)).toEqual([toRange([3, 9])]);
  });

  it('splits a gap at an exempt night', () => {
    const trip = buildTrip({ stayExemptDates: [toDate(5)] });

    expect(findStayGaps(trip)).toEqual([toRange([3, 5]), toRange([6, 9])]);
  });
});

it('changeStayExemption stores a date once when it is marked twice', () => {
  const trip = buildTrip({ stayExemptDates: [toDate(5)] });

  expect(changeStayExemption(trip, toDate(5), true)).toEqual([toDate(5)]);
});
