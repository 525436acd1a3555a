import { createPassportFixture } from '../../test/createPassportFixture';

let fixture;
let getState;

beforeEach(async () => {
  fixture = await createPassportFixture({
    settings: { passportLock: true },
    now: '2027-04-01T03:00:00Z',
  });
  getState = fixture.passportLockStore.getState;
});

const isLoaded = () => fixture.passportStore.getState().passport !== null;
const isLockEnabled = () => fixture.preferenceStore.getState().settings.passportLock;

describe('unlockPassport', () => {
  it.each(['cancel', 'failure', 'noPasscode'])(
    'runs no SQL after authentication %s',
    async (authentication) => {
      fixture.services.authenticator.setAuthentication(authentication);
      const statementCount = fixture.connection.statements.length;

      await getState().unlockPassport();

      expect(fixture.connection.statements).toHaveLength(statementCount);
    },
  );

  it('refuses when the authenticator rejects', async () => {
    jest
      .spyOn(fixture.services.authenticator, 'authenticateUser')
      .mockRejectedValue(new Error('no activity'));

    await getState().unlockPassport();

    expect(getState().status).toBe('refused');
  });

  it('opens one prompt for two calls', async () => {
    await Promise.all([getState().unlockPassport(), getState().unlockPassport()]);

    expect(fixture.services.authenticator.prompts).toHaveLength(1);
  });

  it('ignores a success that arrives after the user has left', async () => {
    await Promise.all([getState().unlockPassport(), getState().lockPassport()]);

    expect(isLoaded()).toBe(false);
  });

  it('unlocks although its own prompt sends the app to the background', async () => {
    await Promise.all([getState().unlockPassport(), getState().handleAppStateChange('background')]);
    await getState().handleAppStateChange('active');

    expect(getState().status).toBe('unlocked');
  });
});

describe('handleAppStateChange', () => {
  beforeEach(() => getState().unlockPassport());

  it('unloads the passport in the background', async () => {
    await getState().handleAppStateChange('background');

    expect(isLoaded()).toBe(false);
  });

  it('keeps the passport loaded while the app is only inactive', async () => {
    await getState().handleAppStateChange('inactive');

    expect(isLoaded()).toBe(true);
  });

  it.each([
    ['2027-04-01T03:01:00Z', 'unlocked'],
    ['2027-04-01T03:01:01Z', 'locked'],
    ['2027-04-01T02:00:00Z', 'locked'],
  ])('after a camera opened at 03:00 and a return at %s is %s', async (now, expectedStatus) => {
    await getState().runSystemPrompt(() => getState().handleAppStateChange('background'));
    fixture.services.clock.setClock({ now });

    await getState().handleAppStateChange('active');

    expect(getState().status).toBe(expectedStatus);
  });
});

describe('resetPassport', () => {
  async function attemptUnlock(authentication) {
    fixture.services.authenticator.setAuthentication(authentication);
    await getState().unlockPassport();
  }

  it.each([
    ['noPasscode', false],
    ['success', true],
  ])('after authentication %s leaves passportLock %s', async (authentication, expected) => {
    await attemptUnlock(authentication);

    await getState().resetPassport();

    expect(isLockEnabled()).toBe(expected);
  });

  it('keeps the lock on when the passport cannot be deleted', async () => {
    await attemptUnlock('noPasscode');
    fixture.connection.failStatementAt(1);

    await expect(getState().resetPassport()).rejects.toThrow('injected failure');

    expect(isLockEnabled()).toBe(true);
  });
});
