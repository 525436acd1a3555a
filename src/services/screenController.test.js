import * as Brightness from 'expo-brightness';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { lockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { createScreenController } from './screenController';

jest.mock('expo-brightness', () => {
  const SYSTEM_BRIGHTNESS = 0.3;
  let brightness = SYSTEM_BRIGHTNESS;
  return {
    getBrightnessAsync: jest.fn(async () => brightness),
    setBrightnessAsync: async (value) => {
      brightness = value;
    },
    restoreSystemBrightnessAsync: async () => {
      if (require('react-native').Platform.OS === 'android') brightness = SYSTEM_BRIGHTNESS;
    },
  };
});
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { DEFAULT: 'DEFAULT', PORTRAIT_UP: 'PORTRAIT_UP', LANDSCAPE: 'LANDSCAPE' },
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['portrait', 'PORTRAIT_UP'],
  ['landscape', 'LANDSCAPE'],
  ['any', 'DEFAULT'],
])('maps the orientation %s to the lock %s', async (orientation, expectedLock) => {
  await createScreenController().setOrientation(orientation);

  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
});

it('restores the original brightness after overlapping raise calls', async () => {
  const controller = createScreenController();

  await Promise.all([true, true, false].map(controller.setBrightnessRaised));

  expect(await Brightness.getBrightnessAsync()).toBe(0.3);
});

it('raises the brightness to the maximum', async () => {
  const controller = createScreenController();

  await controller.setBrightnessRaised(true);

  expect(await Brightness.getBrightnessAsync()).toBe(1);
  await controller.setBrightnessRaised(false);
});

it('blurs the app switcher at full strength on iOS only', async () => {
  await createScreenController().setCaptureProtected(true);

  expect(enableAppSwitcherProtectionAsync.mock.calls).toEqual(
    Platform.select({ ios: [[1]], android: [] }),
  );
});

it('reads the brightness on iOS only', async () => {
  const controller = createScreenController();

  await Promise.all([true, false].map(controller.setBrightnessRaised));

  expect(Brightness.getBrightnessAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

it('resolves when the orientation lock fails', async () => {
  lockAsync.mockRejectedValueOnce(new Error('The current activity is no longer available'));

  await expect(createScreenController().setOrientation('portrait')).resolves.toBeUndefined();
});

it('rejects when capture protection cannot be enabled', async () => {
  preventScreenCaptureAsync.mockRejectedValueOnce(new Error('no key window'));

  await expect(createScreenController().setCaptureProtected(true)).rejects.toThrow('no key window');
});
