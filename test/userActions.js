import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';

// React Navigation and VirtualizedList finish drawing a screen through a chain of timers, even with
// animation off. Waiting in as many steps outlasts that chain however late each timer fires.
const TRANSITION_DELAYS_MS = [1, 1, 1, 17, 51];

export function waitForTransition() {
  return act(async () => {
    for (const delayMs of TRANSITION_DELAYS_MS) await delay(delayMs);
  });
}

/** Presses the last match, which is the one in an open dialog or sheet if there is one. */
export async function pressByRole(role, name) {
  const elements = await screen.findAllByRole(role, { name });
  await fireEventAsync.press(elements.at(-1));
  await waitForTransition();
}

export const pressButton = (name) => pressByRole('button', name);
export const openTab = (name) => pressByRole('tab', name);
export const selectRadio = (name) => pressByRole('radio', name);

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date or time control named `label` and confirms the wall-clock string `value`. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await enterText('Picker value', value);
  await pressButton('Done');
}
