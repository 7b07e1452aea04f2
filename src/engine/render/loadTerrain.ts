import { LRUCache } from 'lru-cache';
import { fail, succeed, type Result } from '../../core/basics/Result';
import { getTileKey, type TileId } from '../../core/geo/TileId';
import { createWorldSpace } from '../../core/geo/WorldSpace';
import type { MapFailure, TerrainSource } from '../../core/maps/MapProvider';
import type { RouteSet } from '../../core/route/RouteSet';
import { createTerrain, type Terrain } from '../../core/terrain/createTerrain';
import { createSeaLevelTile, type HeightTile } from '../../core/terrain/HeightTile';
import { planHeightLayers } from '../../core/terrain/planHeightLayers';
import { decodeTile } from '../tiles/decodeTile';
import type { TileStore } from '../tiles/TileStore';

/** Holds the tiles of about one terrain, so that a trim or a privacy edit decodes nothing again. */
const decodedTiles = new LRUCache<string, HeightTile>({
  maxSize: 20e6,
  sizeCalculation: (tile) => tile.samples.byteLength,
});

async function loadHeightTile(
  tiles: TileStore,
  source: TerrainSource,
  tile: TileId,
): Promise<Result<HeightTile | null, MapFailure>> {
  const key = `${source.urlTemplate} ${getTileKey(tile)}`;
  const cachedTile = decodedTiles.get(key);
  if (cachedTile) return succeed(cachedTile);
  return decodeTile(tiles, source, tile, async (bytes) => {
    const heightTile = await tiles.decodeHeights({ bytes, encoding: source.encoding });
    if (heightTile !== 'damaged') decodedTiles.set(key, heightTile);
    return heightTile;
  });
}

export async function loadTerrain(
  tiles: TileStore,
  routes: RouteSet,
  source: TerrainSource,
): Promise<Result<Terrain, MapFailure>> {
  const layers = planHeightLayers(routes, source);
  const loads = layers
    .flatMap((layer) => layer.tiles)
    .map(async (tile) => ({ tile, result: await loadHeightTile(tiles, source, tile) }));
  const heightTiles = new Map<TileId, HeightTile | null>();
  for (const { tile, result } of await Promise.all(loads)) {
    if (!result.ok) return result;
    heightTiles.set(tile, result.value);
  }
  // A self-hosted server may answer with another size than the provider's, but all of its tiles must agree.
  const [sizePx = source.tileSizePx, ...otherSizesPx] = new Set(
    [...heightTiles.values()].flatMap((tile) => (tile ? Math.sqrt(tile.samples.length) : [])),
  );
  if (otherSizesPx.length > 0) return fail({ kind: 'unavailable' });
  const seaLevelTile = createSeaLevelTile(sizePx);
  return succeed(
    createTerrain(layers, createWorldSpace(routes.origin), (tile) => heightTiles.get(tile) ?? seaLevelTile),
  );
}
