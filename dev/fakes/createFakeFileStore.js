import { createByteStorage } from './byteStorage';

/** Keeps files in `storage`, and records the clean-up and backup requests in `state`. */
export function createFakeFileStore({ storage } = {}) {
  const files = createByteStorage('fakeFiles', storage);
  const state = { deletedCacheDirectories: [], isExcludedFromBackup: false };

  return {
    state,
    writeFile: async (path, bytes) => files.writeBytes(path, bytes),
    async readFile(path) {
      const bytes = files.readBytes(path);
      if (!bytes) throw new Error(`no file exists at path ${path}`);
      return bytes;
    },
    deleteFile: async (path) => files.deleteBytes(path),
    listFilePaths: async (directoryPath) =>
      files.listNames().filter((path) => path.startsWith(`${directoryPath}/`)),
    async deleteCacheDirectories(directoryNames) {
      state.deletedCacheDirectories.push(...directoryNames);
    },
    async excludeDataFromBackup() {
      state.isExcludedFromBackup = true;
    },
  };
}
