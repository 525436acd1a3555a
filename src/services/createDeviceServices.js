import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { GEOCODER_URL } from '../config/geocoder';
import { appState } from './appState';
import { authenticator } from './authenticator';
import { cipher } from './cipher';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createPhotonGeocoder } from './createPhotonGeocoder';
import { DateTimePicker } from './DateTimePicker';
import { dialer } from './dialer';
import { fileSharing } from './fileSharing';
import { fileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { locale } from './locale';
import { openDatabase } from './openDatabase';
import { printer } from './printer';
import { createScreenController } from './screenController';
import { createSpeech } from './speech';

export function createDeviceServices() {
  return {
    appState,
    authenticator,
    cipher,
    clipboard,
    clock,
    createId: randomUUID,
    DateTimePicker,
    dialer,
    fileSharing,
    fileStore,
    geocoder: createPhotonGeocoder(GEOCODER_URL),
    imagePicker,
    locale,
    openDatabase,
    openSystemSettings: openSettings,
    printer,
    screenController: createScreenController(),
    speech: createSpeech(),
  };
}
