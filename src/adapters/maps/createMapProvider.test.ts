import { expect, test } from 'vitest';
import { createMapProvider } from './createMapProvider';

function listSources(settings) {
  const { imagery, terrain } = createMapProvider(settings);
  return [...Object.values(imagery), terrain];
}

test('Mapbox is the default, and every request carries the token', () => {
  for (const { urlTemplate } of listSources({ mapboxToken: 'pk.a&b' })) {
    expect(urlTemplate).toMatch(/^https:\/\/api\.mapbox\.com\/.+\?access_token=pk\.a%26b$/);
  }
});

test.each([undefined, ''])('Mapbox with the token %j is marked as missing its token', (mapboxToken) => {
  expect(listSources({ mapboxToken }).map((source) => source.isTokenMissing)).toEqual(Array(5).fill(true));
});

test('the open provider is never sent the Mapbox token', () => {
  expect(JSON.stringify(listSources({ provider: 'open', mapboxToken: 'pk.secret' }))).not.toContain(
    'pk.secret',
  );
});

test('an unknown provider is an error that names the choices', () => {
  expect(() => createMapProvider({ provider: 'osm' })).toThrow('expected "mapbox" or "open"');
});
