import { mkdir } from '@dr.pogodin/react-native-fs';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileStore } from './fileStore';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
}));

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => jest.restoreAllMocks());

it('reads a file that it wrote into a new directory', async () => {
  await fileStore.writeFile('new/image.bin', BYTES);

  expect(await fileStore.readFile('new/image.bin')).toEqual(BYTES);
});

it('finds a file after the path of the document directory changes', async () => {
  const movedDirectory = new Directory('file:///mock/moved/');
  const movedFile = new File(movedDirectory, 'passport/image.bin');
  movedFile.create({ intermediates: true });
  movedFile.write(BYTES);

  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await fileStore.readFile('passport/image.bin')).toEqual(BYTES);
});

it('lists the relative paths of the files that were not deleted', async () => {
  await fileStore.writeFile('listed/first.bin', BYTES);
  await fileStore.writeFile('listed/second.bin', BYTES);

  await fileStore.deleteFile('listed/first.bin');

  expect(await fileStore.listFilePaths('listed')).toEqual(['listed/second.bin']);
});

it('lists nothing in a missing directory', async () => {
  expect(await fileStore.listFilePaths('missing')).toEqual([]);
});

it('deletes the cache directories that exist and skips the others', async () => {
  const cachedFile = new File(Paths.cache, 'Print/trip.pdf');
  cachedFile.create({ intermediates: true });

  await fileStore.deleteCacheDirectories(['Missing', 'Print']);

  expect(cachedFile.exists).toBe(false);
});

it('excludes the database and passport directories from backup, on iOS only', async () => {
  const options = { NSURLIsExcludedFromBackupKey: true };
  const expectedCalls = Platform.select({
    ios: [
      ['/Documents/SQLite', options],
      ['/Documents/passport', options],
    ],
    android: [],
  });

  await fileStore.excludeDataFromBackup();

  expect(mkdir.mock.calls).toEqual(expectedCalls);
});
