import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

describe('clipboard', () => {
  it('reads the text of the system clipboard', async () => {
    getStringAsync.mockResolvedValue('12,50 €');

    expect(await clipboard.readText()).toBe('12,50 €');
  });

  it('writes text to the system clipboard', async () => {
    await clipboard.writeText('000');

    expect(setStringAsync).toHaveBeenCalledWith('000');
  });
});
