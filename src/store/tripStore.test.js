import { buildDietProfile, buildPlace, buildStay, buildTrip } from '../../dev/fixtures/factories';
import { parisTrip } from '../../dev/fixtures/sampleTrips';
import { buildSizedTrip } from '../../dev/fixtures/stressTrips';
import { createTestStores } from '../../test/createTestServices';
import { readAllTables } from '../../test/readAllTables';
import { MAX_TRIP_ROWS } from '../config/limits';

const NEW_TRIP_VALUES = {
  destinationCode: 'KR',
  startDate: '2027-08-01',
  endDate: '2027-08-03',
  companionCount: 0,
};
const shelvedTrip = buildTrip({ status: 'shelved', stays: [buildStay()] });

async function createTestTripStore(trips) {
  const { tripStore, connection } = await createTestStores({ trips });
  return { getState: tripStore.getState, connection };
}

describe('createTrip', () => {
  it('shelves the trip that was active', async () => {
    const { getState } = await createTestTripStore([parisTrip]);

    await getState().createTrip(NEW_TRIP_VALUES);

    expect(getState()).toMatchObject({
      activeTrip: NEW_TRIP_VALUES,
      shelvedTrips: [{ id: parisTrip.id }],
    });
  });

  it('copies the diet profiles of the most recently edited trip', async () => {
    const recentTrip = buildTrip({
      status: 'shelved',
      updatedAt: '2027-02-01T00:00:00.000Z',
      dietProfiles: [buildDietProfile({ items: ['egg'] })],
    });
    const { getState } = await createTestTripStore([parisTrip, recentTrip]);

    await getState().createTrip(NEW_TRIP_VALUES);

    expect(getState().activeTrip.dietProfiles).toMatchObject([{ items: ['egg'] }]);
  });
});

describe('restoreTrip', () => {
  it('swaps the two trips once when called twice', async () => {
    const { getState } = await createTestTripStore([parisTrip, shelvedTrip]);

    await Promise.all([
      getState().restoreTrip(shelvedTrip.id),
      getState().restoreTrip(shelvedTrip.id),
    ]);

    expect(getState()).toMatchObject({
      activeTrip: { id: shelvedTrip.id },
      shelvedTrips: [{ id: parisTrip.id }],
    });
  });

  it('keeps the active trip when tripId does not exist', async () => {
    const { getState, connection } = await createTestTripStore([parisTrip]);

    await expect(getState().restoreTrip('unknown')).rejects.toThrow('no row with id unknown');

    expect((await readAllTables(connection)).trips).toMatchObject([{ status: 'active' }]);
  });
});

describe('deleteTrip', () => {
  it('deletes the child rows', async () => {
    const { getState, connection } = await createTestTripStore([parisTrip]);

    await getState().deleteTrip(parisTrip.id);

    expect(Object.values(await readAllTables(connection)).flat()).toEqual([]);
  });
});

describe('duplicateTrip', () => {
  async function duplicateParisTrip() {
    const { getState } = await createTestTripStore([
      { ...parisTrip, stayExemptDates: ['2027-05-06'] },
    ]);
    await getState().duplicateTrip(parisTrip.id, '2028-02-27');
    return getState().activeTrip;
  }

  it('shifts every date', async () => {
    expect(await duplicateParisTrip()).toMatchObject({
      endDate: '2028-03-04',
      stayExemptDates: ['2028-03-01'],
      stays: [{ checkIn: '2028-02-27', checkOut: '2028-03-01' }],
      places: [{ date: '2028-03-01' }, { date: '2028-03-01' }, { date: '2028-02-28' }],
    });
  });

  it('drops the flights', async () => {
    expect((await duplicateParisTrip()).flights).toEqual([]);
  });

  it('drops booking numbers', async () => {
    const trip = buildTrip({ stays: [buildStay({ bookingRef: 'AB-123' })] });
    const { getState } = await createTestTripStore([trip]);

    await getState().duplicateTrip(trip.id, '2028-02-27');

    expect(getState().activeTrip.stays[0].bookingRef).toBeNull();
  });
});

describe('updateActiveTrip', () => {
  it('changes only the given fields and updatedAt', async () => {
    const { getState } = await createTestTripStore([parisTrip]);

    await getState().updateActiveTrip({ title: "Paris'); DROP TABLE stays; --" });

    expect(getState().activeTrip).toEqual({
      ...parisTrip,
      title: "Paris'); DROP TABLE stays; --",
      updatedAt: '2027-04-01T03:00:00.000Z',
    });
  });
});

describe('saveRow', () => {
  it('appends a row that has no rowId', async () => {
    const { getState } = await createTestTripStore([parisTrip]);

    await getState().saveRow('places', undefined, buildPlace({ name: 'Orangerie', time: '09:00' }));

    expect(getState().activeTrip.places.at(-1)).toMatchObject({
      name: 'Orangerie',
      time: '09:00',
      sortIndex: 3,
    });
  });

  it('updates the row with rowId', async () => {
    const { getState } = await createTestTripStore([parisTrip]);
    const [stay] = parisTrip.stays;

    await getState().saveRow('stays', stay.id, { channel: 'direct' });

    expect(getState().activeTrip.stays).toEqual([{ ...stay, channel: 'direct' }]);
  });

  it('rejects a row past MAX_TRIP_ROWS', async () => {
    const { getState } = await createTestTripStore([
      buildSizedTrip({ dayCount: 366, rowCount: MAX_TRIP_ROWS }),
    ]);

    await expect(getState().saveRow('places', undefined, buildPlace())).rejects.toMatchObject({
      code: 'tripRowLimit',
    });
  });
});

describe('reorderRows', () => {
  it('stores the given order', async () => {
    const { getState } = await createTestTripStore([parisTrip]);
    const expectedIds = parisTrip.places.map((place) => place.id).reverse();

    await getState().reorderRows('places', expectedIds);

    expect(getState().activeTrip.places.map((place) => place.id)).toEqual(expectedIds);
  });
});

describe('a failure at any SQL statement', () => {
  const [stay] = parisTrip.stays;

  async function countStatements(action, parameters) {
    const { getState, connection } = await createTestTripStore([parisTrip, shelvedTrip]);
    const initialCount = connection.statements.length;
    await getState()[action](...parameters);
    return connection.statements.length - initialCount;
  }

  it.each([
    ['createTrip', [NEW_TRIP_VALUES]],
    ['duplicateTrip', [parisTrip.id, '2028-01-01']],
    ['shelveActiveTrip', []],
    ['restoreTrip', [shelvedTrip.id]],
    ['deleteTrip', [parisTrip.id]],
    ['updateActiveTrip', [{ title: 'Changed' }]],
    ['saveRow', ['stays', undefined, buildStay()]],
    ['saveRow', ['stays', stay.id, { name: 'Changed' }]],
    ['deleteRow', ['stays', stay.id]],
    ['reorderRows', ['places', parisTrip.places.map((place) => place.id).reverse()]],
  ])('of %s changes neither the database nor the state', async (action, parameters) => {
    const statementCount = await countStatements(action, parameters);
    const { getState, connection } = await createTestTripStore([parisTrip, shelvedTrip]);
    const expectedTables = await readAllTables(connection);
    const expectedState = getState();

    for (let offset = 0; offset < statementCount; offset += 1) {
      connection.failStatementAt(offset);
      await expect(getState()[action](...parameters)).rejects.toThrow('injected failure');
    }

    expect(await readAllTables(connection)).toEqual(expectedTables);
    expect(getState()).toBe(expectedState);
  });
});
