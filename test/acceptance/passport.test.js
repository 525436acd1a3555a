import { screen } from '@testing-library/react-native';

import { parisTrip } from '../../dev/fixtures/sampleTrips';
import { createPassportFixture } from '../createPassportFixture';
import { openPassport, openSavedPassport, pressCipherButton } from '../passportActions';
import { renderApp } from '../renderApp';
import { enterText, pickDateTime, pressButton } from '../userActions';

const findImage = () => screen.findByLabelText('Image of the photo page');

async function openEmptyPassport(options) {
  const app = await renderApp(options);
  await openPassport();
  return app;
}

it('states that it is not a travel document', async () => {
  await openSavedPassport();

  expect(await screen.findByText('This is a copy, not a travel document.')).toBeOnTheScreen();
});

it.each([
  ['2027-03-31', /has expired/],
  ['2027-11-01', /within 6 months of your trip's end/],
])('warns about expiryDate %s', async (expiryDate, expectedMessage) => {
  await openSavedPassport({ trips: [parisTrip], fields: { expiryDate } });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows Japanese labels too at a police desk', async () => {
  await openSavedPassport();

  await pressButton('Show at a police desk');

  expect(screen.getByTestId('card')).toHaveTextContent(/Passport No\.\/ 旅券番号ZZ1234567/);
});

it('returns to the empty state after Delete', async () => {
  await openSavedPassport();

  await pressButton('Delete the copy');
  await pressCipherButton('Delete');

  expect(await screen.findByRole('heading', { name: 'In case you lose it' })).toBeOnTheScreen();
});

describe('editor', () => {
  async function openEditor() {
    const app = await openEmptyPassport();
    await pressButton('Enter details');
    return app;
  }

  it('shows the saved fields', async () => {
    await openEditor();

    await enterText('Passport No.', 'ｔｋ　１２３４５６７');
    await pickDateTime('Date of birth', '1958-12-31');
    await pressCipherButton('Save');

    expect(await screen.findByRole('button', { name: /TK1234567/ })).toHaveTextContent(
      /31 Dec 1958/,
    );
  });

  it('rejects a number of 21 characters', async () => {
    await openEditor();

    await enterText('Passport No.', 'A'.repeat(21));
    await pressCipherButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 20 characters/);
  });

  it('keeps the form when saving fails', async () => {
    const { connection } = await openEditor();
    await enterText('Passport No.', 'TK1234567');
    connection.failStatementAt(1);

    await pressCipherButton('Save');

    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Passport details' })).toBeOnTheScreen();
  });
});

describe('image', () => {
  it.each(['Take photo', 'Choose photo'])('shows after %s', async (buttonName) => {
    await openEmptyPassport();

    await pressCipherButton(buttonName);

    expect(await findImage()).toBeOnTheScreen();
  });

  it('is drawn without a cache', async () => {
    await openSavedPassport();

    expect(await findImage()).toHaveProp('cachePolicy', 'none');
  });

  it('offers the system settings when the camera is refused', async () => {
    const openSystemSettings = jest.fn();
    await openEmptyPassport({ camera: 'denied', services: { openSystemSettings } });

    await pressCipherButton('Take photo');
    await pressButton('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('reports a failure to save', async () => {
    const { services } = await openEmptyPassport();
    jest.spyOn(services.fileStore, 'writeFile').mockRejectedValue(new Error('disk is full'));

    await pressCipherButton('Take photo');

    expect(await screen.findByText(/Could not save the passport image/)).toBeOnTheScreen();
  });

  it('can be deleted alone', async () => {
    await openSavedPassport();

    await pressButton('Delete the image');
    await pressCipherButton('Delete');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(screen.getByText('ZZ1234567')).toBeOnTheScreen();
  });
});

describe('a passport that cannot be decrypted', () => {
  it('offers re-entry when the key is gone', async () => {
    const { connection } = await createPassportFixture();
    await renderApp({ connection });
    await openPassport();

    await pressButton('Delete and enter again');
    await pressCipherButton('Delete');

    expect(await screen.findByRole('button', { name: 'Enter details' })).toBeOnTheScreen();
  });

  it('offers re-entry when the key does not match the ciphertext', async () => {
    const { connection, services } = await createPassportFixture();
    await services.cipher.deleteKey();
    await services.cipher.encryptBytes(Uint8Array.of(1));
    await renderApp({ connection, services });
    await openPassport();

    await pressButton('Delete and enter again');
    await pressCipherButton('Delete');

    expect(await screen.findByRole('button', { name: 'Enter details' })).toBeOnTheScreen();
  });

  it('opens on a retry after a keychain error', async () => {
    const { connection, services } = await createPassportFixture();
    jest
      .spyOn(services.cipher, 'decryptBytes')
      .mockRejectedValueOnce(new Error('keychain is locked'));
    await renderApp({ connection, services });
    await openPassport();

    await pressCipherButton('Try again');

    expect(await screen.findByText('ZZ1234567')).toBeOnTheScreen();
  });
});
