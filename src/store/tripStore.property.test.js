import * as fc from 'fast-check';

import { buildPlace } from '../../dev/fixtures/factories';
import { bangkokTrip, parisTrip, shanghaiTrip } from '../../dev/fixtures/sampleTrips';
import { createTestStores } from '../../test/createTestServices';
import { findTrip } from '../db/tripRepository';
import { readTripState } from './tripStore';

const untouchedTrip = { ...shanghaiTrip, status: 'shelved' };

const OPERATIONS = {
  create: (state) =>
    state.createTrip({
      destinationCode: 'KR',
      startDate: '2027-08-01',
      endDate: '2027-08-03',
      companionCount: 0,
    }),
  editTitle: (state) => state.activeTrip && state.updateActiveTrip({ title: 'Edited' }),
  addPlace: (state) => state.activeTrip && state.saveRow('places', undefined, buildPlace()),
  shelve: (state) => state.shelveActiveTrip(),
  restore: (state, tripId) => tripId && state.restoreTrip(tripId),
  duplicate: (state, tripId) => tripId && state.duplicateTrip(tripId, '2028-01-01'),
  delete: (state, tripId) => tripId && state.deleteTrip(tripId),
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    targetIndex: fc.nat(20),
    isAwaited: fc.boolean(),
  }),
  { minLength: 1, maxLength: 25, size: 'max' },
);

// A step that is not awaited overlaps the next, and may reject because its trip was just deleted.
async function runSteps(steps) {
  const { tripStore, connection } = await createTestStores({
    trips: [parisTrip, { ...bangkokTrip, status: 'shelved' }, untouchedTrip],
  });
  const results = [];
  for (const { operation, targetIndex, isAwaited } of steps) {
    const state = tripStore.getState();
    const targets = [state.activeTrip, ...state.shelvedTrips].filter(
      (trip) => trip && trip.id !== untouchedTrip.id,
    );
    results.push(
      Promise.allSettled([OPERATIONS[operation](state, targets[targetIndex % targets.length]?.id)]),
    );
    if (isAwaited) await results.at(-1);
  }
  await Promise.all(results);
  return { connection, state: tripStore.getState() };
}

function assertAfterAnySteps(checkResult) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => checkResult(await runSteps(steps))),
    { seed: 20270503, numRuns: 60 },
  );
}

describe('after any sequence of trip operations', () => {
  it('at most one trip is active', () =>
    assertAfterAnySteps(async ({ connection }) => {
      const activeTrips = await connection.getAllAsync(
        "SELECT id FROM trips WHERE status = 'active'",
      );
      expect(activeTrips.length).toBeLessThanOrEqual(1);
    }));

  it('no row is orphaned', () =>
    assertAfterAnySteps(async ({ connection }) => {
      expect(await connection.getAllAsync('PRAGMA foreign_key_check')).toEqual([]);
    }));

  it('a trip that no operation targeted is unchanged', () =>
    assertAfterAnySteps(async ({ connection }) => {
      expect(await findTrip(connection, untouchedTrip.id)).toEqual(untouchedTrip);
    }));

  it('the state equals the database', () =>
    assertAfterAnySteps(async ({ connection, state }) => {
      expect(state).toMatchObject(await readTripState(connection));
    }));
});
