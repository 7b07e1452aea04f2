import { getAt, lerp } from '../basics/interpolation';
import { getTileKey, type TileId } from '../geo/TileId';
import { createWorldSpace, type PlanePoint, type WorldSpace } from '../geo/WorldSpace';
import type { TerrainSource } from '../maps/MapProvider';
import type { RoutePath, RouteSet } from '../route/RouteSet';

/** The height tiles of one zoom that lie within half a tile of the routes. */
export interface HeightLayer {
  readonly zoom: number;
  readonly tiles: readonly TileId[];
}

/** Finer samples than this add nothing that the terrain mesh can show. */
const MIN_SAMPLE_SPACING_M = 9;
/** Bounds the download and the memory for a route of any length. */
const MAX_FINEST_LAYER_SAMPLES = 20 * 512 * 512;
/** Each layer has a quarter of the previous layer's resolution and reaches four times as far. */
const LAYER_ZOOM_STEP = 2;
/** The coarsest layer reaches to where the haze hides the ground, also when the whole route is in view. */
const MIN_REACH_M = 35_000;
const REACH_PER_ROUTE_RADIUS = 20;
const POINTS_PER_TILE = 4;

/** Points at most about `spacingM` apart, across hidden stretches too, since the camera flies over them. */
function resamplePath(path: RoutePath, spacingM: number): PlanePoint[] {
  const points: PlanePoint[] = [];
  path.xM.forEach((xM, index) => {
    const yM = getAt(path.yM, index);
    const previous = points.at(-1) ?? { xM, yM };
    const stepCount = Math.max(
      index === 0 ? 1 : 0,
      Math.round(Math.hypot(xM - previous.xM, yM - previous.yM) / spacingM),
    );
    for (let step = 1; step <= stepCount; step++) {
      points.push({
        xM: lerp(previous.xM, xM, step / stepCount),
        yM: lerp(previous.yM, yM, step / stepCount),
      });
    }
  });
  return points;
}

function createLayer(paths: readonly RoutePath[], world: WorldSpace, zoom: number): HeightLayer {
  const tileCount = 2 ** zoom;
  const tileSizeM = world.worldSizeM / tileCount;
  const tiles = new Map<number, TileId>();
  for (const point of paths.flatMap((path) => resamplePath(path, tileSizeM / POINTS_PER_TILE))) {
    // The four tiles around the nearest tile corner reach at least half a tile from the point.
    const cornerX = Math.round(world.origin.x * tileCount + point.xM / tileSizeM);
    const cornerY = Math.round(world.origin.y * tileCount - point.yM / tileSizeM);
    for (const y of [cornerY - 1, cornerY].filter((row) => row >= 0 && row < tileCount)) {
      for (const x of [cornerX - 1, cornerX]) tiles.set(getTileKey({ zoom, x, y }), { zoom, x, y });
    }
  }
  return { zoom, tiles: [...tiles.values()] };
}

function getRouteRadiusM(paths: readonly RoutePath[]): number {
  return Math.max(
    ...paths.flatMap((path) => [path.xM, path.yM]).map((valuesM) => Math.max(...valuesM.map(Math.abs))),
  );
}

/** All the heights that a video needs, finest layer first. They depend on the routes alone, not on the camera. */
export function planHeightLayers(routes: RouteSet, source: TerrainSource): HeightLayer[] {
  const world = createWorldSpace(routes.origin);
  const maxTileCount = MAX_FINEST_LAYER_SAMPLES / source.tileSizePx ** 2;
  const maxZoom = Math.min(
    source.maxZoom,
    Math.floor(Math.log2(world.worldSizeM / source.tileSizePx / MIN_SAMPLE_SPACING_M)),
  );
  let finestZoom = maxZoom;
  while (finestZoom > 0 && createLayer(routes.paths, world, finestZoom).tiles.length > maxTileCount)
    finestZoom--;

  const reachM = Math.max(MIN_REACH_M, REACH_PER_ROUTE_RADIUS * getRouteRadiusM(routes.paths));
  const layers: HeightLayer[] = [];
  for (let zoom = finestZoom; zoom >= 0; zoom -= LAYER_ZOOM_STEP) {
    layers.push(createLayer(routes.paths, world, zoom));
    if (world.worldSizeM / 2 ** zoom / 2 >= reachM) break;
  }
  return layers;
}
