import { buildDietProfile, buildTrip } from '../../../dev/fixtures/factories';
import { bangkokTrip } from '../../../dev/fixtures/sampleTrips';
import { buildCards } from '../cards/buildCards';
import { buildChecklist } from './buildChecklist';

const buildTripChecklist = (trip) => buildChecklist(trip, buildCards(trip));
const listOpenItems = (trip) => buildTripChecklist(trip).openItems;
const changeStay = (changes) => ({
  ...bangkokTrip,
  stays: [{ ...bangkokTrip.stays[0], ...changes }],
});
const listOpenStayItems = (trip) =>
  listOpenItems(trip).filter((item) => item.fieldRef.collection === 'stays');

it('reaches 100% when every field, night and the diet question are done', () => {
  expect(buildTripChecklist(bangkokTrip).percentage).toBe(100);
});

it('counts a field that several cards share once', () => {
  expect(listOpenItems(changeStay({ name: null, localName: null }))).toMatchObject([
    { status: 'missing', fieldRef: { rowId: bangkokTrip.stays[0].id, field: 'name' } },
  ]);
});

it('keeps a field with unreadable text open', () => {
  expect(listOpenItems(changeStay({ guestName: 'さとう ゆき' }))).toMatchObject([
    { status: 'unreadable', fieldRef: { field: 'guestName' } },
  ]);
});

it('keeps unreadable allergy text open', () => {
  const trip = { ...bangkokTrip, dietProfiles: [buildDietProfile({ freeText: 'どりあん' })] };

  expect(listOpenItems(trip)).toMatchObject([
    { status: 'unreadable', fieldRef: { field: 'freeText' } },
  ]);
});

it('counts a value picked from a list as done', () => {
  const { doneItems } = buildTripChecklist(buildTrip({ purpose: 'sightseeing' }));

  expect(doneItems).toMatchObject([{ fieldRef: { field: 'purpose' } }]);
});

it('links a run of uncovered nights to a new stay with its dates', () => {
  expect(listOpenItems(changeStay({ checkOut: '2027-05-06' }))).toMatchObject([
    { fieldRef: { initialValues: { checkIn: '2027-05-06', checkOut: '2027-05-08' } } },
  ]);
});

it('asks for the first stay once', () => {
  expect(listOpenStayItems(buildTrip())).toMatchObject([{ type: 'stayGap' }]);
});

it('asks for no stay on a one-day trip', () => {
  expect(listOpenStayItems(buildTrip({ endDate: '2027-05-03' }))).toEqual([]);
});

it('keeps the diet question open until a profile is saved', () => {
  expect(listOpenItems({ ...bangkokTrip, dietProfiles: [] })).toMatchObject([{ type: 'diet' }]);
});

it('accepts an empty profile as the answer to the diet question', () => {
  expect(listOpenItems({ ...bangkokTrip, dietProfiles: [buildDietProfile()] })).toEqual([]);
});

it('stays below 100% with one open item among hundreds', () => {
  const places = Array.from({ length: 200 }, (_, index) => ({
    ...bangkokTrip.places[0],
    id: `place-${index}`,
  }));

  expect(buildTripChecklist({ ...bangkokTrip, places, occupation: null }).percentage).toBe(99);
});
