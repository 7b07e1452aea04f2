import { createHash, randomUUID } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPhoneWahooEnvironment } from '../../src/adapters/phone/import/createPhoneWahooEnvironment';
import { createWahooAccount } from '../../src/adapters/sync/createWahooAccount';
import { readWorkout } from '../../src/core/formats/readWorkout';
import { followSignInLink } from '../builders/buildWahooEnvironment';
import { startWahooServer } from '../wahooServer/startWahooServer';
import { sendWahooCommand } from '../wahooServer/WahooControl';

const keychain = vi.hoisted(() => new Map());
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
}));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async (algorithm, bytes) => Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
  getRandomValues: (bytes) => crypto.getRandomValues(bytes),
}));
vi.mock('expo-web-browser', () => ({ openAuthSessionAsync: vi.fn() }));

const server = await startWahooServer();
afterAll(server.close);

let clientId;
let account;
const createAccount = () =>
  createWahooAccount(
    createPhoneWahooEnvironment({ apiUrl: server.url, clientId, redirectUri: 'flyover://wahoo' }),
  );
const sendCommand = (command) => sendWahooCommand(server.url, clientId, command);
const answerSignIn = (getRedirectUrl) =>
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: await getRedirectUrl(url),
  }));
const getFailureKind = async (request) => (await request).failure?.kind;

beforeEach(() => {
  keychain.clear();
  answerSignIn(followSignInLink);
  clientId = randomUUID();
  account = createAccount();
});

describe('sign-in', () => {
  test('is needed before a list', async () => {
    expect(await getFailureKind(account.listWorkouts(null))).toBe('signedOut');
  });

  test('survives a restart', async () => {
    await account.connect();
    expect(await createAccount().isConnected()).toBe(true);
  });

  test('is needed again when the stored tokens cannot be decrypted', async () => {
    await account.connect();
    vi.spyOn(keychain, 'get').mockImplementationOnce(() => {
      throw new Error('Could not decrypt the value');
    });
    expect(await createAccount().isConnected()).toBe(false);
  });

  test('is cancelled by closing the browser', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    expect(await getFailureKind(account.connect())).toBe('cancelled');
  });

  test('can be denied', async () => {
    answerSignIn((url) => followSignInLink(url, 'Deny'));
    expect(await getFailureKind(account.connect())).toBe('signInDenied');
  });

  test('ignores a redirect with another state', async () => {
    answerSignIn(async (url) => (await followSignInLink(url)).replace('state=', 'state=other'));
    await account.connect();
    expect(await account.isConnected()).toBe(false);
  });

  test("reports Wahoo's limit of ten tokens", async () => {
    for (let count = 0; count < 10; count++) await account.connect();
    expect(await getFailureKind(account.connect())).toBe('tooManySignIns');
  });

  test('is unavailable without a client id', async () => {
    clientId = undefined;
    expect(await getFailureKind(createAccount().connect())).toBe('syncUnavailable');
  });
});

describe('a connected account', () => {
  beforeEach(async () => void (await account.connect()));

  test('lists its pages without the indoor and the planned workout', async () => {
    const first = (await account.listWorkouts(null)).value;
    const second = (await account.listWorkouts(first.nextCursor)).value;
    expect([first.listings.length, second.listings.length, second.nextCursor]).toEqual([28, 10, null]);
  });

  test('downloads the workout that it listed', async () => {
    const [listing] = (await account.listWorkouts(null)).value.listings;
    const { value } = await readWorkout(
      (await account.downloadFile(listing.id, new AbortController().signal)).value,
    );
    expect(listing).toMatchObject({
      sport: value.sport,
      startEpochMs: value.startAt.epochMs,
      distanceM: value.analysis.totals.distanceM,
    });
  });

  test('refreshes an expired token once, even for simultaneous requests', async () => {
    await sendCommand({ tokens: 'expire' });
    const pages = await Promise.all([account.listWorkouts(null), account.listWorkouts('2')]);
    expect(pages.map((page) => page.ok)).toEqual([true, true]);
    expect(server.countTokens(clientId)).toBe(1);
  });

  test('is signed out when its access is revoked', async () => {
    await sendCommand({ tokens: 'revoke' });
    expect(await getFailureKind(account.listWorkouts(null))).toBe('signedOut');
    expect(await account.isConnected()).toBe(false);
  });

  test.each([
    ['rateLimited', 'rateLimited'],
    ['down', 'sourceFailed'],
  ])('stays connected while the service is %s', async (condition, expected) => {
    await sendCommand({ condition });
    expect(await getFailureKind(account.listWorkouts(null))).toBe(expected);
    expect(await account.isConnected()).toBe(true);
  });

  test('revokes even an expired token on disconnect', async () => {
    await sendCommand({ tokens: 'expire' });
    await account.disconnect();
    expect([server.countTokens(clientId), keychain.size]).toEqual([0, 0]);
  });

  test('can disconnect while offline', async () => {
    const fetchSpy = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    onTestFinished(() => fetchSpy.mockRestore());
    await account.disconnect();
    expect(keychain.size).toBe(0);
  });
});
