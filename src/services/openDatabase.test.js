import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from './openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

it('keeps the first connection that opens', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(openDatabase()).rejects.toThrow('disk I/O error');

  const connection = await openDatabase();

  expect(await openDatabase()).toBe(connection);
});
