import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import type { DevConfig } from '../../../dev/DevConfig';

export async function serveWebApp(buildDirectory: string, config: DevConfig) {
  const serveFile = sirv(buildDirectory, { maxAge: 3600 });
  const server = createServer((request, response) => {
    if (request.url === '/config.json') response.end(JSON.stringify(config));
    else serveFile(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
