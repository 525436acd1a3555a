import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '../utils/createTaskQueue';
import { createPassportStorage } from './createPassportStorage';
import { decryptJson, encryptJson } from './encryptedJson';

/**
 * Holds the decrypted `passport` from `loadPassport` until `unloadPassport`; otherwise it is null.
 * `draft` has the editor's unsaved values, which stay in memory encrypted while unloaded.
 */
export function createPassportStore(database, services) {
  const { cipher } = services;
  const storage = createPassportStorage(database, services);
  const enqueueTask = createTaskQueue();
  let encryptedDraft = null;
  // A read that started before the latest unload must not put plaintext back into the state.
  let unloadCount = 0;

  return createStore((set, get) => {
    /** Runs the storage write `task`. It decrypts the result only if the passport is loaded. */
    function commit(task) {
      return enqueueTask(async () => {
        try {
          await task();
        } finally {
          const passport = get().passport && (await storage.readPassport());
          if (get().passport) set({ passport });
        }
      });
    }

    return {
      passport: null,
      draft: null,

      loadPassport() {
        const initialUnloadCount = unloadCount;
        return enqueueTask(async () => {
          const passport = await storage.readPassport();
          const draft = encryptedDraft && (await decryptJson(cipher, encryptedDraft));
          if (unloadCount !== initialUnloadCount) return;
          encryptedDraft = null;
          set({ passport, draft });
        });
      },

      async unloadPassport() {
        const { draft } = get();
        unloadCount += 1;
        set({ passport: null, draft: null });
        if (!draft) return;
        await enqueueTask(async () => {
          encryptedDraft = await encryptJson(cipher, draft);
        });
      },

      setDraft(draft) {
        if (get().passport) set({ draft });
      },

      saveFields: (fields) => commit(() => storage.saveFields(fields)),
      saveImage: (imageBytes) => commit(() => storage.saveImage(imageBytes)),
      deleteImage: () => commit(storage.deleteImage),
      deleteOrphanedImages: () => enqueueTask(storage.deleteOrphanedImages),

      deletePassport: () =>
        commit(() => {
          encryptedDraft = null;
          return storage.deletePassport();
        }),
    };
  });
}
