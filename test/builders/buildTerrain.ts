import type { LatLon } from '../../src/core/geo/LatLon';
import { getTileKey, type TileId } from '../../src/core/geo/TileId';
import { createWorldSpace } from '../../src/core/geo/WorldSpace';
import type { RoutePath, RouteSet } from '../../src/core/route/RouteSet';
import { createTerrain } from '../../src/core/terrain/createTerrain';
import { decodeHeightTile } from '../../src/core/terrain/HeightTile';
import { planHeightLayers } from '../../src/core/terrain/planHeightLayers';
import { getTileSquare } from '../../src/core/terrain/tileBounds';
import { LINK } from '../../src/core/workout/Track';

export const TERRAIN_SOURCE = {
  urlTemplate: '',
  tileSizePx: 128,
  maxZoom: 14,
  maxCacheAgeS: 0,
  typicalTileBytes: 0,
  encoding: 'mapbox',
} as const;

/** A path through `[xM, yM]` points, one a second. */
export function buildPath(
  points: readonly (readonly number[])[],
  links: Record<number, number> = {},
): RoutePath {
  return {
    timeS: points.map((_, index) => index),
    xM: points.map(([xM]) => xM),
    yM: points.map(([, yM]) => yM),
    link: points.map((_, index) => links[index] ?? (index === 0 ? LINK.none : LINK.solid)),
  };
}

/** Terrain around a short route, decoded from Mapbox-encoded tiles of `getTrueHeightM`. */
export function buildTerrain(
  getTrueHeightM: (xM: number, yM: number) => number,
  origin: LatLon = { latDeg: 47, lonDeg: 9 },
) {
  const world = createWorldSpace(origin);
  const routes = {
    origin,
    paths: [
      buildPath([
        [-1000, 0],
        [1000, 0],
      ]),
    ],
  } as unknown as RouteSet;
  const sizePx = TERRAIN_SOURCE.tileSizePx;

  function encodeTile(tile: TileId) {
    const { westM, northM, sizeM } = getTileSquare(tile, world);
    const pixels = Buffer.alloc(sizePx * sizePx * 3);
    for (let index = 0; index < sizePx * sizePx; index++) {
      const xM = westM + (((index % sizePx) + 0.5) * sizeM) / sizePx;
      const yM = northM - ((Math.floor(index / sizePx) + 0.5) * sizeM) / sizePx;
      pixels.writeUIntBE(Math.round((Math.max(-400, getTrueHeightM(xM, yM)) + 10_000) * 10), index * 3, 3);
    }
    return decodeHeightTile(pixels, 3, 'mapbox');
  }

  const layers = planHeightLayers(routes, TERRAIN_SOURCE);
  const tiles = new Map(
    layers.flatMap((layer) => layer.tiles).map((tile) => [getTileKey(tile), encodeTile(tile)]),
  );
  return createTerrain(layers, world, (tile) => tiles.get(getTileKey(tile)));
}
