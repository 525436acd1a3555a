import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { createTaskQueue } from '../utils/createTaskQueue';

const KEEP_AWAKE_TAG = 'showMode';
const MAX_BRIGHTNESS = 1;
const MAX_BLUR_INTENSITY = 1;

// OrientationLock.ALL and PORTRAIT include upside-down, which notched iPhones reject.
const ORIENTATION_LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  any: OrientationLock.DEFAULT,
};

async function setCaptureProtected(isProtected) {
  if (isProtected) await ScreenCapture.preventScreenCaptureAsync();
  else await ScreenCapture.allowScreenCaptureAsync();

  // Android blanks the app switcher with the call above, and rejects these two.
  if (Platform.OS !== 'ios') return;
  if (isProtected) await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  else await ScreenCapture.disableAppSwitcherProtectionAsync();
}

export function createScreenController() {
  // A restore that overtook the change before it would leave that change in force.
  const enqueueTask = createTaskQueue();
  let previousBrightness = null;

  async function raiseBrightness() {
    previousBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
  }

  // iOS brightness is system-wide, and restoreSystemBrightnessAsync does nothing there.
  async function restoreBrightness() {
    if (previousBrightness === null) return;
    if (Platform.OS === 'ios') await Brightness.setBrightnessAsync(previousBrightness);
    else await Brightness.restoreSystemBrightnessAsync();
    previousBrightness = null;
  }

  return {
    /** `orientation` is `portrait`, `landscape` or `any`. */
    setOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
    setKeptAwake: (isKeptAwake) =>
      isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    setBrightnessRaised: (isRaised) => enqueueTask(isRaised ? raiseBrightness : restoreBrightness),
    setCaptureProtected: (isProtected) => enqueueTask(() => setCaptureProtected(isProtected)),
  };
}
