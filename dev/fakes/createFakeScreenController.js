/** Records the requested display settings in `state`. */
export function createFakeScreenController() {
  const state = {
    orientation: null,
    isKeptAwake: false,
    isBrightnessRaised: false,
    isCaptureProtected: false,
  };
  const createSetter = (name) => async (value) => {
    state[name] = value;
  };

  return {
    state,
    setOrientation: createSetter('orientation'),
    setKeptAwake: createSetter('isKeptAwake'),
    setBrightnessRaised: createSetter('isBrightnessRaised'),
    setCaptureProtected: createSetter('isCaptureProtected'),
  };
}
