/** The directory of the encrypted passport image, relative to the document directory. */
export const PASSPORT_DIRECTORY = 'passport';

/** The cache directories in which picking an image leaves unencrypted copies. */
export const IMAGE_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

/** Every cache directory that can hold a copy of the user's data. */
export const USER_DATA_CACHE_DIRECTORIES = [
  ...IMAGE_CACHE_DIRECTORIES,
  'Print',
  'DocumentPicker',
  'Export',
];
