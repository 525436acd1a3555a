import { buildTrip } from '../../../dev/fixtures/factories';
import { buildTripCard } from './buildCards';

const trip = buildTrip({ destinationCode: 'CN', occupation: '陶芸家' });

describe('an immigration card for a later border', () => {
  it('keeps the language of that country when rebuilt from its ref', () => {
    const card = buildTripCard(trip, { kind: 'immigration', countryCode: 'HK' });

    expect(buildTripCard(trip, card.ref).languageCode).toBe('yue');
  });

  it('flags kanji that the officer of that country cannot read', () => {
    const card = buildTripCard(trip, { kind: 'immigration', countryCode: 'TH' });

    expect(card.unreadableFields.map(({ name }) => name)).toEqual(['occupation']);
  });
});
