import { buildDietProfile, buildTrip } from '../../../dev/fixtures/factories';
import { buildTripCard } from './buildCards';

const trip = buildTrip({
  destinationCode: 'CN',
  occupation: '陶芸家',
  dietProfiles: [buildDietProfile({ id: 'profile', items: ['egg'] })],
});

describe('a ref with the countryCode of a later border', () => {
  it.each([{ kind: 'immigration' }, { kind: 'allergy', rowId: 'profile' }])(
    'gives an $kind card that rebuilds in the language of that country',
    (ref) => {
      const card = buildTripCard(trip, { ...ref, countryCode: 'HK' });

      expect(buildTripCard(trip, card.ref).languageCode).toBe('yue');
    },
  );

  it('flags kanji that the officer of that country cannot read', () => {
    const card = buildTripCard(trip, { kind: 'immigration', countryCode: 'TH' });

    expect(card.unreadableFields.map(({ name }) => name)).toEqual(['occupation']);
  });
});
