export function encryptJson(cipher, value) {
  return cipher.encryptBytes(new TextEncoder().encode(JSON.stringify(value)));
}

/** Resolves with undefined when `cipher` has no key. */
export async function decryptJson(cipher, encryptedBytes) {
  const bytes = await cipher.decryptBytes(encryptedBytes, 'bytes');
  return bytes ? JSON.parse(new TextDecoder().decode(bytes)) : undefined;
}
