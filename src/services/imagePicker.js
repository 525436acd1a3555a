import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { IMAGE_CACHE_DIRECTORIES } from '../config/directories';
import { fileStore } from './fileStore';

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;
// allowsEditing stays off: iOS would crop the page to a square.
const PICKER_OPTIONS = { mediaTypes: ['images'] };

// The picker's file keeps its location tags even with `exif: false`. A new JPEG has only pixels.
async function encodeJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS)
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await new File(jpeg.uri).bytes();
  } finally {
    image?.release();
    context.release();
  }
}

async function readPickerResult(result) {
  if (!result || result.canceled) return {};
  try {
    if (result.code) throw new Error(`image picker failed with ${result.code}`);
    return { imageBytes: await encodeJpeg(result.assets[0]) };
  } finally {
    await fileStore.deleteCacheDirectories(IMAGE_CACHE_DIRECTORIES);
  }
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { isPermissionDenied: true };
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS).then(readPickerResult, (error) => {
    // Android 9 and older also ask for the storage permission here.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { isPermissionDenied: true };
    throw error;
  });
}

/** Each method resolves with `{ imageBytes }` of a JPEG, `{ isPermissionDenied }`, or `{}`. */
export const imagePicker = {
  /** `source` is `camera` or `library`. */
  async pickImage(source) {
    if (source === 'camera') return takePhoto();
    return readPickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },

  /** Returns, once, the image of a pick during which Android destroyed the app's activity. */
  recoverPendingImage: async () => readPickerResult(await ImagePicker.getPendingResultAsync()),
};
