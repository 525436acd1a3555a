import { PASSPORT_DIRECTORY } from '../config/directories';
import * as passportRepository from '../db/passportRepository';
import { decryptJson, encryptJson } from './encryptedJson';

const EMPTY_PASSPORT = {
  fields: null,
  imageUri: null,
  isImageUnreadable: false,
  isKeyLost: false,
};

/**
 * Keeps the passport encrypted: its fields in the database and its image in a file.
 * Calls must not overlap, because an image file is an orphan until its path is committed.
 */
export function createPassportStorage(database, { cipher, clock, createId, fileStore }) {
  const getTimestamp = () => clock.getNow().toISOString();

  async function readImage(imagePath) {
    try {
      const base64 = await cipher.decryptBytes(await fileStore.readFile(imagePath), 'base64');
      return { imageUri: `data:image/jpeg;base64,${base64}` };
    } catch {
      // A missing or damaged file must not make the fields unavailable too.
      return { isImageUnreadable: true };
    }
  }

  async function deleteOrphanedImages() {
    const imagePath = await database.read(passportRepository.findPassportImagePath);
    for (const path of await fileStore.listFilePaths(PASSPORT_DIRECTORY)) {
      if (path !== imagePath) await fileStore.deleteFile(path);
    }
  }

  async function commitImagePath(imagePath) {
    const initialEncryptedFields = await encryptJson(cipher, null);
    const row = { imagePath, initialEncryptedFields, updatedAt: getTimestamp() };
    await database.write((connection) => passportRepository.savePassportImagePath(connection, row));
  }

  return {
    deleteOrphanedImages,

    async readPassport() {
      const row = await database.read(passportRepository.findPassportRow);
      if (!row) return EMPTY_PASSPORT;
      const fields = await decryptJson(cipher, row.encryptedFields);
      if (fields === undefined) return { ...EMPTY_PASSPORT, isKeyLost: true };
      return { ...EMPTY_PASSPORT, fields, ...(row.imagePath && (await readImage(row.imagePath))) };
    },

    async saveFields(fields) {
      const row = { encryptedFields: await encryptJson(cipher, fields), updatedAt: getTimestamp() };
      await database.write((connection) => passportRepository.savePassportFields(connection, row));
    },

    /** Writes under a new name, so that a failure at any step leaves the previous image intact. */
    async saveImage(imageBytes) {
      const imagePath = `${PASSPORT_DIRECTORY}/${createId()}.bin`;
      try {
        await fileStore.writeFile(imagePath, await cipher.encryptBytes(imageBytes));
        await commitImagePath(imagePath);
      } finally {
        await deleteOrphanedImages();
      }
    },

    async deleteImage() {
      await commitImagePath(null);
      await deleteOrphanedImages();
    },

    /** Also deletes the key, which makes any ciphertext that remains on the disk unreadable. */
    async deletePassport() {
      await database.write(passportRepository.deletePassportRow);
      await cipher.deleteKey();
      await deleteOrphanedImages();
    },
  };
}
