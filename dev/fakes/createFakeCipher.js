import { createByteStorage, encodeBase64 } from './byteStorage';

const KEY_NAME = 'key';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;

const createRandomBytes = (length) => crypto.getRandomValues(new Uint8Array(length));

async function runAesGcm(operation, keyBytes, nonce, bytes) {
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [operation]);
  return new Uint8Array(await crypto.subtle[operation]({ name: 'AES-GCM', iv: nonce }, key, bytes));
}

/** Real AES-GCM through WebCrypto, with the key in `storage` in place of a keychain. */
export function createFakeCipher({ storage } = {}) {
  const keychain = createByteStorage('fakeKeychain', storage);

  return {
    async encryptBytes(bytes) {
      const keyBytes = keychain.readBytes(KEY_NAME) ?? createRandomBytes(KEY_LENGTH);
      keychain.writeBytes(KEY_NAME, keyBytes);
      const nonce = createRandomBytes(NONCE_LENGTH);
      return Uint8Array.from([...nonce, ...(await runAesGcm('encrypt', keyBytes, nonce, bytes))]);
    },

    async decryptBytes(encryptedBytes, output) {
      const keyBytes = keychain.readBytes(KEY_NAME);
      if (!keyBytes) return null;
      const nonce = encryptedBytes.slice(0, NONCE_LENGTH);
      const bytes = await runAesGcm('decrypt', keyBytes, nonce, encryptedBytes.slice(NONCE_LENGTH));
      return output === 'base64' ? encodeBase64(bytes) : bytes;
    },

    deleteKey: async () => keychain.deleteBytes(KEY_NAME),
  };
}
