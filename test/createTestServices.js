import { createFakeServices } from '../dev/fakes/createFakeServices';
import { seedDatabase } from '../dev/fixtures/seedDatabase';
import { createStores } from '../src/store/createStores';
import { openTestConnection } from './openTestConnection';

const DEFAULT_FAKE_OPTIONS = { now: '2027-04-01T03:00Z', locale: 'en' };

/**
 * Creates the fakes over real SQLite that holds `trips` and `settings`. An existing `connection` is
 * used as it is, and `services` replaces single fakes. Other options go to `createFakeServices`.
 */
export async function createTestServices({
  trips,
  settings,
  connection: existingConnection,
  services,
  ...fakeOptions
} = {}) {
  const connection = existingConnection ?? (await openTestConnection());
  if (!existingConnection) await seedDatabase(connection, { trips, settings });

  return {
    connection,
    services: {
      ...createFakeServices({ ...DEFAULT_FAKE_OPTIONS, ...fakeOptions }),
      openDatabase: async () => connection,
      ...services,
    },
  };
}

/** Creates the app's stores without React. Takes the options of `createTestServices`. */
export async function createTestStores(options) {
  const { connection, services } = await createTestServices(options);
  return { connection, services, ...(await createStores(services)) };
}
