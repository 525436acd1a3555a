// This runs in the plain Node project, because jest-expo's fetch cannot open a socket.
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPhotonGeocoder } from '../../src/services/createPhotonGeocoder';

const HOTEL = {
  geometry: { type: 'Point', coordinates: [2.39, 48.87] },
  properties: {
    name: 'Hôtel des Lilas',
    housenumber: '12',
    street: 'Rue des Lilas',
    postcode: '75019',
    city: 'Paris',
    countrycode: 'FR',
  },
};

let server;
let baseUrl;
let requests;

function respondWith(status, body) {
  server.on('request', (request, response) => response.writeHead(status).end(body));
}

const respondWithFeatures = (features) => respondWith(200, JSON.stringify({ features }));
const searchAddress = (query, options) =>
  createPhotonGeocoder(baseUrl).searchAddress(query, options);

beforeEach(async () => {
  requests = [];
  server = createServer((request) => requests.push(request)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('request', () => {
  it('sends only the query, the limit and the language', async () => {
    respondWithFeatures([]);

    await searchAddress('B&B #1 ローマ&lat=1');

    const parameters = Object.fromEntries(new URL(requests[0].url, baseUrl).searchParams);
    expect(parameters).toEqual({ q: 'B&B #1 ローマ&lat=1', limit: '5', lang: 'default' });
  });

  it('forbids caching', async () => {
    respondWithFeatures([]);

    await searchAddress('Lilas');

    expect(requests[0].headers['cache-control']).toBe('no-store');
  });

  it('sends no cookies', async () => {
    respondWithFeatures([]);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await searchAddress('Lilas');

    expect(fetchSpy.mock.lastCall[1].credentials).toBe('omit');
  });

  it('accepts a baseUrl with a path and a trailing slash', async () => {
    respondWithFeatures([]);

    await createPhotonGeocoder(`${baseUrl}/photon/`).searchAddress('Lilas');

    expect(requests[0].url).toMatch(/^\/photon\/api\?/);
  });
});

describe('response', () => {
  it('turns a feature into an address', async () => {
    respondWithFeatures([HOTEL]);

    expect(await searchAddress('Lilas')).toEqual([
      { name: 'Hôtel des Lilas', label: '12 Rue des Lilas, 75019 Paris', lat: 48.87, lng: 2.39 },
    ]);
  });

  it('puts the name in the label of a feature without a street', async () => {
    respondWithFeatures([{ ...HOTEL, properties: { name: 'Rue des Lilas', city: 'Paris' } }]);

    expect(await searchAddress('Lilas')).toMatchObject([
      { name: null, label: 'Rue des Lilas, Paris' },
    ]);
  });

  it('returns at most 5 addresses', async () => {
    respondWithFeatures(Array(8).fill(HOTEL));

    expect(await searchAddress('Lilas')).toHaveLength(5);
  });

  it.each([
    ['no properties', { geometry: HOTEL.geometry }],
    ['no geometry', { properties: HOTEL.properties }],
    ['a latitude over 90', { ...HOTEL, geometry: { coordinates: [35, 139] } }],
  ])('drops a feature with %s', async (description, feature) => {
    respondWithFeatures([feature]);

    expect(await searchAddress('Lilas')).toEqual([]);
  });
});

describe('failure', () => {
  it('rejects when baseUrl is not set', async () => {
    await expect(createPhotonGeocoder(undefined).searchAddress('Lilas')).rejects.toThrow(
      'EXPO_PUBLIC_GEOCODER_URL',
    );
  });

  it.each([400, 429, 500])('rejects on status %d', async (status) => {
    respondWith(status, '{"features":[]}');

    await expect(searchAddress('Lilas')).rejects.toThrow(`status ${status}`);
  });

  it.each(['<html>Hotel Wi-Fi login</html>', '{}'])('rejects the body %s', async (body) => {
    respondWith(200, body);

    await expect(searchAddress('Lilas')).rejects.toThrow();
  });

  it('rejects when signal aborts while the body is incomplete', async () => {
    const controller = new AbortController();
    server.on('request', (request, response) =>
      response.write('{"features":[', () => controller.abort()),
    );

    await expect(searchAddress('Lilas', { signal: controller.signal })).rejects.toThrow(/abort/);
  });
});
