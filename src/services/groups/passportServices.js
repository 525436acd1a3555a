import { openSettings } from 'expo-linking';

import { authenticator } from '../authenticator';
import { cipher } from '../cipher';
import { fileStore } from '../fileStore';
import { imagePicker } from '../imagePicker';

export function createPassportServices() {
  return { authenticator, cipher, fileStore, imagePicker, openSystemSettings: openSettings };
}
