import { createBackupStore } from '../backupStore';

export async function createTransferStores(database, services, stores) {
  return { backupStore: createBackupStore(database, services, stores) };
}
