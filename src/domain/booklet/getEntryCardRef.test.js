import { buildFlight } from '../../../dev/fixtures/factories';
import { getEntryCardRef } from './getEntryCardRef';

const getFlightCardRef = (fromIata, toIata) =>
  getEntryCardRef({ type: 'flight', row: buildFlight({ fromIata, toIata }) });

it('gives an outbound flight the immigration card of the country that it lands in', () => {
  expect(getFlightCardRef('HND', 'FRA')).toEqual({ kind: 'immigration', countryCode: 'DE' });
});

it('gives a leg within Japan no card', () => {
  expect(getFlightCardRef('ITM', 'HND')).toBeNull();
});
