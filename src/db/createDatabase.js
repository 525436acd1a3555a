import { createTaskQueue } from '../utils/createTaskQueue';
import { migrateDatabase } from './migrateDatabase';

// SQLite stores neither pragma in the file, and ignores foreign_keys inside a transaction.
async function applyPragmas(connection) {
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const { foreign_keys: foreignKeys } = await connection.getFirstAsync('PRAGMA foreign_keys');
  if (foreignKeys !== 1) throw new Error(`foreign_keys is ${foreignKeys}; expected 1`);
}

async function runTransaction(connection, task) {
  let result;
  await connection.withTransactionAsync(async () => {
    result = await task(connection);
  });
  return result;
}

/**
 * Migrates `connection` and puts it behind one queue. `read(task)` and `write(task)` call
 * `task(connection)` and resolve with its result; `write` wraps it in a transaction.
 * expo-sqlite has no lock of its own, so an overlapping transaction would roll back the first.
 */
export async function createDatabase(connection) {
  await applyPragmas(connection);
  await runTransaction(connection, migrateDatabase);

  const enqueueTask = createTaskQueue();
  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => runTransaction(connection, task)),
  };
}
