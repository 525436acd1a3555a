import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { createTaskQueue } from '../utils/createTaskQueue';

const KEY_NAME = 'passportKey';
// requireAuthentication stays off: with it, a change of biometrics destroys the key.
const KEY_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// Two concurrent first encryptions would each create a key, and one key would be overwritten.
const enqueueTask = createTaskQueue();

async function readKey() {
  const encodedKey = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS);
  return encodedKey === null ? null : AESEncryptionKey.import(encodedKey, 'base64');
}

async function createKey() {
  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await key.encoded('base64'), KEY_OPTIONS);
  return key;
}

/** AES-256-GCM under one key that never leaves the phone. */
export const cipher = {
  /** Resolves with the nonce, ciphertext and tag in one Uint8Array. The first call creates the key. */
  async encryptBytes(bytes) {
    const key = await enqueueTask(async () => (await readKey()) ?? createKey());
    const sealedData = await aesEncryptAsync(bytes, key);
    return sealedData.combined();
  },

  /** Resolves with the plaintext as `output` (`bytes` or `base64`), or null when no key exists. */
  async decryptBytes(encryptedBytes, output) {
    const key = await readKey();
    return key && aesDecryptAsync(AESSealedData.fromCombined(encryptedBytes), key, { output });
  },

  deleteKey: () => SecureStore.deleteItemAsync(KEY_NAME, KEY_OPTIONS),
};
