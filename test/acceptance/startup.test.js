import { screen } from '@testing-library/react-native';

import { openTestConnection } from '../openTestConnection';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

describe('acceptance check 1: fresh install', () => {
  it('shows the Create trip button', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Create trip' })).toBeOnTheScreen();
  });

  it('makes no network request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await renderApp();

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('interface language', () => {
  it.each([
    ['ja', '旅をつくる'],
    ['en', 'Create trip'],
    ['fr', '旅をつくる'],
  ])('on a phone set to %s labels the main button %s', async (locale, expectedLabel) => {
    await renderApp({ locale });

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('prefers the stored interfaceLanguage to the phone language', async () => {
    await renderApp({ locale: 'en', settings: { interfaceLanguage: 'ja' } });

    expect(await screen.findByRole('button', { name: '旅をつくる' })).toBeOnTheScreen();
  });
});

describe('database failure at start', () => {
  it('opens Home when the retry succeeds', async () => {
    const openDatabase = jest
      .fn(openTestConnection)
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp({ services: { openDatabase } });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Create trip' })).toBeOnTheScreen();
  });

  it('asks for an update when the schema version is newer', async () => {
    const connection = await openTestConnection();
    await connection.execAsync('PRAGMA user_version = 99');

    await renderApp({ connection });

    expect(screen.getByRole('heading', { name: 'Please update the app' })).toBeOnTheScreen();
  });
});
