import { shanghaiTrip } from '../../../dev/fixtures/sampleTrips';
import { getCurrentCountryCode } from './tripCountries';

describe('getCurrentCountryCode on a Shanghai and Hong Kong trip', () => {
  it.each([
    ['before the trip', '2027-04-01', 'CN'],
    ['on the last Shanghai night', '2027-05-05', 'CN'],
    ['on the Hong Kong check-in day', '2027-05-06', 'HK'],
    ['on the last day', '2027-05-09', 'HK'],
  ])('%s (%s) returns %s', (_, date, expected) => {
    expect(getCurrentCountryCode(shanghaiTrip, date)).toBe(expected);
  });

  it('follows the dates of the stays, not their order', () => {
    const trip = { ...shanghaiTrip, stays: shanghaiTrip.stays.toReversed() };

    expect(getCurrentCountryCode(trip, '2027-05-07')).toBe('HK');
  });
});
