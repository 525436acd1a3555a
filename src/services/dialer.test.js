import { canOpenURL, openURL } from 'expo-linking';

import { dialer } from './dialer';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

describe('dialer', () => {
  it.each(['000', '+82221705200'])('opens %s unchanged as a tel URL', async (phone) => {
    await dialer.openDialer(phone);

    expect(openURL).toHaveBeenCalledWith(`tel:${phone}`);
  });

  it('rejects when the URL does not open', async () => {
    openURL.mockRejectedValue(new Error('Unable to open URL'));

    await expect(dialer.openDialer('112')).rejects.toThrow('Unable to open URL');
  });

  it('can call when an app handles the tel URL', async () => {
    canOpenURL.mockImplementation(async (url) => url === 'tel:112');

    expect(await dialer.canCall('112')).toBe(true);
  });

  it('cannot call when no app handles the tel URL', async () => {
    canOpenURL.mockResolvedValue(false);

    expect(await dialer.canCall('112')).toBe(false);
  });

  it('cannot call when canOpenURL rejects', async () => {
    canOpenURL.mockRejectedValue(new Error('Add tel to LSApplicationQueriesSchemes'));

    expect(await dialer.canCall('112')).toBe(false);
  });
});
