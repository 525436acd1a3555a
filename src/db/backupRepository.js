import { listFavoritePhraseIds } from './favoritePhraseRepository';
import { listRateOverrides, saveRateOverride } from './rateOverrideRepository';
import { CHILD_COLLECTIONS, decodeRow, insertRecords } from './tripTables';

async function listAllTrips(connection) {
  const tripRows = await connection.getAllAsync(
    'SELECT * FROM trips ORDER BY status, updatedAt DESC, id',
  );
  const trips = tripRows.map(decodeRow);
  const tripsById = new Map(trips.map((trip) => [trip.id, trip]));

  for (const collection of CHILD_COLLECTIONS) {
    for (const trip of trips) trip[collection] = [];
    const rows = await connection.getAllAsync(
      `SELECT * FROM ${collection} ORDER BY tripId, sortIndex`,
    );
    for (const row of rows) tripsById.get(row.tripId)[collection].push(decodeRow(row));
  }
  return trips;
}

/** Reads everything that a backup holds. The passport copy and the settings are not part of it. */
export async function readBackupData(connection) {
  return {
    trips: await listAllTrips(connection),
    favoritePhraseIds: await listFavoritePhraseIds(connection),
    rateOverrides: await listRateOverrides(connection),
  };
}

/** Stores the given records. A stored trip with the same id is replaced, with all its child rows. */
export async function writeBackupData(connection, { trips, favoritePhraseIds, rateOverrides }) {
  await connection.runAsync('DELETE FROM trips WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(trips.map((trip) => trip.id)),
  ]);
  await insertRecords(connection, 'trips', trips);
  for (const collection of CHILD_COLLECTIONS) {
    const rows = trips.flatMap((trip) => trip[collection]);
    await insertRecords(connection, collection, rows);
  }

  await connection.runAsync(
    'INSERT OR IGNORE INTO favoritePhrases (phraseId) SELECT value FROM json_each(?) ORDER BY key',
    [JSON.stringify(favoritePhraseIds)],
  );
  for (const rateOverride of rateOverrides) await saveRateOverride(connection, rateOverride);
}
