// An import plan has one item for each trip and each rate in a backup:
//
// item: { key, type, outcome, isFileNewer, fileRecord, storedRecord }. `type` is `trip` or `rate`,
//       and `outcome` is one of
//         added      the database has no record with that id
//         identical  both hold the same content, so nothing is written
//         different  the user's choice decides which stays; without one, the newer stays
import { getPhrase } from '../../data/phrases';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { sortBy } from '../../utils/sortBy';
import { getTripContent } from './backupFile';
import { assertUniqueRowIds } from './validateBackup';

const OUTCOME_ORDER = ['different', 'added', 'identical'];

function compareRecords(fileRecords, storedRecords, { type, idField, getContent }) {
  const getKey = (record) => `${type}:${record[idField]}`;
  const storedRecordsByKey = new Map(storedRecords.map((record) => [getKey(record), record]));

  return fileRecords.map((fileRecord) => {
    const key = getKey(fileRecord);
    const storedRecord = storedRecordsByKey.get(key);
    if (!storedRecord) return { key, type, outcome: 'added', fileRecord };

    const isIdentical = isDeepEqual(getContent(fileRecord), getContent(storedRecord));
    return {
      key,
      type,
      outcome: isIdentical ? 'identical' : 'different',
      isFileNewer: fileRecord.updatedAt > storedRecord.updatedAt,
      fileRecord,
      storedRecord,
    };
  });
}

/** A stored trip keeps its status. A new trip stays active only if no stored trip is. */
function assignStatuses(backup, storedTrips) {
  const storedTripsById = new Map(storedTrips.map((trip) => [trip.id, trip]));
  const hasActiveTrip = storedTrips.some((trip) => trip.status === 'active');

  return backup.trips.map((trip) => {
    const storedTrip = storedTripsById.get(trip.id);
    if (storedTrip) return { ...trip, status: storedTrip.status, shelvedAt: storedTrip.shelvedAt };
    if (trip.status === 'active' && hasActiveTrip)
      return { ...trip, status: 'shelved', shelvedAt: backup.exportedAt };
    return trip;
  });
}

/** Skips the id of a phrase that this version does not bundle. */
function listNewFavoriteIds(fileIds, storedIds) {
  const storedIdSet = new Set(storedIds);
  return [...new Set(fileIds)].filter((id) => !storedIdSet.has(id) && getPhrase(id));
}

/** Compares `backup` with `storedData`. Returns `{ items, newFavoriteIds }`, choices first. */
export function planImport(backup, storedData) {
  const fileTripIds = new Set(backup.trips.map((trip) => trip.id));
  const unrelatedTrips = storedData.trips.filter((trip) => !fileTripIds.has(trip.id));
  assertUniqueRowIds(backup, unrelatedTrips);

  const tripItems = compareRecords(assignStatuses(backup, storedData.trips), storedData.trips, {
    type: 'trip',
    idField: 'id',
    getContent: getTripContent,
  });
  const rateItems = compareRecords(backup.rateOverrides, storedData.rateOverrides, {
    type: 'rate',
    idField: 'currency',
    getContent: (rate) => rate.jpyPerUnit,
  });
  return {
    items: sortBy([...tripItems, ...rateItems], (item) => OUTCOME_ORDER.indexOf(item.outcome)),
    newFavoriteIds: listNewFavoriteIds(backup.favoritePhraseIds, storedData.favoritePhraseIds),
  };
}

/** `choices` maps an item's key to whether the user chose the file's record. */
export function shouldImportItem({ key, outcome, isFileNewer }, choices) {
  return outcome === 'different' ? (choices[key] ?? isFileNewer) : outcome === 'added';
}

function listImportedItems(plan, choices) {
  return plan.items.filter((item) => shouldImportItem(item, choices));
}

export function countChanges(plan, choices) {
  const items = listImportedItems(plan, choices);
  const replacedCount = items.filter((item) => item.outcome === 'different').length;
  return { addedCount: items.length - replacedCount + plan.newFavoriteIds.length, replacedCount };
}

/** Returns the `{ trips, favoritePhraseIds, rateOverrides }` that `plan` writes under `choices`. */
export function selectImportedData(plan, choices) {
  const items = listImportedItems(plan, choices);
  const selectRecords = (type) =>
    items.filter((item) => item.type === type).map((item) => item.fileRecord);

  return {
    trips: selectRecords('trip'),
    favoritePhraseIds: plan.newFavoriteIds,
    rateOverrides: selectRecords('rate'),
  };
}
