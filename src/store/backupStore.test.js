import { buildPlace, buildTrip } from '../../dev/fixtures/factories';
import { bangkokTrip, parisTrip, shelvedTrips } from '../../dev/fixtures/sampleTrips';
import { buildBackup, buildRateOverride } from '../../test/buildBackup';
import { createTestStores } from '../../test/createTestServices';
import { readBackupData } from '../db/backupRepository';

const olderTrip = buildTrip({ id: 'trip', places: [buildPlace({ name: 'Louvre' })] });
const newerTrip = buildTrip({
  id: 'trip',
  places: [buildPlace({ name: 'Orsay' })],
  updatedAt: '2027-02-01T00:00:00.000Z',
});

async function createStoresWith(trips) {
  const stores = await createTestStores({ trips });
  const importData = (data, choices) =>
    stores.backupStore.getState().importBackup(buildBackup(data), choices);
  return { ...stores, importData };
}

describe('createBackupFile', () => {
  it('names the file after the local date and time', async () => {
    const { backupStore } = await createTestStores({ now: '2027-04-01T16:05Z' });

    const { fileName } = await backupStore.getState().createBackupFile();

    expect(fileName).toBe('tabifuda-backup-2027-04-02-0105.json');
  });

  it('reads neither the passport copy nor the settings', async () => {
    const { backupStore, connection } = await createTestStores({ trips: [parisTrip] });
    const startIndex = connection.statements.length;

    await backupStore.getState().createBackupFile();

    expect(connection.statements.slice(startIndex).join()).not.toMatch(/passport|settings/);
  });
});

describe('importBackup of a trip that is already stored', () => {
  const editedTrip = { ...olderTrip, title: 'Edited' };

  it.each([
    ['replaces an older trip and its rows', olderTrip, newerTrip, {}, newerTrip],
    ['keeps a newer trip', newerTrip, olderTrip, {}, newerTrip],
    ['keeps a different trip with the same updatedAt', olderTrip, editedTrip, {}, olderTrip],
    ['replaces a newer trip by choice', newerTrip, olderTrip, { 'trip:trip': true }, olderTrip],
    ['keeps an older trip by choice', olderTrip, newerTrip, { 'trip:trip': false }, olderTrip],
  ])('%s', async (description, storedTrip, fileTrip, choices, expectedTrip) => {
    const { importData, tripStore } = await createStoresWith([storedTrip]);

    await importData({ trips: [fileTrip] }, choices);

    expect(tripStore.getState()).toMatchObject({ activeTrip: expectedTrip, shelvedTrips: [] });
  });

  it.each([
    ['active', 'shelved'],
    ['shelved', 'active'],
  ])('keeps the status %s when the file says %s', async (storedStatus, fileStatus) => {
    const { importData, connection } = await createStoresWith([
      { ...olderTrip, status: storedStatus },
    ]);

    await importData({ trips: [{ ...newerTrip, status: fileStatus }] });

    expect((await readBackupData(connection)).trips).toEqual([
      { ...newerTrip, status: storedStatus },
    ]);
  });
});

describe('importBackup of a new trip', () => {
  it('activates the active trip of the file when no trip is active', async () => {
    const { importData, tripStore } = await createStoresWith(shelvedTrips);

    await importData({ trips: [parisTrip] });

    expect(tripStore.getState().activeTrip).toEqual(parisTrip);
  });

  it('shelves the active trip of the file when another trip is active', async () => {
    const { importData, tripStore } = await createStoresWith([bangkokTrip]);

    await importData({ trips: [parisTrip] });

    expect(tripStore.getState()).toMatchObject({
      activeTrip: bangkokTrip,
      shelvedTrips: [{ id: parisTrip.id }],
    });
  });

  it('refuses a row whose id belongs to another stored trip', async () => {
    const { importData } = await createStoresWith([parisTrip]);

    await expect(
      importData({ trips: [buildTrip({ stays: parisTrip.stays })] }),
    ).rejects.toMatchObject({
      reason: 'duplicate',
      path: ['trips', 0, 'stays', 0, 'id'],
    });
  });
});

describe('importBackup of rates and favourites', () => {
  it.each([
    ['keeps a newer rate', '2027-03-01T00:00:00.000Z', {}, '160'],
    ['replaces a newer rate by choice', '2027-03-01T00:00:00.000Z', { 'rate:USD': true }, '150'],
    ['replaces an older rate', '2027-05-01T00:00:00.000Z', {}, '150'],
  ])('%s', async (description, updatedAt, choices, expectedRate) => {
    const { importData, preferenceStore } = await createStoresWith([]);
    await preferenceStore.getState().saveRateOverride('USD', '160');

    await importData(
      { rateOverrides: [buildRateOverride({ jpyPerUnit: '150', updatedAt })] },
      choices,
    );

    expect(preferenceStore.getState().rateOverrides).toMatchObject([{ jpyPerUnit: expectedRate }]);
  });

  it('appends new favourites to the stored ones', async () => {
    const { importData, preferenceStore } = await createStoresWith([]);
    await preferenceStore.getState().addFavoritePhrase('hotel.checkIn');

    await importData({ favoritePhraseIds: ['hotel.haveReservation', 'hotel.checkIn'] });

    expect(preferenceStore.getState().favoritePhraseIds).toEqual([
      'hotel.checkIn',
      'hotel.haveReservation',
    ]);
  });

  it('skips a favourite whose phrase is not bundled', async () => {
    const { importData, preferenceStore } = await createStoresWith([]);

    await importData({ favoritePhraseIds: ['future.phrase', 'hotel.haveReservation'] });

    expect(preferenceStore.getState().favoritePhraseIds).toEqual(['hotel.haveReservation']);
  });
});

describe('importBackup transaction', () => {
  const fileData = {
    trips: [newerTrip, ...shelvedTrips],
    favoritePhraseIds: ['hotel.haveReservation'],
    rateOverrides: [buildRateOverride()],
  };

  async function countImportStatements(data) {
    const { importData, connection } = await createStoresWith([olderTrip]);
    const startIndex = connection.statements.length;
    await importData(data);
    return connection.statements.length - startIndex;
  }

  it('changes nothing on a second import of the same file', async () => {
    const { importData, connection } = await createStoresWith([]);
    await importData(fileData);
    const dataBefore = await readBackupData(connection);

    await importData(fileData);

    expect(await readBackupData(connection)).toEqual(dataBefore);
  });

  it('changes neither the database nor the stores when any statement fails', async () => {
    const statementCount = await countImportStatements(fileData);
    const { importData, connection, tripStore, preferenceStore } = await createStoresWith([
      olderTrip,
    ]);
    const readAllState = async () => [
      await readBackupData(connection),
      tripStore.getState(),
      preferenceStore.getState(),
    ];
    const stateBefore = await readAllState();

    for (let offset = 0; offset < statementCount; offset += 1) {
      connection.failStatementAt(offset);
      await expect(importData(fileData)).rejects.toThrow('injected failure');
      expect(await readAllState()).toEqual(stateBefore);
    }
  });

  it('runs as many statements for 100 trips as for one', async () => {
    const trips = Array.from({ length: 100 }, () =>
      buildTrip({ status: 'shelved', places: [buildPlace()] }),
    );

    expect(await countImportStatements({ trips })).toBe(
      await countImportStatements({ trips: [trips[0]] }),
    );
  });
});
