import { SPECIMEN_FIELDS, SPECIMEN_IMAGE_BYTES } from '../dev/fixtures/specimenPassport';
import { createTestStores } from './createTestServices';

/** Creates the stores with the specimen passport saved but not loaded. `fields` changes it. */
export async function createPassportFixture({ fields, ...options } = {}) {
  const fixture = await createTestStores(options);
  const { saveFields, saveImage } = fixture.passportStore.getState();
  await saveFields({ ...SPECIMEN_FIELDS, ...fields });
  await saveImage(SPECIMEN_IMAGE_BYTES);
  return fixture;
}
