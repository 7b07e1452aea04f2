import { once } from 'node:events';
import { createServer, STATUS_CODES, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import type { MapProvider } from '../../src/core/maps/MapProvider';
import { createStandInProvider, MADE_UP_CREDIT } from './createStandInProvider';
import { createTileRenderer } from './createTileRenderer';
import {
  createTileServerControl,
  type LoggedRequest,
  type NetworkConditions,
  type TileFault,
  type TileServerControl,
} from './createTileServerControl';
import { readPackManifest } from './pack/readPackManifest';
import { parseTilePath } from './parseTilePath';
import { IMAGE_FORMATS } from './World';

export interface TileServerOptions {
  /** A directory with a `pack.json`, served instead of the made-up world. */
  readonly packDirectory?: string | undefined;
  /** `plain` is patterned hills that cost almost nothing to draw, for tests that do not judge the picture. */
  readonly world?: 'landscape' | 'plain';
  /** The address to listen on; loopback by default. `url` always names loopback. */
  readonly host?: string | undefined;
  readonly port?: number;
  readonly latencyMs?: number;
}

/** Its control methods apply to the requests of `provider`. */
export interface TileServer extends TileServerControl {
  readonly url: string;
  readonly credit: string;
  readonly provider: MapProvider;
  close(): Promise<void>;
}

interface Account {
  conditions: NetworkConditions;
  requests: LoggedRequest[];
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function findFault({ conditions: { fault }, requests }: Account, path: string): TileFault | undefined {
  if (!fault || !path.includes(fault.pathIncludes ?? '')) return undefined;
  const attemptCount = requests.filter((request) => request.path === path).length;
  return attemptCount <= (fault.attemptCount ?? Infinity) ? fault : undefined;
}

function sendFault(response: ServerResponse, { reply, retryAfterS }: TileFault): void {
  if (retryAfterS !== undefined) response.setHeader('retry-after', retryAfterS);
  if (reply === 'disconnect') response.destroy();
  else if (reply === 'html')
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Sign in to Wi-Fi</h1>');
  else if (reply === 'damaged') response.end(Buffer.from('\x89PNG\r\n', 'latin1'));
  else if (reply !== 'hang') sendJson(response, reply, { message: STATUS_CODES[reply] });
}

async function handleControl(
  account: Account,
  path: string,
  request: IncomingMessage,
  response: ServerResponse,
) {
  if (path === '/control/conditions') account.conditions = (await json(request)) as NetworkConditions;
  if (path === '/control/clear') account.requests = [];
  if (path === '/control/requests') sendJson(response, 200, account.requests);
  else response.writeHead(204).end();
}

/** Starts a stand-in for `https://api.mapbox.com`. */
export async function startTileServer(options: TileServerOptions = {}): Promise<TileServer> {
  const { packDirectory, world = 'landscape', host = '127.0.0.1', port = 0 } = options;
  const credit = packDirectory ? (await readPackManifest(packDirectory)).attribution : MADE_UP_CREDIT;
  const renderer = await createTileRenderer(
    packDirectory ? { kind: 'pack', directory: packDirectory } : { kind: world },
  );
  const accounts = new Map<string, Account>();

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
    signal: AbortSignal,
  ): Promise<void> {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-expose-headers', 'retry-after');
    const { pathname: path, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const token = searchParams.get('access_token') ?? '';
    const account = accounts.get(token) ?? { conditions: {}, requests: [] };
    accounts.set(token, account);
    if (path.startsWith('/control/')) return handleControl(account, path, request, response);

    account.requests.push({ path, receivedAtMs: Date.now() });
    const fault = findFault(account, path);
    const latencyMs = account.conditions.latencyMs ?? options.latencyMs;
    if (latencyMs) await setTimeout(latencyMs);
    if (fault) return sendFault(response, fault);
    if (!token.startsWith('pk.'))
      return sendJson(response, 401, { message: 'Not Authorized - Invalid Token' });

    const job = parseTilePath(path);
    if (!job.ok) return sendJson(response, job.failure.status, { message: job.failure.message });
    const image = await renderer.getImage(job.value, signal);
    if (image.length === 0) return sendJson(response, 404, { message: 'Tile not found' });
    response.writeHead(200, {
      'content-type': `image/${IMAGE_FORMATS[job.value.layer]}`,
      'content-length': image.length,
      'cache-control': 'max-age=43200',
    });
    response.end(image);
  }

  const server = createServer((request, response) => {
    const connection = new AbortController();
    response.on('close', () => connection.abort());
    handleRequest(request, response, connection.signal).catch((error: unknown) => {
      if (connection.signal.aborted) return;
      console.error('tile stand-in:', error);
      sendJson(response, 500, { message: String(error) });
    });
  });
  await once(server.listen(port, host), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    ...createTileServerControl(url),
    url,
    credit,
    provider: createStandInProvider(url, { credit }),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
      await renderer.close();
    },
  };
}
