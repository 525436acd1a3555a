import { createDatabase } from '../db/createDatabase';
import { createBackupStore } from './backupStore';
import { createClockStore } from './clockStore';
import { createPassportLockStore } from './passportLockStore';
import { createPassportStore } from './passportStore';
import { createPreferenceStore } from './preferenceStore';
import { createSnackbarStore } from './snackbarStore';
import { createSpeechStore } from './speechStore';
import { createTripStore } from './tripStore';

/** Opens the database and creates the stores of one App instance. */
export async function createStores(services) {
  const database = await createDatabase(await services.openDatabase());
  const tripStore = await createTripStore(database, services);
  const preferenceStore = await createPreferenceStore(database, services);
  const passportStore = createPassportStore(database, services);

  return {
    tripStore,
    preferenceStore,
    passportStore,
    passportLockStore: createPassportLockStore(services, { passportStore, preferenceStore }),
    backupStore: createBackupStore(database, services, { tripStore, preferenceStore }),
    clockStore: createClockStore(services),
    snackbarStore: createSnackbarStore(),
    speechStore: createSpeechStore(services),
  };
}
