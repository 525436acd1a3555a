import { createFakeAppState } from './createFakeAppState';
import { createFakeAuthenticator } from './createFakeAuthenticator';
import { createFakeCipher } from './createFakeCipher';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeClock } from './createFakeClock';
import { createFakeDialer } from './createFakeDialer';
import { createFakeFileSharing } from './createFakeFileSharing';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeGeocoder } from './createFakeGeocoder';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakePrinter } from './createFakePrinter';
import { createFakeScreenController } from './createFakeScreenController';
import { createFakeSpeech } from './createFakeSpeech';

/** Creates the fakes that run without React. `options` has the preview's URL parameters. */
export function createFakeServices(options = {}) {
  return {
    appState: createFakeAppState(),
    authenticator: createFakeAuthenticator(options),
    cipher: createFakeCipher(options),
    clipboard: createFakeClipboard(options),
    clock: createFakeClock(options),
    createId: () => crypto.randomUUID(),
    dialer: createFakeDialer(options),
    fileSharing: createFakeFileSharing(),
    fileStore: createFakeFileStore(options),
    geocoder: createFakeGeocoder(options),
    imagePicker: createFakeImagePicker(options),
    locale: { getLanguageCode: () => options.locale ?? 'ja' },
    openSystemSettings: async () => {},
    printer: createFakePrinter(),
    screenController: createFakeScreenController(),
    speech: createFakeSpeech(options),
  };
}
