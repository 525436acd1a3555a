import { createDatabase } from '../db/createDatabase';
import { createClockStore } from './clockStore';
import { createPhrasesStores } from './groups/phrasesStores';
import { createPassportStores } from './groups/passportStores';
import { createTransferStores } from './groups/transferStores';
import { createPreferenceStore } from './preferenceStore';
import { createSnackbarStore } from './snackbarStore';
import { createTripStore } from './tripStore';

/** Opens the database and creates the stores of one App instance. */
export async function createStores(services) {
  const database = await createDatabase(await services.openDatabase());
  const stores = {
    tripStore: await createTripStore(database, services),
    preferenceStore: await createPreferenceStore(database, services),
    clockStore: createClockStore(services),
    snackbarStore: createSnackbarStore(),
  };

  return {
    ...stores,
    ...(await createPhrasesStores(database, services, stores)),
    ...(await createPassportStores(database, services, stores)),
    ...(await createTransferStores(database, services, stores)),
  };
}
