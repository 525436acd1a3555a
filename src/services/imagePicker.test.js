import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const ORIGINAL_BYTES = Uint8Array.of(1, 1, 1);
const REENCODED_BYTES = Uint8Array.of(2, 2, 2);
const resize = jest.fn();
const saveAsync = jest.fn();

function writeCacheFile(path, bytes) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

function createPickerResult(size = { width: 1600, height: 1200 }) {
  const uri = writeCacheFile('ImagePicker/original.heic', ORIGINAL_BYTES);
  return { canceled: false, assets: [{ uri, ...size }] };
}

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockImplementation(async () => createPickerResult());
  ImagePicker.launchImageLibraryAsync.mockImplementation(async () => createPickerResult());
  saveAsync.mockImplementation(async () => ({
    uri: writeCacheFile('ImageManipulator/output.jpg', REENCODED_BYTES),
  }));
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
});

describe.each(['camera', 'library'])('picking from the %s', (source) => {
  it('returns the re-encoded image in place of the original', async () => {
    expect(await imagePicker.pickImage(source)).toEqual({ imageBytes: REENCODED_BYTES });
  });

  it('leaves nothing in the cache', async () => {
    await imagePicker.pickImage(source);

    expect(Paths.cache.list()).toEqual([]);
  });
});

it('leaves nothing in the cache when re-encoding fails', async () => {
  saveAsync.mockRejectedValue(new Error('disk is full'));

  await expect(imagePicker.pickImage('camera')).rejects.toThrow('disk is full');

  expect(Paths.cache.list()).toEqual([]);
});

it.each([
  [{ width: 4000, height: 3000 }, [[{ width: 2000 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2000 }]]],
  [{ width: 2000, height: 1500 }, []],
])('limits the long edge of %j to 2,000 pixels', async (size, expectedCalls) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(size));

  await imagePicker.pickImage('library');

  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('returns no image when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('library')).toEqual({});
});

it('reports a refused camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImage('camera')).toEqual({ isPermissionDenied: true });
});

it('reports the storage permission refused on Android 9', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await imagePicker.pickImage('camera')).toEqual({ isPermissionDenied: true });
});

describe('recoverPendingImage', () => {
  it('re-encodes a pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult());

    expect(await imagePicker.recoverPendingImage()).toEqual({ imageBytes: REENCODED_BYTES });
  });

  it('returns no image when nothing is pending', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await imagePicker.recoverPendingImage()).toEqual({});
  });

  it('rejects for a pending error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE' });

    await expect(imagePicker.recoverPendingImage()).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
  });
});
