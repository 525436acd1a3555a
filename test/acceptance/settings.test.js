import { screen } from '@testing-library/react-native';

import appConfig from '../../app.json';
import { parisTrip } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../renderApp';
import { pressButton, pressByRole, selectRadio } from '../userActions';

const LOCK_ON = { passportLock: true };
const queryLockSwitch = () => screen.queryByRole('switch', { name: 'Passport lock' });
const toggleLock = () => pressByRole('switch', 'Passport lock');

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('passport lock', () => {
  it.each([true, false])('changes from %s after authentication', async (passportLock) => {
    await openSettings({ settings: { passportLock } });

    await toggleLock();

    expect(await screen.findByRole('switch', { checked: !passportLock })).toBeOnTheScreen();
  });

  it.each(['cancel', 'failure', 'noPasscode'])(
    'stays on after authentication %s',
    async (authentication) => {
      await openSettings({ settings: LOCK_ON, authentication });

      await toggleLock();

      expect(queryLockSwitch()).toBeChecked();
    },
  );

  it('asks for a phone passcode instead of turning on without one', async () => {
    await openSettings({ authentication: 'noPasscode' });

    await toggleLock();

    expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
    expect(queryLockSwitch()).not.toBeChecked();
  });

  it('is hidden on a phone without biometrics', async () => {
    await openSettings({ authentication: 'noBiometrics' });

    expect(queryLockSwitch()).toBeNull();
  });

  it('is shown without biometrics while it is on', async () => {
    await openSettings({ authentication: 'noBiometrics', settings: LOCK_ON });

    expect(queryLockSwitch()).toBeChecked();
  });
});

describe('speech rate', () => {
  it("plays the sample at the chosen rate in the destination's language", async () => {
    const { services } = await openSettings({ trips: [parisTrip] });

    await selectRadio('0.75');
    await pressButton('Play a sample');

    expect(services.speech.utterances).toMatchObject([{ rate: 0.75, language: 'fr-FR' }]);
  });

  it('disables the sample when the voice is missing', async () => {
    await openSettings({ missingVoice: 'en' });

    expect(
      await screen.findByRole('button', { name: 'Play a sample', disabled: true }),
    ).toBeOnTheScreen();
  });
});

describe('interface language', () => {
  it('changes at once', async () => {
    await openSettings();

    await pressButton(/App language/);
    await selectRadio('日本語');

    expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  it("returns to the phone's language", async () => {
    await renderApp({ settings: { interfaceLanguage: 'ja' } });
    await pressButton('設定');

    await pressButton(/アプリの言語/);
    await selectRadio('端末に合わせる');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

it('says that address search sends the query text only', async () => {
  await openSettings();

  await pressButton(/About data/);

  expect(screen.getByText(/Address search sends the query text only/)).toBeOnTheScreen();
});

it('credits OpenStreetMap', async () => {
  await openSettings();

  await pressButton(/Sources and licences/);

  expect(screen.getByText(/© OpenStreetMap contributors.*ODbL/)).toBeOnTheScreen();
});

it("shows a library's licence notice", async () => {
  await openSettings();

  await pressButton(/Sources and licences/);
  await pressButton(/Open-source software/);
  await pressButton(/@babel\/runtime/);

  expect(screen.getByText(/Copyright .* Permission is hereby granted/)).toBeOnTheScreen();
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
});
