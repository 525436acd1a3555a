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

// Android blanks the app switcher along with captures, and rejects the app switcher calls.
async function enableCaptureProtection() {
  if (Platform.OS === 'ios')
    await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  await ScreenCapture.preventScreenCaptureAsync();
}

async function disableCaptureProtection() {
  if (Platform.OS === 'ios') await ScreenCapture.disableAppSwitcherProtectionAsync();
  await ScreenCapture.allowScreenCaptureAsync();
}

/** Only `setCaptureProtected(true)` can reject. */
export function createScreenController() {
  // A restore that overtook the change before it would leave that change in force.
  const enqueueTask = createTaskQueue();
  // Android rejects these calls once the activity is destroyed, which discards its settings too.
  const enqueueOptionalTask = (task) => enqueueTask(task).catch(() => {});
  let previousBrightness = null;

  // iOS brightness is system-wide, so the app saves it. On Android the read is not needed, and under
  // adaptive brightness it depends on a hidden system setting that a phone may lack.
  async function raiseBrightness() {
    if (Platform.OS === 'ios') previousBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
  }

  async function restoreBrightness() {
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else if (previousBrightness !== null) await Brightness.setBrightnessAsync(previousBrightness);
    previousBrightness = null;
  }

  return {
    /** `orientation` is `portrait`, `landscape` or `any`. */
    setOrientation: (orientation) =>
      enqueueOptionalTask(() => lockAsync(ORIENTATION_LOCKS[orientation])),
    setKeptAwake: (isKeptAwake) =>
      enqueueOptionalTask(() =>
        isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
    setBrightnessRaised: (isRaised) =>
      enqueueOptionalTask(isRaised ? raiseBrightness : restoreBrightness),
    setCaptureProtected: (isProtected) =>
      isProtected
        ? enqueueTask(enableCaptureProtection)
        : enqueueOptionalTask(disableCaptureProtection),
  };
}
