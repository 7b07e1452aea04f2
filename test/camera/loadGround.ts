import { succeed } from '../../src/core/basics/Result';
import type { Ground } from '../../src/core/geo/Ground';
import { wrapTile } from '../../src/core/geo/TileId';
import type { TerrainSource } from '../../src/core/maps/MapProvider';
import type { RouteSet } from '../../src/core/route/RouteSet';
import { loadTerrain } from '../../src/engine/render/loadTerrain';
import type { TileStore } from '../../src/engine/tiles/TileStore';

const getTile: TileStore['getTile'] = async ({ urlTemplate }, tile) => {
  const { zoom, x, y } = wrapTile(tile);
  const response = await fetch(urlTemplate.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`));
  return succeed(response.ok ? await response.blob() : null);
};

/** The engine's own terrain around `routes`, loaded in Node from a tile stand-in. */
export async function loadGround(routes: RouteSet, source: TerrainSource): Promise<Ground> {
  const terrain = await loadTerrain({ getTile } as TileStore, routes, source);
  if (!terrain.ok) throw new Error(`loadTerrain failed with kind "${terrain.failure.kind}"`);
  return terrain.value;
}
