import { migrateDatabase } from './migrateDatabase';

// SQLite stores neither pragma in the file, and ignores foreign_keys inside a transaction.
async function applyPragmas(connection) {
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const { foreign_keys: foreignKeys } = await connection.getFirstAsync('PRAGMA foreign_keys');
  if (foreignKeys !== 1) throw new Error(`foreign_keys is ${foreignKeys}; expected 1`);
}

/**
 * Migrates `connection` and puts it behind one queue. `read(task)` and `write(task)` call
 * `task(connection)` and resolve with its result; `write` wraps it in a transaction.
 * expo-sqlite has no lock of its own, so an overlapping transaction would roll back the first.
 */
export async function createDatabase(connection) {
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(() => task(connection));
    // The caller handles the rejection through `result`; the queue only waits for settlement.
    queueTail = result.catch(() => {});
    return result;
  }

  function enqueueTransaction(task) {
    return enqueueTask(async () => {
      let result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });
  }

  await applyPragmas(connection);
  await enqueueTransaction(migrateDatabase);
  return { read: enqueueTask, write: enqueueTransaction };
}
