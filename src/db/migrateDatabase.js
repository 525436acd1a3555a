import { initialSchema } from './migrations/001-initial-schema';

// The migration at index N upgrades schema version N to N + 1. A released migration never changes.
const MIGRATIONS = [initialSchema];

export class UnsupportedSchemaVersionError extends Error {
  constructor(version) {
    super(`schemaVersion ${version} exceeds supported version ${MIGRATIONS.length}`);
    this.name = 'UnsupportedSchemaVersionError';
  }
}

export async function migrateDatabase(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new UnsupportedSchemaVersionError(version);

  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await connection.execAsync(MIGRATIONS[index]);
    await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
  }
}
