import { groupShelvedTrips } from './groupShelvedTrips';

const trips = [
  { id: 'lastYear', startDate: '2026-08-01', endDate: '2026-08-05' },
  { id: 'autumn', startDate: '2027-10-01', endDate: '2027-10-05' },
  { id: 'endsToday', startDate: '2027-03-28', endDate: '2027-04-01' },
  { id: 'endedYesterday', startDate: '2027-03-29', endDate: '2027-03-31' },
];
const { upcoming, past } = groupShelvedTrips(trips, '2027-04-01');

it('lists trips that have not ended, soonest first', () => {
  expect(upcoming.map((trip) => trip.id)).toEqual(['endsToday', 'autumn']);
});

it('lists past trips, latest first', () => {
  expect(past.map((trip) => trip.id)).toEqual(['endedYesterday', 'lastYear']);
});
