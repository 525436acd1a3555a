import { buildTrip } from '../../../dev/fixtures/factories';
import { bangkokTrip } from '../../../dev/fixtures/sampleTrips';
import { listMissingRows } from './listMissingRows';

const OUTBOUND = { direction: 'outbound' };
const RETURN = { direction: 'return' };
const STAY = { checkIn: '2027-05-03', checkOut: '2027-05-09' };

it.each([
  ['2027-05-03', [OUTBOUND, RETURN, STAY]],
  ['2027-05-04', [RETURN, STAY]],
  ['2027-05-09', [RETURN]],
  ['2027-05-10', []],
])('on %s lists %j for a trip with no rows', (today, expected) => {
  expect(listMissingRows(buildTrip(), today).map((row) => row.initialValues)).toEqual(expected);
});

it('lists nothing for a trip with both flights and every night', () => {
  expect(listMissingRows(bangkokTrip, '2027-04-01')).toEqual([]);
});
