import { expect, test } from 'vitest';
import { createEngineClient } from './createEngineClient';

const READY_MESSAGE = JSON.stringify({ type: 'event', name: 'ready', payload: {} });

/** Attaches a page that records each request and answers with `getReply`, or never when that returns null. */
function attachPage(client, getReply = () => ({ type: 'reply' })) {
  const requests = [];
  client.endpoint.attach((text) => {
    const request = JSON.parse(text);
    requests.push(request);
    const reply = getReply();
    if (reply) client.endpoint.receiveMessage(JSON.stringify({ requestId: request.requestId, ...reply }));
  });
  client.endpoint.receiveMessage(READY_MESSAGE);
  return requests;
}

const createClient = (assetBytes = 10) => createEngineClient(async () => new Uint8Array(assetBytes).fill(7));

test('a call made before the page is ready is delivered once it is', async () => {
  const client = createClient();
  const result = client.call('getTileCacheBytes');
  attachPage(client, () => ({ type: 'reply', result: 42 }));
  expect(await result).toEqual({ ok: true, value: 42 });
});

test.each([
  { name: 'dies', losePage: (client) => client.endpoint.detach() },
  { name: 'reloads', losePage: (client) => client.endpoint.receiveMessage(READY_MESSAGE) },
])('a pending call fails with engineLost when the page $name', async ({ losePage }) => {
  const client = createClient();
  attachPage(client, () => null);
  const result = client.call('getTileCacheBytes');
  losePage(client);
  expect(await result).toEqual({ ok: false, failure: { kind: 'engineLost' } });
});

test('a method that throws rejects the call', async () => {
  const client = createClient();
  attachPage(client, () => ({ type: 'error', message: 'TypeError' }));
  await expect(client.call('clearTileCache')).rejects.toThrow('TypeError');
});

test('an asset is sent once to each page', async () => {
  const client = createClient();
  const firstRequests = attachPage(client);
  await Promise.all([client.uploadAsset('user:a.jpg'), client.uploadAsset('user:a.jpg')]);
  client.endpoint.detach();
  const secondRequests = attachPage(client);
  await client.uploadAsset('user:a.jpg');
  expect([firstRequests.length, secondRequests.length]).toEqual([1, 1]);
});

test('an asset that was being read for a lost page is not sent to the next page', async () => {
  const client = createClient();
  attachPage(client);
  const upload = client.uploadAsset('user:a.jpg');
  client.endpoint.detach();
  const requests = attachPage(client);
  expect(await upload).toEqual({ ok: false, failure: { kind: 'engineLost' } });
  expect(requests).toEqual([]);
});

test('a large asset is sent whole, in messages of at most a megabyte', async () => {
  const client = createClient(2_000_000);
  const requests = attachPage(client);
  await client.uploadAsset('user:song.wav');
  const parts = requests.map(({ parameter }) => parameter.base64);
  expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(1e6);
  expect(
    Buffer.concat(parts.map((part) => Buffer.from(part, 'base64'))).equals(Buffer.alloc(2_000_000, 7)),
  ).toBe(true);
});
