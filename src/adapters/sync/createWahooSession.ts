import pLimit from 'p-limit';
import { z } from 'zod';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { Cancelled } from '../../core/basics/Task';
import type { SyncFailure } from '../../ports/SyncAccount';
import { requestAuthorizationCode } from './requestAuthorizationCode';
import { parseBody, sendRequest, type Reply } from './sendRequest';
import type { WahooEnvironment } from './WahooEnvironment';

const TOKEN_REPLY_SCHEMA = z.object({ access_token: z.string(), refresh_token: z.string() });
const TOKEN_LIMIT_ERROR = 'Too many unrevoked access tokens';

interface Tokens {
  readonly accessToken: string;
  readonly refreshToken: string;
  /** Wahoo's PKCE clients send it with every refresh too. */
  readonly codeVerifier: string;
}

/** Owns the tokens: sign-in, secure storage, refresh and revocation. */
export function createWahooSession(environment: WahooEnvironment) {
  const { apiUrl, clientId = '', redirectUri, secretStore } = environment;
  // Refresh tokens rotate, so two refreshes at once would invalidate each other.
  const runExclusively = pLimit(1);

  async function readTokens(): Promise<Tokens | null> {
    // A key store that was reset or is locked rejects; signing in again replaces the entry.
    const json = await secretStore.readSecret().catch(() => null);
    return json === null ? null : (JSON.parse(json) as Tokens);
  }

  async function requestTokens(
    grant: Record<string, string>,
    codeVerifier: string,
  ): Promise<Result<Tokens, SyncFailure>> {
    const reply = await sendRequest(environment, `${apiUrl}/oauth/token`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...grant, client_id: clientId, code_verifier: codeVerifier }).toString(),
    });
    if (reply.ok && [400, 401].includes(reply.value.status)) {
      const isOverLimit = new TextDecoder().decode(reply.value.body).includes(TOKEN_LIMIT_ERROR);
      return fail({ kind: isOverLimit ? 'tooManySignIns' : 'signedOut' });
    }
    const body = parseBody(reply, TOKEN_REPLY_SCHEMA);
    if (!body.ok) return body;
    const tokens = {
      accessToken: body.value.access_token,
      refreshToken: body.value.refresh_token,
      codeVerifier,
    };
    return secretStore.writeSecret(JSON.stringify(tokens)).then(
      () => succeed(tokens),
      () => fail({ kind: 'sourceFailed' }),
    );
  }

  async function connect(): Promise<Result<void, SyncFailure | Cancelled>> {
    // Opening the sign-in page rejects on a phone without a browser.
    const authorization = await requestAuthorizationCode(environment).catch(() =>
      fail({ kind: 'sourceFailed' }),
    );
    if (!authorization.ok) return authorization;
    const { code, codeVerifier } = authorization.value;
    const tokens = await requestTokens(
      { grant_type: 'authorization_code', code, redirect_uri: redirectUri },
      codeVerifier,
    );
    return tokens.ok ? succeed() : tokens;
  }

  /**
   * Refreshes only after a 401, and uses the new token at once: Wahoo revokes the old one at that moment, and allows
   * a user only ten unrevoked tokens.
   */
  async function sendWithToken(path: string, init: RequestInit): Promise<Result<Reply, SyncFailure>> {
    const sendBearerRequest = ({ accessToken }: Tokens) =>
      sendRequest(environment, apiUrl + path, {
        ...init,
        headers: { Authorization: `Bearer ${accessToken}` },
      });
    const tokens = await readTokens();
    if (!tokens) return fail({ kind: 'signedOut' });
    const reply = await sendBearerRequest(tokens);
    if (!reply.ok || reply.value.status !== 401) return reply;

    const grant = { grant_type: 'refresh_token', refresh_token: tokens.refreshToken };
    const refreshed = await requestTokens(grant, tokens.codeVerifier);
    if (refreshed.ok) return sendBearerRequest(refreshed.value);
    if (refreshed.failure.kind === 'signedOut') await secretStore.deleteSecret();
    return refreshed;
  }

  return {
    connect,
    isConnected: async () => (await readTokens()) !== null,
    callApi: (path: string, signal?: AbortSignal) => runExclusively(() => sendWithToken(path, { signal })),
    disconnect: () =>
      runExclusively(async () => {
        await sendWithToken('/v1/permissions', { method: 'DELETE' });
        await secretStore.deleteSecret();
      }),
  };
}
