import { createHash, randomUUID } from 'node:crypto';

const MAX_UNREVOKED_TOKENS = 10;
const TOKEN_LIFETIME_S = 7200;

interface Token {
  readonly clientId: string;
  readonly scope: string;
  readonly accessToken: string;
  readonly refreshToken: string;
  /** The token that this one refreshed, which is revoked when this one is first used. */
  readonly predecessor?: Token;
  expiresAtMs: number;
}

/** Wahoo's OAuth rules for a client that is not confidential. */
export function createAuthorizationServer() {
  const requestsByCode = new Map<string, URLSearchParams>();
  let tokens: Token[] = [];
  const listTokens = (clientId: string) => tokens.filter((token) => token.clientId === clientId);

  function renderSignInPage(query: URLSearchParams): string {
    const code = randomUUID();
    requestsByCode.set(code, query);
    const renderLink = (label: string, parameters: Record<string, string>) => {
      const url = new URL(query.get('redirect_uri') ?? '');
      url.search = new URLSearchParams({ ...parameters, state: query.get('state') ?? '' }).toString();
      return `<a href="${encodeURI(url.href)}">${label}</a>`;
    };
    return `<!doctype html><html lang="en"><title>Wahoo stand-in</title>
      <style>body{font:16px/1.5 system-ui;margin:24px;background:#fff}a{display:block;margin:12px 0;padding:12px;border:1px solid;border-radius:6px;text-align:center}</style>
      <h1>Wahoo stand-in</h1><p>This app asks to read your profile and workouts.</p>
      ${renderLink('Authorize', { code })}${renderLink('Deny', { error: 'access_denied' })}`;
  }

  function findGrant(form: URLSearchParams): Pick<Token, 'scope' | 'predecessor'> | undefined {
    if (form.get('grant_type') === 'refresh_token') {
      const token = listTokens(form.get('client_id') ?? '').find(
        ({ refreshToken }) => refreshToken === form.get('refresh_token'),
      );
      return token && { scope: token.scope, predecessor: token };
    }
    const code = form.get('code') ?? '';
    const request = requestsByCode.get(code);
    requestsByCode.delete(code);
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    const isValid =
      form.get('grant_type') === 'authorization_code' &&
      request?.get('code_challenge_method') === 'S256' &&
      request.get('code_challenge') === challenge &&
      ['client_id', 'redirect_uri'].every((name) => request.get(name) === form.get(name));
    return isValid ? { scope: request.get('scope') ?? '' } : undefined;
  }

  function issueToken(form: URLSearchParams): Response {
    const clientId = form.get('client_id') ?? '';
    const grant = findGrant(form);
    if (!grant) return Response.json({ error: 'invalid_grant' }, { status: 400 });
    if (listTokens(clientId).length >= MAX_UNREVOKED_TOKENS) {
      return Response.json(
        { error: 'Too many unrevoked access tokens exist for this app and user.' },
        { status: 400 },
      );
    }
    const expiresAtMs = Date.now() + TOKEN_LIFETIME_S * 1000;
    const token = { ...grant, clientId, accessToken: randomUUID(), refreshToken: randomUUID(), expiresAtMs };
    tokens.push(token);
    return Response.json({
      access_token: token.accessToken,
      refresh_token: token.refreshToken,
      token_type: 'Bearer',
      expires_in: TOKEN_LIFETIME_S,
    });
  }

  function authenticate(authorizationHeader: string | undefined): Token | undefined {
    const token = tokens.find(({ accessToken }) => authorizationHeader === `Bearer ${accessToken}`);
    if (!token || token.expiresAtMs < Date.now()) return undefined;
    tokens = tokens.filter((other) => other !== token.predecessor);
    return token;
  }

  return {
    renderSignInPage,
    issueToken,
    authenticate,
    countTokens: (clientId: string) => listTokens(clientId).length,
    expireTokens(clientId: string) {
      for (const token of listTokens(clientId)) token.expiresAtMs = 0;
    },
    revokeTokens(clientId: string) {
      tokens = tokens.filter((token) => token.clientId !== clientId);
    },
  };
}
