import { openDatabaseAsync } from 'expo-sqlite';

import { browserFileSharing } from './browser/browserFileSharing';
import { browserPrinter } from './browser/browserPrinter';
import { createFakeServices } from './fakes/createFakeServices';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { SAMPLES } from './fixtures/samples';
import { seedDatabase } from './fixtures/seedDatabase';

const SPEECH_DURATION_MS = 2500;

async function openPreviewDatabase({ database, sample }) {
  if (database === 'failing') throw new Error('openDatabase failed because database=failing');
  if (database === 'newer') {
    const newerConnection = await openDatabaseAsync(':memory:');
    await newerConnection.execAsync('PRAGMA user_version = 9999');
    return newerConnection;
  }

  const connection = await openDatabaseAsync('tabifuda.db');
  if (sample) await seedDatabase(connection, { trips: SAMPLES[sample]() });
  return connection;
}

/**
 * Creates the preview's services: real SQLite, the browser's own printing and file dialogs, and a
 * fake for each other device feature.
 */
export function createDevServices(options) {
  const services = createFakeServices({
    ...options,
    speechDurationMs: SPEECH_DURATION_MS,
    storage: window.localStorage,
  });
  document.addEventListener('visibilitychange', () =>
    services.appState.setState(document.hidden ? 'background' : 'active'),
  );

  return {
    ...services,
    DateTimePicker: FakeDateTimePicker,
    fileSharing: browserFileSharing,
    printer: browserPrinter,
    openDatabase: () => openPreviewDatabase(options),
  };
}
