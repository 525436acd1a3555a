const RESULTS_BY_AUTHENTICATION = {
  success: 'success',
  cancel: 'refused',
  failure: 'refused',
  noBiometrics: 'success',
  noPasscode: 'noPasscode',
  unanswered: new Promise(() => {}),
};

/** Answers each prompt as `authentication` says, and records its labels in `prompts`. */
export function createFakeAuthenticator({ authentication = 'success' } = {}) {
  const prompts = [];
  let currentAuthentication = authentication;

  return {
    prompts,
    hasBiometricHardware: async () => currentAuthentication !== 'noBiometrics',
    async authenticateUser(labels) {
      prompts.push(labels);
      return RESULTS_BY_AUTHENTICATION[currentAuthentication];
    },
    setAuthentication(nextAuthentication) {
      currentAuthentication = nextAuthentication;
    },
  };
}
