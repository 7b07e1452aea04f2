import type { MapSettings } from '../src/adapters/maps/createMapProvider';

/** What the dev entry reads from `/config.json` at start-up, so that one build serves any set of servers. */
export interface DevConfig {
  readonly tileServer: { readonly url: string; readonly token: string; readonly credit: string };
  readonly wahooUrl: string;
  /** Real maps, in place of the tile stand-in. */
  readonly realMaps?: MapSettings;
}
