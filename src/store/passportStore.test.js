import { Buffer } from 'node:buffer';

import { SPECIMEN_FIELDS, SPECIMEN_IMAGE_BYTES } from '../../dev/fixtures/specimenPassport';
import { createPassportFixture } from '../../test/createPassportFixture';

const IMAGE = Buffer.from(SPECIMEN_IMAGE_BYTES);
const IMAGE_URI = `data:image/jpeg;base64,${IMAGE.toString('base64')}`;
const OTHER_IMAGE_BYTES = Uint8Array.of(1, 2, 3);

let connection;
let services;
let getState;

beforeEach(async () => {
  const fixture = await createPassportFixture();
  ({ connection, services } = fixture);
  getState = fixture.passportStore.getState;
});

const listFilePaths = () => services.fileStore.listFilePaths('passport');

async function loadPassport() {
  await getState().loadPassport();
  return getState().passport;
}

it('loads the fields and the image that were saved', async () => {
  expect(await loadPassport()).toMatchObject({ fields: SPECIMEN_FIELDS, imageUri: IMAGE_URI });
});

it('holds no plaintext after a save while unloaded', () => {
  expect(getState().passport).toBeNull();
});

it('discards a load that was running when the passport was unloaded', async () => {
  await Promise.all([getState().loadPassport(), getState().unloadPassport()]);

  expect(getState().passport).toBeNull();
});

it('drops the plaintext of the passport and the draft on unload', async () => {
  await loadPassport();
  getState().setDraft({ number: 'ZZ99' });

  await getState().unloadPassport();

  expect(getState()).toMatchObject({ passport: null, draft: null });
});

it.each([
  ['number', SPECIMEN_FIELDS.number],
  ['surname', SPECIMEN_FIELDS.surname],
  ['birthDate', SPECIMEN_FIELDS.birthDate],
  ['image', IMAGE],
  ['image in base64', IMAGE.toString('base64')],
])('leaves the %s in neither the database file nor the file store', async (name, plaintext) => {
  const [imagePath] = await listFilePaths();

  const storedBytes = Buffer.concat([
    connection.exportFile(),
    await services.fileStore.readFile(imagePath),
  ]);

  expect(storedBytes.includes(plaintext)).toBe(false);
});

it('stores the image path relative to the document directory', async () => {
  const { imagePath } = await connection.getFirstAsync('SELECT imagePath FROM passportCopy');

  expect(imagePath).toMatch(/^passport\/[\w-]+\.bin$/);
});

it('reports a lost key', async () => {
  await services.cipher.deleteKey();

  expect((await loadPassport()).isKeyLost).toBe(true);
});

it('loads the fields when the image file is damaged', async () => {
  const [imagePath] = await listFilePaths();
  await services.fileStore.writeFile(imagePath, new Uint8Array(64));

  expect(await loadPassport()).toMatchObject({ fields: SPECIMEN_FIELDS, isImageUnreadable: true });
});

it('keeps the image when the fields change', async () => {
  await getState().saveFields({ ...SPECIMEN_FIELDS, surname: 'YAMADA' });

  expect((await loadPassport()).imageUri).toBe(IMAGE_URI);
});

describe('replacing the image', () => {
  it('deletes the previous file', async () => {
    await getState().saveImage(OTHER_IMAGE_BYTES);

    expect(await listFilePaths()).toHaveLength(1);
  });

  it('keeps only the previous file when the database write fails', async () => {
    const previousPaths = await listFilePaths();
    connection.failStatementAt(1);

    await expect(getState().saveImage(OTHER_IMAGE_BYTES)).rejects.toThrow('injected failure');

    expect(await listFilePaths()).toEqual(previousPaths);
  });

  it('survives a concurrent deletion of orphaned images', async () => {
    await Promise.all([getState().saveImage(OTHER_IMAGE_BYTES), getState().deleteOrphanedImages()]);

    expect((await loadPassport()).imageUri).toBe('data:image/jpeg;base64,AQID');
  });
});

describe('deleting', () => {
  it.each(['deleteImage', 'deletePassport'])('%s leaves no file', async (actionName) => {
    await getState()[actionName]();

    expect(await listFilePaths()).toEqual([]);
  });

  it('deleteImage keeps the fields', async () => {
    await getState().deleteImage();

    expect(await loadPassport()).toMatchObject({ fields: SPECIMEN_FIELDS, imageUri: null });
  });

  it('deletePassport erases the ciphertext from the database file', async () => {
    const { encryptedFields } = await connection.getFirstAsync('SELECT * FROM passportCopy');

    await getState().deletePassport();

    expect(Buffer.from(connection.exportFile()).includes(encryptedFields)).toBe(false);
  });

  it('deletePassport destroys the key', async () => {
    const { encryptedFields } = await connection.getFirstAsync('SELECT * FROM passportCopy');

    await getState().deletePassport();

    expect(await services.cipher.decryptBytes(encryptedFields, 'bytes')).toBeNull();
  });
});
