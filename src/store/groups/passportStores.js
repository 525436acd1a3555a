import { createPassportLockStore } from '../passportLockStore';
import { createPassportStore } from '../passportStore';

export async function createPassportStores(database, services, { preferenceStore }) {
  const passportStore = createPassportStore(database, services);
  return {
    passportStore,
    passportLockStore: createPassportLockStore(services, { passportStore, preferenceStore }),
  };
}
