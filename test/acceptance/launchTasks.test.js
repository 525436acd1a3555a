import { screen, waitFor } from '@testing-library/react-native';

import { SPECIMEN_IMAGE_BYTES } from '../../dev/fixtures/specimenPassport';
import { createPassportFixture } from '../createPassportFixture';
import { openPassport, setAppState } from '../passportActions';
import { renderApp } from '../renderApp';

const PENDING_RESULT = { imageBytes: SPECIMEN_IMAGE_BYTES };

it('excludes the data directories from backup', async () => {
  const { services } = await renderApp();

  await waitFor(() => expect(services.fileStore.state.isExcludedFromBackup).toBe(true));
});

it('tells the user when the backup exclusion fails', async () => {
  const { connection, services } = await createPassportFixture();
  jest
    .spyOn(services.fileStore, 'excludeDataFromBackup')
    .mockRejectedValue(new Error('mkdir failed'));

  await renderApp({ connection, services });

  expect(await screen.findByText(/Could not exclude your data/)).toBeOnTheScreen();
});

it('deletes the cache directories that can hold user data', async () => {
  const { services } = await renderApp();

  await waitFor(() =>
    expect(services.fileStore.state.deletedCacheDirectories).toEqual([
      'ImagePicker',
      'ImageManipulator',
      'Print',
      'DocumentPicker',
      'Export',
    ]),
  );
});

it('deletes only the image files that the database does not name', async () => {
  const { connection, services } = await createPassportFixture();
  const savedPaths = await services.fileStore.listFilePaths('passport');
  await services.fileStore.writeFile('passport/orphan.bin', SPECIMEN_IMAGE_BYTES);

  await renderApp({ connection, services });

  await waitFor(async () =>
    expect(await services.fileStore.listFilePaths('passport')).toEqual(savedPaths),
  );
});

describe('a photo during which Android destroyed the app', () => {
  async function launchWithPendingImage() {
    const { connection, services } = await createPassportFixture();
    const spies = {
      recoverPendingImage: jest
        .spyOn(services.imagePicker, 'recoverPendingImage')
        .mockResolvedValueOnce(PENDING_RESULT),
      writeFile: jest.spyOn(services.fileStore, 'writeFile'),
      deleteCacheDirectories: jest.spyOn(services.fileStore, 'deleteCacheDirectories'),
      decryptBytes: jest.spyOn(services.cipher, 'decryptBytes'),
    };
    await renderApp({ connection, services });
    await screen.findByText('The image was saved to your passport copy');
    return spies;
  }

  it('is saved without decrypting anything', async () => {
    const { decryptBytes } = await launchWithPendingImage();

    expect(decryptBytes).not.toHaveBeenCalled();
  });

  it('is saved before the cache is deleted', async () => {
    const { writeFile, deleteCacheDirectories } = await launchWithPendingImage();

    expect(writeFile.mock.invocationCallOrder[0]).toBeLessThan(
      deleteCacheDirectories.mock.invocationCallOrder[0],
    );
  });

  it('is recovered on resume too', async () => {
    const { services } = await renderApp();
    await openPassport();
    jest.spyOn(services.imagePicker, 'recoverPendingImage').mockResolvedValueOnce(PENDING_RESULT);

    await setAppState(services, 'active');

    expect(await screen.findByLabelText('Image of the photo page')).toBeOnTheScreen();
  });
});
