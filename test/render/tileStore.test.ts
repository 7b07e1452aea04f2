import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { servePage } from '../../dev/headless/servePage';
import { buildEnginePage } from '../../scripts/buildEnginePage';
import { createStandInProvider } from '../tileServer/createStandInProvider';
import { createTileServerControl } from '../tileServer/createTileServerControl';
import { startTileServer } from '../tileServer/startTileServer';

const TILE = { zoom: 8, x: 0, y: 0 };
const listTiles = (count) => Array.from({ length: count }, (_unused, x) => ({ ...TILE, x }));

let browser, tileServer, pageServer;

beforeAll(async () => {
  [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
  pageServer = await servePage(await buildEnginePage('test/render/pages/tileStorePage.ts'));
});

afterAll(() => Promise.all([browser.close(), tileServer.close(), pageServer.close()]));

const getSource = (token) => createStandInProvider(tileServer.url, { token }).imagery.satellite;

/** Opens a page with an empty cache, unless `context` is that of an earlier page. */
async function openStore({ fault, context, initScript = '', token = `pk.${randomUUID()}` } = {}) {
  const page = await (context ?? (await browser.newContext())).newPage();
  await page.addInitScript(initScript);
  await page.goto(pageServer.url);
  const control = createTileServerControl(tileServer.url, token);
  await control.setConditions({ fault });
  const getOutcomes = (tiles, source = getSource(token)) =>
    page.evaluate(
      ([source, tiles]) => Promise.all(tiles.map((tile) => window.getOutcome(source, tile))),
      [source, tiles],
    );
  return {
    ...control,
    page,
    token,
    getOutcomes,
    getOutcome: async (source?) => (await getOutcomes([TILE], source))[0],
    countRequests: async () => (await control.listRequests()).length,
  };
}

describe.concurrent('failures', () => {
  test.each([
    {
      name: 'a tile that never answers is retried',
      fault: { reply: 'hang', attemptCount: 1 },
      expected: ['tile', 2],
    },
    { name: 'the third retry can succeed', fault: { reply: 503, attemptCount: 3 }, expected: ['tile', 4] },
    { name: 'there is no fourth retry', fault: { reply: 500 }, expected: ['unavailable', 4] },
    { name: "a captive portal's page is not a tile", fault: { reply: 'html' }, expected: ['offline', 4] },
    { name: '401 is not retried', fault: { reply: 401 }, expected: ['unavailable', 1] },
    { name: '403 is not retried', fault: { reply: 403 }, expected: ['unavailable', 1] },
    { name: '404 means that the tile does not exist', fault: { reply: 404 }, expected: ['missing', 1] },
    { name: 'nothing is requested without a token', token: '', expected: ['unavailable', 0] },
  ])('$name', async ({ fault, token, expected }) => {
    const store = await openStore({ fault, token });
    expect([await store.getOutcome(), await store.countRequests()]).toEqual(expected);
  });

  test.each([
    { name: 'retries back off', fault: { reply: 500 }, minDelaysMs: [250, 750, 2000] },
    {
      name: '429 waits for its Retry-After',
      fault: { reply: 429, retryAfterS: 2, attemptCount: 1 },
      minDelaysMs: [2000],
    },
  ])('$name', async ({ fault, minDelaysMs }) => {
    const store = await openStore({ fault });
    await store.getOutcome();
    const timesMs = (await store.listRequests()).map((request) => request.receivedAtMs);
    minDelaysMs.forEach((minDelayMs, index) =>
      expect(timesMs[index + 1] - timesMs[index]).toBeGreaterThan(0.95 * minDelayMs),
    );
  });

  test('a dropped connection is offline, and is not remembered', async () => {
    const store = await openStore({ fault: { reply: 'disconnect' } });
    expect(await store.getOutcome()).toBe('offline');
    await store.setConditions({});
    expect(await store.getOutcome()).toBe('tile');
  });

  test('a failure fails the waiting tiles without requesting them', async () => {
    const store = await openStore({ fault: { reply: 401 } });
    expect(await store.getOutcomes(listTiles(100))).toEqual(Array(100).fill('unavailable'));
    expect(await store.countRequests()).toBeLessThanOrEqual(16);
  });
});

describe.concurrent('the cache', () => {
  test('serves a tile offline after a restart', async () => {
    const store = await openStore();
    await store.getOutcome();
    await store.page.reload();
    await store.page.context().setOffline(true);
    expect(await store.getOutcome()).toBe('tile');
  });

  test('remembers a 404', async () => {
    const store = await openStore({ fault: { reply: 404, attemptCount: 1 } });
    await store.getOutcome();
    expect(await store.getOutcome()).toBe('missing');
  });

  test('does not depend on the token', async () => {
    const store = await openStore();
    await store.getOutcome();
    expect(await store.getOutcome(getSource('revoked'))).toBe('tile');
  });

  test('does not serve an expired tile', async () => {
    const store = await openStore();
    await store.getOutcome({ ...getSource(store.token), maxCacheAgeS: 0 });
    await store.getOutcome();
    expect(await store.countRequests()).toBe(2);
  });

  test('lets two pages share each download', async () => {
    const first = await openStore();
    const second = await openStore({ context: first.page.context(), token: first.token });
    await first.setConditions({ latencyMs: 300 });
    await Promise.all([first.getOutcomes(listTiles(3)), second.getOutcomes(listTiles(3))]);
    expect(await first.countRequests()).toBe(3);
  });

  test('treats a tile beyond the date line as the same tile', async () => {
    const store = await openStore();
    await store.getOutcomes([TILE, { ...TILE, x: 2 ** TILE.zoom }]);
    expect(await store.countRequests()).toBe(1);
  });

  test.each([
    {
      name: 'is full',
      initScript:
        "IDBObjectStore.prototype.put = () => { throw new DOMException('', 'QuotaExceededError'); };",
    },
    {
      name: 'cannot be opened',
      initScript: "indexedDB.open = () => { throw new DOMException('', 'SecurityError'); };",
    },
  ])('falls back to memory when the database $name', async ({ initScript }) => {
    const store = await openStore({ initScript });
    await store.getOutcome();
    expect([await store.getOutcome(), await store.countRequests()]).toEqual(['tile', 1]);
  });

  test('lists only the tiles that it lacks', async () => {
    const store = await openStore();
    await store.getOutcome();
    const missingTiles = await store.page.evaluate(
      ([source, tiles]) => window.store.listMissingTiles(source, tiles),
      [getSource(store.token), listTiles(2)],
    );
    expect(missingTiles).toEqual([{ ...TILE, x: 1 }]);
  });

  test('downloads a tile again once it is cleared', async () => {
    const store = await openStore();
    await store.getOutcome();
    await store.page.evaluate(() => window.store.clearCache());
    await store.getOutcome();
    expect(await store.countRequests()).toBe(2);
  });
});

test('a request is dropped only when all of its callers have aborted', async () => {
  const store = await openStore();
  await store.page.evaluate(
    ([source, [abandoned, shared]]) =>
      Promise.all([
        window.getOutcome(source, abandoned, AbortSignal.abort()),
        window.getOutcome(source, shared, AbortSignal.abort()),
        window.getOutcome(source, shared),
      ]),
    [getSource(store.token), listTiles(2)],
  );
  expect(await store.listRequests()).toMatchObject([{ path: expect.stringContaining('/8/1/0') }]);
});
