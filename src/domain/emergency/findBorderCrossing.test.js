import { shanghaiTrip } from '../../../dev/fixtures/sampleTrips';
import { findBorderCrossing } from './findBorderCrossing';

it.each([
  ['2027-05-03', null],
  ['2027-05-06', ['CN', 'HK']],
  ['2027-05-07', null],
])('on %s returns %j', (date, expected) => {
  expect(findBorderCrossing(shanghaiTrip, date)).toEqual(expected);
});
