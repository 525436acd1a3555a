import { UserFacingError } from './UserFacingError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertFileSize(byteCount, maxByteCount, errorCode = 'fileTooLarge') {
  if (byteCount > maxByteCount)
    throw new UserFacingError(errorCode, { limit: maxByteCount / BYTES_PER_MEGABYTE });
}
