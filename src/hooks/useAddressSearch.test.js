import { act, renderHook } from '@testing-library/react-native';

import { createFakeGeocoder } from '../../dev/fakes/createFakeGeocoder';
import { ServicesContext } from '../context/ServicesContext';
import { useAddressSearch } from './useAddressSearch';

function renderSearch(geocoder, text) {
  return renderHook(useAddressSearch, {
    initialProps: text,
    wrapper: ({ children }) => <ServicesContext value={{ geocoder }}>{children}</ServicesContext>,
  });
}

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [399, []],
  [400, ['Lil']],
])('after %d ms has sent the queries %j', async (milliseconds, expectedQueries) => {
  const geocoder = createFakeGeocoder();
  renderSearch(geocoder, 'Lil');

  await advanceTime(milliseconds);

  expect(geocoder.queries).toEqual(expectedQueries);
});

it.each(['Li', ' Li　', '𠮷野'])(
  'does not search for %j, which is under 3 characters',
  async (text) => {
    const geocoder = createFakeGeocoder();
    renderSearch(geocoder, text);

    await advanceTime(1000);

    expect(geocoder.queries).toEqual([]);
  },
);

it('sends only the text at which typing stopped', async () => {
  const geocoder = createFakeGeocoder();
  const { rerender } = renderSearch(geocoder, 'Lil');

  await advanceTime(300);
  rerender('Lilas');
  await advanceTime(400);

  expect(geocoder.queries).toEqual(['Lilas']);
});

it.each([
  [7999, 'searching'],
  [8000, 'failed'],
  [10_000, 'failed'],
])('%d ms into a search that takes 9 s has the status %s', async (milliseconds, expectedStatus) => {
  const { result } = renderSearch(createFakeGeocoder({ geocoder: 'timeout' }), 'Lilas');

  await advanceTime(400 + milliseconds);

  expect(result.current.status).toBe(expectedStatus);
});

it('does not retry after a failure', async () => {
  const geocoder = createFakeGeocoder({ geocoder: 'offline' });
  renderSearch(geocoder, 'Lilas');

  await advanceTime(60_000);

  expect(geocoder.queries).toHaveLength(1);
});

it('drops the reply to an earlier query', async () => {
  const searchAddress = jest
    .fn()
    .mockImplementationOnce(createFakeGeocoder({ geocoder: 'timeout' }).searchAddress)
    .mockResolvedValueOnce([{ label: 'Lyon' }]);
  const { result, rerender } = renderSearch({ searchAddress }, 'Paris');

  await advanceTime(400);
  rerender('Lyon');
  await advanceTime(10_000);

  expect(result.current).toEqual({ status: 'done', addresses: [{ label: 'Lyon' }] });
});

it('aborts the request on unmount', async () => {
  const searchAddress = jest.fn(() => new Promise(() => {}));
  const { unmount } = renderSearch({ searchAddress }, 'Lilas');
  await advanceTime(400);

  unmount();

  expect(searchAddress.mock.lastCall[1].signal.aborted).toBe(true);
});
