import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  SecurityLevel,
} from 'expo-local-authentication';

export const authenticator = {
  hasBiometricHardware: hasHardwareAsync,

  /**
   * Asks for biometrics, or else the passcode. Resolves with `success`, `refused` or `noPasscode`.
   * `labels` is `{ promptMessage, cancelLabel, fallbackLabel }`.
   */
  async authenticateUser(labels) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    // biometricsSecurityLevel keeps its default, because `strong` crashes Android 9 and 10.
    const { success } = await authenticateAsync(labels);
    return success === true ? 'success' : 'refused';
  },
};
