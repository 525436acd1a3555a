import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { PASSPORT_DIRECTORY } from '../config/directories';

// expo-sqlite keeps its databases in the first one.
const DATA_DIRECTORIES = ['SQLite', PASSPORT_DIRECTORY];

/** Paths are relative to the document directory, whose own path changes when iOS updates the app. */
export const fileStore = {
  async writeFile(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(bytes);
  },

  readFile: async (path) => new File(Paths.document, path).bytes(),

  deleteFile: async (path) => new File(Paths.document, path).delete(),

  async listFilePaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },

  async deleteCacheDirectories(directoryNames) {
    for (const name of directoryNames) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  /** Does nothing on Android, where the manifest turns backups off. */
  async excludeDataFromBackup() {
    if (Platform.OS !== 'ios') return;
    for (const name of DATA_DIRECTORIES) {
      await mkdir(`${DocumentDirectoryPath}/${name}`, { NSURLIsExcludedFromBackupKey: true });
    }
  },
};
