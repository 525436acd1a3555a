import { screen } from '@testing-library/react-native';

import { parisTrip } from '../../dev/fixtures/sampleTrips';
import { SPECIMEN_FIELDS } from '../../dev/fixtures/specimenPassport';
import {
  openPassport,
  openSavedPassport,
  pressCipherButton,
  setAppState,
} from '../passportActions';
import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

const openLockedPassport = (options) =>
  openSavedPassport({ settings: { passportLock: true }, ...options });
const findNumber = () => screen.findByText(SPECIMEN_FIELDS.number);

function queryPassportElements() {
  const options = { includeHiddenElements: true };
  return [
    ...screen.queryAllByText(/MIHON|HANAKO|ZZ1234567/, options),
    ...screen.queryAllByLabelText('Image of the photo page', options),
  ];
}

async function unlockPassport() {
  const { services } = await openLockedPassport();
  await findNumber();
  return services;
}

async function leaveAndResumeApp(services) {
  await setAppState(services, 'background');
  await setAppState(services, 'active');
}

describe.each(['cancel', 'failure'])(
  'acceptance check 8: authentication ends in %s',
  (authentication) => {
    it('returns to Tools with no data visible', async () => {
      await openLockedPassport({ authentication });

      expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
      expect(queryPassportElements()).toEqual([]);
    });
  },
);

it('returns to the lost-passport guide when authentication is cancelled there', async () => {
  await renderApp({
    settings: { passportLock: true },
    authentication: 'cancel',
    trips: [parisTrip],
  });
  await pressButton('SOS');
  await pressButton(/lost.*passport/i);

  await pressCipherButton('Open passport copy');

  expect(await screen.findByRole('heading', { name: 'Lost passport' })).toBeOnTheScreen();
});

it('draws no data while the prompt is open', async () => {
  await openLockedPassport({ authentication: 'unanswered' });

  expect(screen.getByRole('heading', { name: 'Locked' })).toBeOnTheScreen();
  expect(queryPassportElements()).toEqual([]);
});

it('opens without a prompt while the lock is off', async () => {
  const { services } = await openSavedPassport();
  await findNumber();

  expect(services.authenticator.prompts).toEqual([]);
});

it('reports a failure to block screen capture', async () => {
  const { services } = await renderApp();
  jest
    .spyOn(services.screenController, 'setCaptureProtected')
    .mockRejectedValueOnce(new Error('no key window'));

  await openPassport();

  expect(await screen.findByText('Screenshots could not be blocked.')).toBeOnTheScreen();
});

describe('an unlocked passport', () => {
  it('is removed from the screen in the background', async () => {
    const services = await unlockPassport();

    await setAppState(services, 'background');

    expect(queryPassportElements()).toEqual([]);
  });

  it('returns to Tools undecrypted when the user leaves the app, returns and cancels', async () => {
    const services = await unlockPassport();
    const decryptBytes = jest.spyOn(services.cipher, 'decryptBytes');
    services.authenticator.setAuthentication('cancel');

    await leaveAndResumeApp(services);

    expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
    expect(decryptBytes).not.toHaveBeenCalled();
  });

  it('asks again after the user leaves the screen', async () => {
    const services = await unlockPassport();

    await pressButton('Back');
    await pressCipherButton(/Passport copy/);
    await findNumber();

    expect(services.authenticator.prompts).toHaveLength(2);
  });

  it('is covered, with its dialog, while the app is inactive', async () => {
    const services = await unlockPassport();
    await pressButton('Delete the copy');

    await setAppState(services, 'inactive');

    expect(screen.getByRole('heading', { name: 'Locked' })).toBeOnTheScreen();
    expect(screen.queryByText(/ZZ1234567|Delete the passport copy/)).toBeNull();
  });

  it('does not ask again after its own camera', async () => {
    const services = await unlockPassport();
    jest.spyOn(services.imagePicker, 'pickImage').mockImplementation(async () => {
      services.appState.setState('background');
      return {};
    });

    await pressButton('Retake');
    await setAppState(services, 'active');

    expect(await findNumber()).toBeOnTheScreen();
    expect(services.authenticator.prompts).toHaveLength(1);
  });

  it.each(['Edit', 'Show at a police desk', 'View the image full screen'])(
    'blocks screen capture after %s',
    async (buttonName) => {
      const services = await unlockPassport();

      await pressButton(buttonName);

      expect(services.screenController.state.isCaptureProtected).toBe(true);
    },
  );

  it('allows screen capture after the user leaves', async () => {
    const services = await unlockPassport();

    await pressButton('Back');

    expect(services.screenController.state.isCaptureProtected).toBe(false);
  });
});

describe('an edit that the lock interrupts', () => {
  async function interruptEdit() {
    const services = await unlockPassport();
    await pressButton('Edit');
    await enterText('Surname', 'YAMADA');
    await leaveAndResumeApp(services);
    await screen.findByDisplayValue('YAMADA');
    return services;
  }

  it('can be saved after authentication', async () => {
    await interruptEdit();

    await pressCipherButton('Save');

    expect(await screen.findByText('YAMADA')).toBeOnTheScreen();
  });

  it('survives a cancelled authentication', async () => {
    const services = await interruptEdit();
    services.authenticator.setAuthentication('cancel');
    await leaveAndResumeApp(services);
    services.authenticator.setAuthentication('success');

    await pressCipherButton(/Passport copy/);

    expect(await screen.findByDisplayValue('YAMADA')).toBeOnTheScreen();
  });

  it('survives a second interruption', async () => {
    const services = await interruptEdit();

    await leaveAndResumeApp(services);

    expect(await screen.findByDisplayValue('YAMADA')).toBeOnTheScreen();
  });

  it('still asks before it is discarded', async () => {
    await interruptEdit();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('does not return after it is discarded', async () => {
    const services = await interruptEdit();
    await pressButton('Back');
    await pressButton('Discard');

    await leaveAndResumeApp(services);

    expect(await findNumber()).toBeOnTheScreen();
  });
});

describe('a phone whose passcode was removed', () => {
  it('explains that a passcode is needed', async () => {
    await openLockedPassport({ authentication: 'noPasscode' });

    expect(screen.getByRole('heading', { name: 'Your phone needs a passcode' })).toBeOnTheScreen();
  });

  it('opens the passport after the user sets a passcode', async () => {
    const { services } = await openLockedPassport({ authentication: 'noPasscode' });
    services.authenticator.setAuthentication('success');

    await leaveAndResumeApp(services);

    expect(await findNumber()).toBeOnTheScreen();
  });

  it('shows the empty state after the user deletes the copy', async () => {
    await openLockedPassport({ authentication: 'noPasscode' });

    await pressButton('Remove copy and lock');
    await pressCipherButton('Delete');

    expect(await screen.findByRole('button', { name: 'Enter details' })).toBeOnTheScreen();
  });
});
