import { STAND_IN_TOKEN } from '../test/tileServer/createStandInProvider';
import { startTileServer, type TileServerOptions } from '../test/tileServer/startTileServer';
import { startWahooServer } from '../test/wahooServer/startWahooServer';
import type { DevConfig } from './DevConfig';

/** Starts, on loopback, the servers that stand in for outside services. */
export async function startStandInServers(tileOptions: TileServerOptions) {
  const tileServer = await startTileServer(tileOptions);
  const wahooServer = await startWahooServer();
  const config: DevConfig = {
    wahooUrl: wahooServer.url,
    tileServer: { url: tileServer.url, token: STAND_IN_TOKEN, credit: tileServer.credit },
  };
  return {
    config,
    close() {
      wahooServer.close();
      return tileServer.close();
    },
  };
}
