import { buildStay, buildTrip } from '../../../dev/fixtures/factories';
import { listCardTexts } from '../../../test/listCardTexts';
import { buildCheckInCard } from './buildCheckInCard';

const buildTestCard = (overrides) => buildCheckInCard(buildTrip(), buildStay(overrides));

it.each([
  ['2027-05-03', '2027-05-06', '3 nuits'],
  ['2027-05-03', '2027-05-04', '1 nuit'],
  ['2027-03-27', '2027-03-29', '2 nuits'],
])('counts %s to %s as %s', (checkIn, checkOut, expectedText) => {
  expect(listCardTexts(buildTestCard({ checkIn, checkOut }))).toContain(expectedText);
});

it("defaults to the language of the stay's country", () => {
  expect(buildTestCard({ countryCode: 'CH' }).languageCode).toBe('de');
});

it('shows the booking site under the channel', () => {
  const card = buildTestCard({ channel: 'bookingSite', channelNote: 'Agoda' });

  expect(listCardTexts(card).join('|')).toContain('Site de réservation|Booking site|Agoda');
});

it('flags each empty field', () => {
  expect(buildTestCard().missingFields.map(({ field }) => field)).toEqual([
    'guestName',
    'bookingRef',
    'channel',
    'name',
  ]);
});

it.each([
  ['やまだ はなこ', 'FR'],
  ['山田花子', 'CN'],
])('flags the guest name %s as unreadable in %s', (guestName, countryCode) => {
  expect(buildTestCard({ guestName, countryCode }).unreadableFields).toMatchObject([
    { field: 'guestName' },
  ]);
});

it('keeps markup in the lodging name as text', () => {
  expect(listCardTexts(buildTestCard({ name: 'B&B <Roma> {{x}} $t(a)' }))).toContain(
    'B&B <Roma> {{x}} $t(a)',
  );
});
