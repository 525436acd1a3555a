import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { authenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PASSCODE_ONLY_LEVEL = 1;
const LABELS = {
  promptMessage: '本人確認',
  cancelLabel: 'キャンセル',
  fallbackLabel: 'パスコード',
};

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(PASSCODE_ONLY_LEVEL);
  authenticateAsync.mockResolvedValue({ success: true });
});

it('succeeds on a phone that has only a passcode', async () => {
  expect(await authenticator.authenticateUser(LABELS)).toBe('success');
});

it('passes only the labels, which keeps the passcode fallback and the default security level', async () => {
  await authenticator.authenticateUser(LABELS);

  expect(authenticateAsync).toHaveBeenLastCalledWith(LABELS);
});

it.each(['user_cancel', 'system_cancel', 'app_cancel', 'lockout', 'unknown: -1000'])(
  'refuses when the prompt resolves with error %s',
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await authenticator.authenticateUser(LABELS)).toBe('refused');
  },
);

it('reports a phone without a screen lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);

  expect(await authenticator.authenticateUser(LABELS)).toBe('noPasscode');
});
