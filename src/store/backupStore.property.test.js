import * as fc from 'fast-check';

import { bangkokTrip, parisTrip, shelvedTrips } from '../../dev/fixtures/sampleTrips';
import { storedDataArbitrary } from '../../test/backupArbitraries';
import { buildBackupText, buildRateOverride, setValueAtPath } from '../../test/buildBackup';
import { createTestStores } from '../../test/createTestServices';
import { describeRefusal } from '../components/backup/describeRefusal';
import { readBackupData } from '../db/backupRepository';
import { saveRateOverride } from '../db/rateOverrideRepository';
import { parseBackup } from '../domain/backup/backupFile';
import { buildBooklet } from '../domain/booklet/buildBooklet';
import { buildCards } from '../domain/cards/buildCards';
import { createI18n } from '../i18n/createI18n';
import { sortBy } from '../utils/sortBy';

const SEED = 20270503;

function listValuePaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...listValuePaths(value[key], [...path, key]),
  ]);
}

describe('export, then import into an empty database', () => {
  async function exportData({ trips, favoritePhraseIds, rateOverrides }) {
    const { connection, backupStore, preferenceStore } = await createTestStores({ trips });
    for (const phraseId of favoritePhraseIds)
      await preferenceStore.getState().addFavoritePhrase(phraseId);
    for (const rateOverride of rateOverrides) await saveRateOverride(connection, rateOverride);
    return backupStore.getState().createBackupFile();
  }

  function sortRecords({ trips, favoritePhraseIds, rateOverrides }) {
    return {
      trips: sortBy(trips, (trip) => trip.id),
      favoritePhraseIds,
      rateOverrides: sortBy(rateOverrides, (rate) => rate.currency),
    };
  }

  it('restores the same data', () =>
    fc.assert(
      fc.asyncProperty(storedDataArbitrary, async (storedData) => {
        const { text } = await exportData(storedData);
        const { connection, backupStore } = await createTestStores();

        await backupStore.getState().importBackup(parseBackup(text));

        expect(sortRecords(await readBackupData(connection))).toEqual(sortRecords(storedData));
      }),
      { seed: SEED, numRuns: 100 },
    ));
});

describe('import of a randomly mutated file', () => {
  const i18n = createI18n('en');
  const fileData = {
    trips: [
      { ...parisTrip, title: 'Edited', updatedAt: '2027-02-01T00:00:00.000Z' },
      shelvedTrips[0],
    ],
    favoritePhraseIds: ['hotel.haveReservation'],
    rateOverrides: [buildRateOverride()],
  };
  const validText = buildBackupText(fileData);

  const replacementValue = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, '', 'active', 'constructor', '9999-12-31', '2027-02-30'),
    fc.constantFrom(parisTrip.id, parisTrip.places[0].id, bangkokTrip.stays[0].id),
  );
  const textWithReplacedValue = fc
    .tuple(fc.constantFrom(...listValuePaths(JSON.parse(validText))), replacementValue)
    .map(([path, value]) =>
      buildBackupText(fileData, (content) => setValueAtPath(content, path, value)),
    );
  const splicedText = fc
    .tuple(fc.nat(validText.length), fc.nat(20), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(
      ([index, deleteCount, insertion]) =>
        validText.slice(0, index) + insertion + validText.slice(index + deleteCount),
    );

  async function captureImportError(backupStore, text) {
    try {
      await backupStore.getState().importBackup(parseBackup(text));
      return null;
    } catch (error) {
      return error;
    }
  }

  it('either stores usable data, or names a cause and changes nothing', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(textWithReplacedValue, splicedText), async (text) => {
        const { connection, backupStore } = await createTestStores({
          trips: [parisTrip, bangkokTrip],
        });
        const dataBefore = await readBackupData(connection);

        const error = await captureImportError(backupStore, text);

        const dataAfter = await readBackupData(connection);
        if (error) {
          expect(['UserFacingError', 'InvalidBackupError']).toContain(error.name);
          expect(describeRefusal(error, i18n).cause).toMatch(/^[A-Z][^{}]+$/);
          expect(dataAfter).toEqual(dataBefore);
        } else {
          expect(dataAfter.trips.filter((trip) => trip.status === 'active')).toEqual([bangkokTrip]);
          expect(() =>
            dataAfter.trips.map((trip) => [buildCards(trip), buildBooklet(trip)]),
          ).not.toThrow();
        }
      }),
      { seed: SEED, numRuns: 500 },
    ));
});
