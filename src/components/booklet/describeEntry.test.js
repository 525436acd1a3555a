import { buildRouteFlight } from '../../../dev/fixtures/buildRouteFlight';
import { buildFlight, buildPlace, buildStay, buildTrip } from '../../../dev/fixtures/factories';
import { listRowEntries } from '../../domain/booklet/listRowEntries';
import { createI18n } from '../../i18n/createI18n';
import { describeEntry } from './describeEntry';

const describeFirstEntry = (rows) =>
  describeEntry(listRowEntries(buildTrip(rows))[0], createI18n('en'));

it('marks the arrival of an overnight flight with +1', () => {
  const flights = [buildRouteFlight('return', 'BKK 8 23:15', 'NRT 9 07:30')];

  expect(describeFirstEntry({ flights }).subtitle).toBe('BKK\u00A023:15 → NRT\u00A007:30(+1)');
});

it('gives both dates, and no bare time, to a flight filed before its departure date', () => {
  const flights = [buildRouteFlight('outbound', 'HND 3 00:30', 'LAX 2 18:30')];

  expect(describeFirstEntry({ flights })).toMatchObject({
    time: '',
    subtitle: 'HND\u00A03 May 00:30 → LAX\u00A02 May 18:30',
  });
});

it('names a flight with no airports by its direction', () => {
  expect(describeFirstEntry({ flights: [buildFlight()] }).title).toBe('Outbound flight');
});

it('prints no time for a check-in', () => {
  expect(describeFirstEntry({ stays: [buildStay()] }).time).toBe('');
});

it('keeps markup in a lodging name as text', () => {
  const name = 'B&B <Roma> {{x}} $t(a)';

  expect(describeFirstEntry({ stays: [buildStay({ name })] }).subtitle).toBe(`${name}, 3 nights`);
});

it("sets a place's local name in the language of its country", () => {
  const places = [buildPlace({ date: '2027-05-04', localName: '豫园', countryCode: 'CN' })];

  expect(describeFirstEntry({ places })).toMatchObject({
    subtitle: '豫园',
    subtitleLanguageCode: 'zh-Hans',
  });
});
