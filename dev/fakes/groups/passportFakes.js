import { createFakeAuthenticator } from '../createFakeAuthenticator';
import { createFakeCipher } from '../createFakeCipher';
import { createFakeFileStore } from '../createFakeFileStore';
import { createFakeImagePicker } from '../createFakeImagePicker';

export function createPassportFakes(options) {
  return {
    authenticator: createFakeAuthenticator(options),
    cipher: createFakeCipher(options),
    fileStore: createFakeFileStore(options),
    imagePicker: createFakeImagePicker(options),
    openSystemSettings: async () => {},
  };
}
