// Version 1 of the app wrote both fixtures from the same data. Every later version must open them.
import { readFileSync } from 'node:fs';

import { createTestStores } from '../../test/createTestServices';
import { openTestConnection } from '../../test/openTestConnection';
import { readBackupData } from '../db/backupRepository';
import { parseBackup } from '../domain/backup/backupFile';

const databaseBytes = readFileSync(require.resolve('../../test/fixtures/database-v1.sqlite'));
const backupText = readFileSync(require.resolve('../../test/fixtures/backup-v1.json'), 'utf8');
const { trips, favoritePhraseIds, rateOverrides } = JSON.parse(backupText);
const expectedData = { trips, favoritePhraseIds, rateOverrides };

describe('a database of schema version 1', () => {
  const openFixture = async () =>
    createTestStores({ connection: await openTestConnection(Uint8Array.from(databaseBytes)) });

  it('keeps every trip, favourite and rate', async () => {
    const { connection } = await openFixture();

    expect(await readBackupData(connection)).toMatchObject(expectedData);
  });

  it('keeps the settings', async () => {
    const { preferenceStore } = await openFixture();

    expect(preferenceStore.getState().settings).toMatchObject({
      interfaceLanguage: 'en',
      passportLock: true,
      speechRate: 0.75,
    });
  });
});

describe('a backup file of format version 1', () => {
  it('restores every trip, favourite and rate', async () => {
    const { connection, backupStore } = await createTestStores();

    await backupStore.getState().importBackup(parseBackup(backupText));

    expect(await readBackupData(connection)).toMatchObject(expectedData);
  });
});
