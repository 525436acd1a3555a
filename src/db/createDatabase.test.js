import { buildTrip } from '../../dev/fixtures/factories';
import { openTestConnection } from '../../test/openTestConnection';
import { createDatabase } from './createDatabase';
import { UnsupportedSchemaVersionError } from './migrateDatabase';
import { findActiveTrip, insertTrip } from './tripRepository';

const openEmptyDatabase = async () => createDatabase(await openTestConnection());

it.each(['foreign_keys', 'secure_delete'])('turns %s on', async (pragma) => {
  const connection = await openTestConnection();

  await createDatabase(connection);

  expect(await connection.getFirstAsync(`PRAGMA ${pragma}`)).toEqual({ [pragma]: 1 });
});

it('rejects a newer schema version and leaves the file unchanged', async () => {
  const connection = await openTestConnection();
  await connection.execAsync('CREATE TABLE future (value); PRAGMA user_version = 99');
  const expectedBytes = connection.exportFile();

  await expect(createDatabase(connection)).rejects.toThrow(UnsupportedSchemaVersionError);

  expect(connection.exportFile()).toEqual(expectedBytes);
});

it('rejects a second active trip', async () => {
  const database = await openEmptyDatabase();
  await database.write((connection) => insertTrip(connection, buildTrip()));

  const secondInsert = database.write((connection) => insertTrip(connection, buildTrip()));

  await expect(secondInsert).rejects.toThrow('UNIQUE');
});

it('commits a write that overlaps a failing one', async () => {
  const database = await openEmptyDatabase();
  const trip = buildTrip();

  await Promise.allSettled([
    database.write(() => Promise.reject(new Error('task failed'))),
    database.write((connection) => insertTrip(connection, trip)),
  ]);

  expect(await database.read(findActiveTrip)).toEqual(trip);
});
