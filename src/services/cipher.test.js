import { aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { cipher } from './cipher';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: {
    generate: async () => ({ encoded: async () => 'generatedKey' }),
    import: async (encodedKey) => ({ encodedKey }),
  },
  AESSealedData: { fromCombined: (combinedBytes) => ({ combinedBytes }) },
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
}));

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const COMBINED_BYTES = Uint8Array.of(7, 8, 9);

beforeEach(() => {
  const keychain = new Map();
  jest.clearAllMocks();
  SecureStore.getItemAsync.mockImplementation(async (name) => keychain.get(name) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (name, value) => keychain.set(name, value));
  SecureStore.deleteItemAsync.mockImplementation(async (name) => keychain.delete(name));
  aesEncryptAsync.mockResolvedValue({ combined: async () => COMBINED_BYTES });
});

it('returns the combined nonce, ciphertext and tag', async () => {
  expect(await cipher.encryptBytes(PLAINTEXT)).toBe(COMBINED_BYTES);
});

it('stores a new key for this device only, without requireAuthentication', async () => {
  await cipher.encryptBytes(PLAINTEXT);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('passportKey', 'generatedKey', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

it('creates one key for two concurrent encryptions', async () => {
  await Promise.all([cipher.encryptBytes(PLAINTEXT), cipher.encryptBytes(PLAINTEXT)]);

  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1);
});

it('does not replace the key after a read error', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('keychain is locked'));

  await expect(cipher.encryptBytes(PLAINTEXT)).rejects.toThrow('keychain is locked');

  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
});

it('encrypts nothing under a key that could not be stored', async () => {
  SecureStore.setItemAsync.mockRejectedValue(new Error('keystore failure'));

  await expect(cipher.encryptBytes(PLAINTEXT)).rejects.toThrow('keystore failure');
});

it('decrypts with the stored key', async () => {
  await cipher.decryptBytes(await cipher.encryptBytes(PLAINTEXT), 'base64');

  expect(aesDecryptAsync).toHaveBeenCalledWith(
    { combinedBytes: COMBINED_BYTES },
    { encodedKey: 'generatedKey' },
    { output: 'base64' },
  );
});

it('decrypts to null after the key is deleted', async () => {
  await cipher.encryptBytes(PLAINTEXT);

  await cipher.deleteKey();

  expect(await cipher.decryptBytes(COMBINED_BYTES, 'bytes')).toBeNull();
});
