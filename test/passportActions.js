import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';

import { createPassportFixture } from './createPassportFixture';
import { renderApp } from './renderApp';
import { openTab } from './userActions';

// Counting turns, unlike one long delay, also lets slow renders finish on a busy machine.
const EVENT_LOOP_TURN_COUNT = 20;
const TURN_DURATION_MS = 5;

// WebCrypto resolves from a thread pool, so its result can arrive between two async act scopes.
// waitFor permits updates at any moment.
async function waitForCipher() {
  await waitFor(async () => {
    for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn += 1) await delay(TURN_DURATION_MS);
  });
}

/** Presses a button whose action encrypts or decrypts. */
export async function pressCipherButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons.at(-1));
  await waitForCipher();
}

export async function setAppState(services, state) {
  act(() => services.appState.setState(state));
  await waitForCipher();
}

export async function openPassport() {
  await openTab('Tools');
  await pressCipherButton(/Passport copy/);
}

/** Renders the App over `createPassportFixture(options)` and opens Passport from Tools. */
export async function openSavedPassport(options) {
  const { connection, services } = await createPassportFixture(options);
  await renderApp({ connection, services });
  await openPassport();
  return { connection, services };
}
