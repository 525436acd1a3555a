import { buildRouteFlight } from '../../../dev/fixtures/buildRouteFlight';
import { buildStay, buildTrip } from '../../../dev/fixtures/factories';
import { parisTrip } from '../../../dev/fixtures/sampleTrips';
import { listRowEntries } from './listRowEntries';
import { listUpcomingEntries } from './listUpcomingEntries';

function listTypes(trip, now) {
  return listUpcomingEntries(listRowEntries(trip), now, 2).map((entry) => entry.type);
}

it.each([
  ['before the trip', '2027-04-01T12:00', ['flight', 'checkIn']],
  ['during the outbound flight', '2027-05-03T16:52', ['arrival', 'checkIn']],
  ['on the check-in evening', '2027-05-03T22:00', ['checkIn', 'place']],
  ['on the evening of an untimed place', '2027-05-04T22:00', ['place', 'checkOut']],
  ['on the check-out afternoon', '2027-05-06T13:00', ['place', 'flight']],
  ['during the overnight return flight', '2027-05-09T22:00', ['arrival']],
  ['after the trip', '2027-05-11T12:00', []],
])('%s (%s) lists %j', (_, now, expected) => {
  expect(listTypes(parisTrip, now)).toEqual(expected);
});

it("keeps the previous date's check-in after a landing past midnight", () => {
  const flights = [buildRouteFlight('outbound', 'NRT 3 20:00', 'BKK 4 00:30')];
  const trip = buildTrip({ flights, stays: [buildStay()] });

  expect(listTypes(trip, '2027-05-04T01:00')[0]).toBe('checkIn');
});

it('keeps a date-line flight from abroad until it departs', () => {
  const trip = buildTrip({ flights: [buildRouteFlight('other', 'SYD 5 18:00', 'HNL 5 08:00')] });

  expect(listTypes(trip, '2027-05-05T14:00')).toEqual(['flight']);
});
