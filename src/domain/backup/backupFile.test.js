import { buildPlace, buildTrip } from '../../../dev/fixtures/factories';
import { parisTrip, shelvedTrips } from '../../../dev/fixtures/sampleTrips';
import { buildSizedTrip } from '../../../dev/fixtures/stressTrips';
import {
  buildBackup,
  buildBackupText,
  buildRateOverride,
  setValueAtPath,
} from '../../../test/buildBackup';
import { MAX_NOTE_LENGTH, MAX_TRIP_DAYS, MAX_TRIP_ROWS } from '../../config/limits';
import { parseBackup, serializeBackup } from './backupFile';

const backup = buildBackup({
  trips: [parisTrip, shelvedTrips[0]],
  rateOverrides: [buildRateOverride(), buildRateOverride({ currency: 'EUR' })],
});
const validText = serializeBackup(backup);
const indentedText = JSON.stringify(JSON.parse(validText), null, '\t');

const replaceValue = (path, value) =>
  buildBackupText(backup, (content) => setValueAtPath(content, path, value));

describe('parseBackup', () => {
  it.each([
    ['no change', validText],
    ['a byte-order mark', `\uFEFF${validText}`],
    ['tab indentation', indentedText],
    ['CRLF line ends', indentedText.replaceAll('\n', '\r\n')],
    ['a UTC offset', replaceValue(['trips', 0, 'updatedAt'], '2027-01-01T09:00:00+09:00')],
    ['a space in place of each T', validText.replace(/(\d)T(\d)/g, '$1 $2')],
    ['an unknown key', replaceValue(['trips', 0, 'colour'], 'red')],
    ['an omitted null field', replaceValue(['trips', 0, 'occupation'], undefined)],
    [
      'a full-width flight number',
      replaceValue(['trips', 0, 'flights', 0, 'flightNo'], 'ｎｈ　２１５'),
    ],
  ])('reads the same backup from a file with %s', (description, text) => {
    expect(parseBackup(text)).toEqual(backup);
  });

  it.each([
    ['an empty file', ' \n', 'backupEmpty'],
    ['a truncated file', validText.slice(0, -40), 'backupDamaged'],
    ['a PDF', '%PDF-1.7', 'backupForeign'],
    ['JSON of another app', '{"version":1,"trips":[]}', 'backupForeign'],
    ['JSON null', 'null', 'backupForeign'],
    ['a newer version', replaceValue(['version'], 2), 'backupTooNew'],
    ['a missing version', replaceValue(['version'], undefined), 'backupDamaged'],
    ['bytes that are not UTF-8', validText.replace('春', '\uFFFDt'), 'backupEncoding'],
  ])('refuses %s', (description, text, code) => {
    expect(() => parseBackup(text)).toThrow(expect.objectContaining({ code }));
  });

  it.each([
    [['trips'], undefined, 'invalid'],
    [['trips', 0, 'id'], '', 'invalid'],
    [['trips', 0, 'updatedAt'], '2027-01-01T09:00:00', 'invalid'],
    [['trips', 0, 'createdAt'], '2027-02-30T00:00:00.000Z', 'invalid'],
    [['trips', 0, 'endDate'], '2028-05-09', 'tripTooLong'],
    [['trips', 0, 'title'], 'あ'.repeat(301), 'textTooLong'],
    [['trips', 0, 'stays', 0, 'checkOut'], '2027-05-03', 'checkOutNotAfterCheckIn'],
    [['trips', 0, 'dietProfiles', 0, 'items'], ['egg', 'unknownAllergen'], 'unknownFood'],
    [['rateOverrides', 0, 'jpyPerUnit'], '0', 'rateNotPositive'],
    [['trips', 0, 'places', 1, 'id'], parisTrip.places[0].id, 'duplicate'],
    [['trips', 1, 'id'], parisTrip.id, 'duplicate'],
    [['rateOverrides', 1, 'currency'], 'USD', 'duplicate'],
  ])('refuses an invalid value at %j', (path, value, reason) => {
    expect(() => parseBackup(replaceValue(path, value))).toThrow(
      expect.objectContaining({ path, reason }),
    );
  });

  it('refuses a second active trip', () => {
    const text = replaceValue(['trips', 1, 'status'], 'active');

    expect(() => parseBackup(text)).toThrow(
      expect.objectContaining({ reason: 'secondActiveTrip' }),
    );
  });

  describe('row limit', () => {
    const trips = [buildSizedTrip({ dayCount: MAX_TRIP_DAYS, rowCount: MAX_TRIP_ROWS })];

    it('accepts a trip with MAX_TRIP_ROWS rows', () => {
      expect(parseBackup(buildBackupText({ trips })).trips).toEqual(trips);
    });

    it('refuses a trip with one more row', () => {
      const text = buildBackupText({ trips }, (content) =>
        content.trips[0].places.push(buildPlace()),
      );

      expect(() => parseBackup(text)).toThrow(expect.objectContaining({ reason: 'tooManyRows' }));
    });
  });
});

describe('serializeBackup', () => {
  it('refuses a value that import would refuse', () => {
    const trips = [buildTrip({ title: 'a'.repeat(301) })];

    expect(() => serializeBackup(buildBackup({ trips }))).toThrow(
      expect.objectContaining({ path: ['trips', 0, 'title'], reason: 'textTooLong' }),
    );
  });

  it('measures the size limit in UTF-8 bytes', () => {
    const note = 'あ'.repeat(MAX_NOTE_LENGTH);
    const buildPlaces = () => Array.from({ length: MAX_TRIP_ROWS }, () => buildPlace({ note }));
    const trips = Array.from({ length: 5 }, () =>
      buildTrip({ status: 'shelved', places: buildPlaces() }),
    );

    expect(() => serializeBackup(buildBackup({ trips }))).toThrow(
      expect.objectContaining({ code: 'exportTooLarge', parameters: { limit: 50 } }),
    );
  });

  it('keeps a replacement character that the user typed importable', () => {
    const trips = [buildTrip({ title: 'Caf\uFFFD' })];

    expect(parseBackup(serializeBackup(buildBackup({ trips }))).trips).toEqual(trips);
  });
});
