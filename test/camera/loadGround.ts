import type { Ground } from '../../src/core/geo/Ground';
import type { TerrainSource } from '../../src/core/maps/MapProvider';
import type { RouteSet } from '../../src/core/route/RouteSet';
import { loadTerrain } from '../../src/engine/render/loadTerrain';
import { uncachedTiles } from '../tileServer/uncachedTiles';

/** The engine's own terrain around `routes`, loaded in Node from a tile stand-in. */
export async function loadGround(routes: RouteSet, source: TerrainSource): Promise<Ground> {
  const terrain = await loadTerrain(uncachedTiles, routes, source);
  if (!terrain.ok) throw new Error(`loadTerrain failed with kind "${terrain.failure.kind}"`);
  return terrain.value;
}
