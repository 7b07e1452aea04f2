import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { createAuthorizationServer } from './createAuthorizationServer';
import type { WahooCommand, WahooCondition } from './WahooControl';
import { buildWahooFile, listWahooWorkouts } from './wahooWorkouts';

const REQUIRED_SCOPES = ['user_read', 'workouts_read'];
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization',
  'Access-Control-Allow-Methods': 'GET, POST, DELETE',
};

const createError = (status: number, error: string) => Response.json({ error }, { status });
const createEmptyResponse = () => new Response(null, { status: 204 });

/** Answers the part of Wahoo's Cloud API that the app calls, on loopback. */
export async function startWahooServer() {
  const authorization = createAuthorizationServer();
  const conditions = new Map<string, WahooCondition>();

  function applyCommand(clientId: string, { condition, tokens }: WahooCommand): Response {
    if (condition) conditions.set(clientId, condition);
    if (tokens === 'expire') authorization.expireTokens(clientId);
    if (tokens === 'revoke') authorization.revokeTokens(clientId);
    return createEmptyResponse();
  }

  function handleApiRequest(request: IncomingMessage, { pathname, searchParams }: URL): Response {
    const token = authorization.authenticate(request.headers.authorization);
    if (!token) return createError(401, 'Invalid or expired access token');
    if (!REQUIRED_SCOPES.every((scope) => token.scope.includes(scope)))
      return createError(403, 'Missing scope');
    const condition = conditions.get(token.clientId);
    if (condition === 'rateLimited') return createError(429, 'Too many requests');
    if (condition === 'down') return createError(503, 'Service unavailable');
    if (request.method === 'DELETE' && pathname === '/v1/permissions') {
      return applyCommand(token.clientId, { tokens: 'revoke' });
    }

    const workouts = condition === 'empty' ? [] : listWahooWorkouts(url);
    if (pathname === '/v1/workouts') {
      const page = Number(searchParams.get('page') ?? 1);
      const pageSize = Number(searchParams.get('per_page') ?? 30);
      const pageWorkouts = workouts.slice((page - 1) * pageSize, page * pageSize);
      return Response.json({ workouts: pageWorkouts, total: workouts.length, page, per_page: pageSize });
    }
    const summary = workouts.find(
      ({ id }) => pathname === `/v1/workouts/${id}/workout_summary`,
    )?.workout_summary;
    return summary ? Response.json(summary) : createError(404, 'Not found');
  }

  async function handleRequest(request: IncomingMessage): Promise<Response> {
    const requestUrl = new URL(request.url ?? '/', url);
    const [, area, name = ''] = requestUrl.pathname.split('/');
    if (request.method === 'OPTIONS') return createEmptyResponse();
    if (area === 'stand-in') return applyCommand(name, (await json(request)) as WahooCommand);
    if (area === 'oauth' && name === 'token')
      return authorization.issueToken(new URLSearchParams(await text(request)));
    if (area === 'oauth' && name === 'authorize') {
      const page = authorization.renderSignInPage(requestUrl.searchParams);
      return new Response(page, { headers: { 'Content-Type': 'text/html' } });
    }
    if (area !== 'files') return handleApiRequest(request, requestUrl);
    if (request.headers.authorization) return createError(400, 'The file host takes no token');
    const file = buildWahooFile(Number(name));
    return file ? new Response(Buffer.from(file)) : createError(404, 'Not found');
  }

  const server = createServer(async (request, serverResponse) => {
    const response = await handleRequest(request).catch((error) => createError(400, String(error)));
    serverResponse.writeHead(response.status, { ...CORS_HEADERS, ...Object.fromEntries(response.headers) });
    serverResponse.end(Buffer.from(await response.arrayBuffer()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, countTokens: authorization.countTokens, close: () => server.close().closeAllConnections() };
}
