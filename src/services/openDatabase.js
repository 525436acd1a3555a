import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'tabifuda.db';

// On Android two opens share one native object, and garbage-collecting either wrapper closes it.
let connection = null;

export async function openDatabase() {
  connection ??= await openDatabaseAsync(DATABASE_NAME);
  return connection;
}
