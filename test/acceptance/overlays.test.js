import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions, Platform, StyleSheet } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { buildTrip } from '../../dev/fixtures/factories';
import { renderApp } from '../renderApp';
import { pressButton, waitForTransition } from '../userActions';

const KEYBOARD_HEIGHT = 300;

async function openDuplicateDialog() {
  await renderApp({ trips: [buildTrip({ title: 'Paris', status: 'shelved' })] });
  await pressButton('Shelf');
  await pressButton('Duplicate as new: Paris');
}

function emitKeyboardEvent(eventName, height) {
  return act(async () => {
    for (const [name, listener] of KeyboardEvents.addListener.mock.calls) {
      if (name === eventName) listener({ height });
    }
  });
}

const queryButton = (name) => screen.queryByRole('button', { name });
const getSurfaceMaxHeight = () =>
  StyleSheet.flatten(screen.getByTestId('modal-surface').props.style).maxHeight;

beforeEach(() => {
  KeyboardEvents.addListener.mockClear();
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
});

describe('screen readers', () => {
  it('cannot reach the screen under a dialog', async () => {
    await openDuplicateDialog();

    expect(queryButton('Restore: Paris')).toBeNull();
  });

  it('cannot reach a dialog under a sheet', async () => {
    await openDuplicateDialog();

    await pressButton(/^First day abroad/);

    expect(queryButton('Duplicate')).toBeNull();
  });

  it('reach the screen again after the dialog closes', async () => {
    await openDuplicateDialog();

    await pressButton('Cancel');

    expect(queryButton('Restore: Paris')).toBeOnTheScreen();
  });

  it('get an announcement of a field error on iOS only', async () => {
    await openDuplicateDialog();

    await pressButton('Duplicate');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
      Platform.select({ ios: [['First day abroad is required', { queue: true }]], android: [] }),
    );
  });
});

describe('keyboard', () => {
  it('limits the surface, in points, to the space above it', async () => {
    await openDuplicateDialog();

    await emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT);

    expect(getSurfaceMaxHeight()).toBeLessThan(Dimensions.get('window').height - KEYBOARD_HEIGHT);
  });

  it('gives its space back when it starts to close', async () => {
    await openDuplicateDialog();
    const initialMaxHeight = getSurfaceMaxHeight();
    await emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT);

    await emitKeyboardEvent('keyboardWillHide', 0);

    expect(getSurfaceMaxHeight()).toBe(initialMaxHeight);
  });
});

it('closes only the dialog on the back button', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await openDuplicateDialog();
  // BackHandler calls the latest listener first.
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await act(async () => handleBackPress());

  expect(queryButton('Restore: Paris')).toBeOnTheScreen();
});

it('hides a sheet when another screen opens over its own', async () => {
  await renderApp({ trips: [buildTrip()] });
  await pressButton('Cards');
  const cardButton = screen.getByRole('button', { name: /Immigration/ });
  await pressButton(/^Language: /);
  const sheetOption = screen.getByRole('radio', { name: 'Korean' });

  await fireEventAsync.press(cardButton);
  await waitForTransition();

  expect(sheetOption).not.toBeOnTheScreen();
});
