import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let mockFile;

beforeEach(() => {
  jest.resetAllMocks();
  mockFile = {
    size: 100,
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
    text: jest.fn(async () => '{}'),
  };
  File.mockImplementation((...segments) => ({ ...mockFile, uri: segments.join('/') }));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: 'file:///cache/DocumentPicker/1.json' }],
  });
});

describe('shareJsonFile', () => {
  beforeEach(() => fileSharing.shareJsonFile({ fileName: 'backup.json', text: '{}' }));

  it('writes the text over any earlier file of that name', () => {
    expect(mockFile.create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
    expect(mockFile.write).toHaveBeenCalledWith('{}');
  });

  it('shares the file from the Export cache directory', () => {
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Export/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('leaves the file for the receiving app to read', () => {
    expect(mockFile.delete).not.toHaveBeenCalled();
  });
});

describe('pickTextFile', () => {
  it('resolves with the name and text of a file of exactly maxByteCount', async () => {
    expect(await fileSharing.pickTextFile({ maxByteCount: 100 })).toEqual({
      fileName: 'backup.json',
      text: '{}',
    });
  });

  it('resolves with null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileSharing.pickTextFile({ maxByteCount: 100 })).toBeNull();
  });

  it('refuses a file over maxByteCount without reading it', async () => {
    await expect(fileSharing.pickTextFile({ maxByteCount: 99 })).rejects.toMatchObject({
      code: 'fileTooLarge',
    });

    expect(mockFile.text).not.toHaveBeenCalled();
  });

  it.each([100, 99])('deletes the cached copy when maxByteCount is %i', async (maxByteCount) => {
    await Promise.allSettled([fileSharing.pickTextFile({ maxByteCount })]);

    expect(mockFile.delete).toHaveBeenCalledTimes(1);
  });
});
