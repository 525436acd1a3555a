import { buildRouteFlight } from '../../../dev/fixtures/buildRouteFlight';
import { buildTrip } from '../../../dev/fixtures/factories';
import { getItineraryDateTime, getTripProgress } from './itineraryTime';

const createJapanClock = (dateTime) => ({ localDateTime: dateTime, japanDateTime: dateTime });

function buildOutboundTrip(departure, arrival, destinationCode = 'US') {
  return buildTrip({
    destinationCode,
    flights: [buildRouteFlight('outbound', departure, arrival)],
  });
}

describe('getItineraryDateTime', () => {
  it.each([
    ['HND 3 21:00', 'HNL 3 09:30', '2027-05-03T18:00', '2027-05-03T09:30'],
    ['HND 3 21:00', 'HNL 3 09:30', '2027-05-04T05:00', '2027-05-03T09:30'],
    ['HND 3 00:30', 'LAX 2 18:30', '2027-05-03T00:10', '2027-05-02T18:30'],
    ['HND 3 09:35', 'CDG 3 17:10', '2027-05-04T00:40', '2027-05-03T17:10'],
  ])('waits for the flight %s to %s at %s Japan time', (departure, arrival, now, expected) => {
    const trip = buildOutboundTrip(departure, arrival);

    expect(getItineraryDateTime(trip, createJapanClock(now))).toBe(expected);
  });

  it.each([
    ['days before the flight', buildOutboundTrip('HND 5 21:00', 'HNL 5 09:30')],
    ['long after the flight', buildOutboundTrip('HND 1 21:00', 'HNL 1 09:30')],
    ['in Korea, which shares it', buildOutboundTrip('HND 3 09:00', 'GMP 3 11:20', 'KR')],
    ['with no flights', buildTrip()],
  ])('follows Japan time %s', (_, trip) => {
    expect(getItineraryDateTime(trip, createJapanClock('2027-05-03T18:00'))).toBe(
      '2027-05-03T18:00',
    );
  });

  it('follows a phone that has left Japan time', () => {
    const trip = buildOutboundTrip('HND 3 21:00', 'HNL 3 09:30');
    const clock = { localDateTime: '2027-05-03T13:00', japanDateTime: '2027-05-04T08:00' };

    expect(getItineraryDateTime(trip, clock)).toBe('2027-05-03T13:00');
  });
});

it.each([
  ['2027-05-02', { phase: 'before', remainingDayCount: 1 }],
  ['2027-05-03', { phase: 'during', dayNumber: 1 }],
  ['2027-05-09', { phase: 'during', dayNumber: 7 }],
  ['2027-05-10', { phase: 'after' }],
])('getTripProgress on %s returns %j', (date, expected) => {
  expect(getTripProgress(buildTrip(), date)).toEqual(expected);
});
