// Every function takes the connection that `database.read` or `database.write` provides.
import { MAX_TRIP_ROWS } from '../config/limits';
import { UserFacingError } from '../utils/UserFacingError';
import { CHILD_COLLECTIONS, decodeRow, insertRecords, updateRecord } from './tripTables';

async function listRows(connection, tripId, collection) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM ${collection} WHERE tripId = ? ORDER BY sortIndex`,
    [tripId],
  );
  return rows.map(decodeRow);
}

async function loadAggregate(connection, tripRow) {
  if (!tripRow) return null;
  const trip = decodeRow(tripRow);
  for (const collection of CHILD_COLLECTIONS) {
    trip[collection] = await listRows(connection, trip.id, collection);
  }
  return trip;
}

export async function findTrip(connection, tripId) {
  return loadAggregate(
    connection,
    await connection.getFirstAsync('SELECT * FROM trips WHERE id = ?', [tripId]),
  );
}

export async function findActiveTrip(connection) {
  return loadAggregate(
    connection,
    await connection.getFirstAsync("SELECT * FROM trips WHERE status = 'active'"),
  );
}

/** Returns the shelved trips without their child rows, most recently edited first. */
export async function listShelvedTrips(connection) {
  const rows = await connection.getAllAsync(
    "SELECT * FROM trips WHERE status = 'shelved' ORDER BY updatedAt DESC",
  );
  return rows.map(decodeRow);
}

/** Returns the diet profiles of the most recently edited trip. */
export async function listLatestDietProfiles(connection) {
  const latestTrip = await connection.getFirstAsync(
    'SELECT id FROM trips ORDER BY updatedAt DESC, status LIMIT 1',
  );
  return latestTrip ? listRows(connection, latestTrip.id, 'dietProfiles') : [];
}

/** Inserts `trip` with all its child rows. */
export async function insertTrip(connection, trip) {
  await insertRecords(connection, 'trips', [trip]);
  for (const collection of CHILD_COLLECTIONS) {
    await insertRecords(connection, collection, trip[collection]);
  }
}

export function updateTrip(connection, tripId, values) {
  return updateRecord(connection, 'trips', tripId, values);
}

/** Rejects when `tripId` is not the active trip, which rolls back an edit queued before a switch. */
export async function markActiveTripUpdated(connection, tripId, updatedAt) {
  const { changes } = await connection.runAsync(
    "UPDATE trips SET updatedAt = ? WHERE id = ? AND status = 'active'",
    [updatedAt, tripId],
  );
  if (changes === 0) throw new Error(`trip ${tripId} is not active`);
}

export function deleteTrip(connection, tripId) {
  return connection.runAsync('DELETE FROM trips WHERE id = ?', [tripId]);
}

export function shelveActiveTrip(connection, shelvedAt) {
  return connection.runAsync(
    "UPDATE trips SET status = 'shelved', shelvedAt = ? WHERE status = 'active'",
    [shelvedAt],
  );
}

/** Makes `tripId` the active trip and shelves the one that was active. */
export async function activateTrip(connection, tripId, shelvedAt) {
  await shelveActiveTrip(connection, shelvedAt);
  await updateTrip(connection, tripId, { status: 'active', shelvedAt: null });
}

/** Inserts `row` last in `collection`. Rejects when its trip already has `MAX_TRIP_ROWS` rows. */
export async function appendRow(connection, collection, row) {
  const rowCounts = CHILD_COLLECTIONS.map(
    (table) => `(SELECT count(*) FROM ${table} WHERE tripId = ?1)`,
  );
  const { rowCount, sortIndex } = await connection.getFirstAsync(
    `SELECT ${rowCounts.join(' + ')} AS rowCount, coalesce(max(sortIndex) + 1, 0) AS sortIndex
     FROM ${collection} WHERE tripId = ?1`,
    [row.tripId],
  );
  if (rowCount >= MAX_TRIP_ROWS)
    throw new UserFacingError('tripRowLimit', { limit: MAX_TRIP_ROWS });
  await insertRecords(connection, collection, [{ ...row, sortIndex }]);
}

export function updateRow(connection, collection, rowId, values) {
  return updateRecord(connection, collection, rowId, values);
}

export function deleteRow(connection, collection, rowId) {
  return connection.runAsync(`DELETE FROM ${collection} WHERE id = ?`, [rowId]);
}

/** Sets each row's `sortIndex` to the index of its id in `rowIds`. */
export function reorderRows(connection, collection, rowIds) {
  return connection.runAsync(
    `UPDATE ${collection} SET sortIndex = ordered.key FROM json_each(?) AS ordered
     WHERE ${collection}.id = ordered.value`,
    [JSON.stringify(rowIds)],
  );
}
