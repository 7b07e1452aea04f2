import { toBase64url } from '@exodus/bytes/base64.js';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { Cancelled } from '../../core/basics/Task';
import type { SyncFailure } from '../../ports/SyncAccount';
import type { WahooEnvironment } from './WahooEnvironment';

/** Without `user_read` every call answers 403. */
const SCOPE = 'user_read workouts_read';
const RANDOM_BYTE_COUNT = 32;

/** The browser half of OAuth with PKCE (RFC 7636), which needs no client secret. */
export async function requestAuthorizationCode(
  environment: WahooEnvironment,
): Promise<Result<{ code: string; codeVerifier: string }, SyncFailure | Cancelled>> {
  if (!environment.clientId) return fail({ kind: 'syncUnavailable' });
  const codeVerifier = toBase64url(environment.getRandomBytes(RANDOM_BYTE_COUNT));
  const state = toBase64url(environment.getRandomBytes(RANDOM_BYTE_COUNT));
  const digest = await environment.computeSha256(new TextEncoder().encode(codeVerifier));
  const query = new URLSearchParams({
    client_id: environment.clientId,
    redirect_uri: environment.redirectUri,
    response_type: 'code',
    scope: SCOPE,
    state,
    code_challenge: toBase64url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
  });

  const redirectUrl = await environment.openSignInPage(
    `${environment.apiUrl}/oauth/authorize?${query.toString()}`,
  );
  if (redirectUrl === null) return fail({ kind: 'cancelled' });
  const { searchParams } = new URL(redirectUrl);
  if (searchParams.get('error') === 'access_denied') return fail({ kind: 'signInDenied' });
  const code = searchParams.get('code');
  return code && searchParams.get('state') === state
    ? succeed({ code, codeVerifier })
    : fail({ kind: 'sourceFailed' });
}
