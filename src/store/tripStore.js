import * as tripRepository from '../db/tripRepository';
import { copyRows, duplicateTrip } from '../domain/trips/duplicateTrip';
import { createDatabaseStore } from './createDatabaseStore';

export async function readTripState(connection) {
  return {
    activeTrip: await tripRepository.findActiveTrip(connection),
    shelvedTrips: await tripRepository.listShelvedTrips(connection),
  };
}

export function createTripStore(database, { clock, createId }) {
  const getTimestamp = () => clock.getNow().toISOString();

  async function insertActiveTrip(connection, trip) {
    const timestamp = getTimestamp();
    await tripRepository.shelveActiveTrip(connection, timestamp);
    await tripRepository.insertTrip(connection, {
      ...trip,
      status: 'active',
      shelvedAt: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  }

  return createDatabaseStore(database, readTripState, (commit, get) => {
    /** Runs `task(connection, tripId)` on the active trip and advances its `updatedAt`. */
    function editActiveTrip(task) {
      const tripId = get().activeTrip.id;
      return commit(
        async (connection) => {
          await task(connection, tripId);
          await tripRepository.markActiveTripUpdated(connection, tripId, getTimestamp());
        },
        async (connection) => ({ activeTrip: await tripRepository.findActiveTrip(connection) }),
      );
    }

    return {
      createTrip: (values) =>
        commit(async (connection) => {
          const id = createId();
          const dietProfiles = copyRows(
            await tripRepository.listLatestDietProfiles(connection),
            id,
            createId,
          );
          await insertActiveTrip(connection, {
            ...values,
            id,
            stayExemptDates: [],
            flights: [],
            stays: [],
            places: [],
            dietProfiles,
          });
        }),

      duplicateTrip: (tripId, startDate) =>
        commit(async (connection) => {
          const trip = await tripRepository.findTrip(connection, tripId);
          await insertActiveTrip(connection, duplicateTrip(trip, startDate, createId));
        }),

      shelveActiveTrip: () =>
        commit((connection) => tripRepository.shelveActiveTrip(connection, getTimestamp())),

      restoreTrip: (tripId) =>
        commit((connection) => tripRepository.activateTrip(connection, tripId, getTimestamp())),

      deleteTrip: (tripId) => commit((connection) => tripRepository.deleteTrip(connection, tripId)),

      updateActiveTrip: (values) =>
        editActiveTrip((connection, tripId) =>
          tripRepository.updateTrip(connection, tripId, values),
        ),

      /** Updates the row `rowId` of `collection`, or appends a row when `rowId` is undefined. */
      saveRow: (collection, rowId, values) =>
        editActiveTrip((connection, tripId) =>
          rowId
            ? tripRepository.updateRow(connection, collection, rowId, values)
            : tripRepository.appendRow(connection, collection, {
                ...values,
                id: createId(),
                tripId,
              }),
        ),

      deleteRow: (collection, rowId) =>
        editActiveTrip((connection) => tripRepository.deleteRow(connection, collection, rowId)),

      reorderRows: (collection, rowIds) =>
        editActiveTrip((connection) => tripRepository.reorderRows(connection, collection, rowIds)),
    };
  });
}
