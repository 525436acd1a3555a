export function encodeBase64(bytes) {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(text) {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Maps names to bytes in memory, mirrored to the item `itemName` of the optional Web `storage`. */
export function createByteStorage(itemName, storage) {
  const entries = new Map(JSON.parse(storage?.getItem(itemName) ?? '[]'));
  const persistEntries = () => storage?.setItem(itemName, JSON.stringify([...entries]));

  return {
    listNames: () => [...entries.keys()],
    readBytes: (name) => (entries.has(name) ? decodeBase64(entries.get(name)) : null),
    writeBytes(name, bytes) {
      entries.set(name, encodeBase64(bytes));
      persistEntries();
    },
    deleteBytes(name) {
      entries.delete(name);
      persistEntries();
    },
  };
}
