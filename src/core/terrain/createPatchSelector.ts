import { LRUCache } from 'lru-cache';
import type { PixelSize } from '../basics/frameGeometry';
import { getFraction } from '../basics/interpolation';
import { getFocalLength, type CameraPose } from '../geo/CameraPose';
import { getAncestorTile, getTileKey, type TileId } from '../geo/TileId';
import type { WorldPoint } from '../geo/WorldSpace';
import type { ImagerySource } from '../maps/MapProvider';
import type { Terrain } from './createTerrain';
import { getFrustumNormals, type FrustumNormals } from './getFrustumNormals';
import { measureTileBounds, type TileBounds } from './tileBounds';
import { getViewRange } from './viewRange';

/** A leaf of the terrain quadtree. */
export interface Patch {
  readonly tile: TileId;
  /** At 0 the patch has its parent's shape and imagery, at 1 its own, so detail never pops in. */
  readonly detail: number;
  /** One imagery tile, or two (the finer first) while `detail` cross-fades them. */
  readonly imagery: readonly [TileId] | readonly [TileId, TileId];
  readonly distanceM: number;
  /** The least factor by which any of the patch's ground is shortened on screen. It is large on a distant plain. */
  readonly foreshortening: number;
}

/** Returns the visible patches, nearest first. A pure function of its arguments. */
export type PatchSelector = (pose: CameraPose, size: PixelSize, source: ImagerySource) => Patch[];

/** A patch fades in as its parent's texels, at the patch's nearest point, grow from and to this size. */
const FADE_START_TEXEL_PX = 1.45;
const FADE_END_TEXEL_PX = 1.7;
/** Ground beyond this many focus distances is foreshortened and hazy, so it gets fewer texels per pixel. */
const FULL_DETAIL_FOCUS_RATIO = 1.3;
const FAR_DETAIL_EXPONENT = 0.3;
/** Ground that is foreshortened more than this is drawn from mipmaps, so a coarser tile gives the same picture. */
const MAX_TEXEL_ELONGATION = 2.2;
/** At most this much of a labelled tile spans the frame's short side, which keeps its labels readable. */
const LABELLED_TILES_PER_FRAME = 0.9;
/** The mesh is refined to this zoom even where the imagery ends sooner. */
const MIN_MESH_ZOOM = 15;
const BOUNDS_CACHE_SIZE = 4000;

function isInFrustum(bounds: TileBounds, eye: WorldPoint, normals: FrustumNormals): boolean {
  return normals.every((normal) => {
    const xM = normal[0] > 0 ? bounds.westM + bounds.sizeM : bounds.westM;
    const yM = normal[1] > 0 ? bounds.northM : bounds.northM - bounds.sizeM;
    const zM = normal[2] > 0 ? bounds.maxHeightM : bounds.minHeightM;
    return normal[0] * (xM - eye.xM) + normal[1] * (yM - eye.yM) + normal[2] * (zM - eye.zM) >= 0;
  });
}

function getDistanceToBoundsM(bounds: TileBounds, eye: WorldPoint): number {
  return Math.hypot(
    Math.max(bounds.westM - eye.xM, 0, eye.xM - bounds.westM - bounds.sizeM),
    Math.max(bounds.northM - bounds.sizeM - eye.yM, 0, eye.yM - bounds.northM),
    Math.max(bounds.minHeightM - eye.zM, 0, eye.zM - bounds.maxHeightM),
  );
}

function getForeshortening(bounds: TileBounds, eye: WorldPoint, distanceM: number): number {
  return 1 / (Math.abs(eye.zM - bounds.minHeightM) / distanceM + bounds.maxSlope);
}

function listChildren({ zoom, x, y }: TileId): TileId[] {
  return [0, 1, 2, 3].map((quadrant) => ({
    zoom: zoom + 1,
    x: 2 * x + (quadrant & 1),
    y: 2 * y + (quadrant >> 1),
  }));
}

function selectImagery(tile: TileId, detail: number, maxZoom: number): Patch['imagery'] {
  if (tile.zoom > maxZoom) return [getAncestorTile(tile, maxZoom)];
  if (detail === 1) return [tile];
  const parent = getAncestorTile(tile, tile.zoom - 1);
  return detail === 0 ? [parent] : [tile, parent];
}

export function createPatchSelector(terrain: Terrain): PatchSelector {
  const boundsCache = new LRUCache<number, TileBounds, TileId>({
    max: BOUNDS_CACHE_SIZE,
    memoMethod: (_key, _stale, { context: tile }) => measureTileBounds(tile, terrain),
  });

  return (pose, size, source) => {
    const normals = getFrustumNormals(pose, size);
    const { farM } = getViewRange(pose);
    const shortSidePx = Math.min(size.widthPx, size.heightPx);
    const labelScale = source.hasLabels
      ? Math.min(1, (LABELLED_TILES_PER_FRAME * source.tileSizePx) / shortSidePx)
      : 1;
    const focalLengthPx = getFocalLength(pose.verticalFovDeg, size.heightPx) * labelScale;
    const maxZoom = Math.max(source.maxZoom, MIN_MESH_ZOOM);
    const patches: Patch[] = [];

    function visitTile(tile: TileId, maxTexelPx: number) {
      const bounds = boundsCache.memo(getTileKey(tile), { context: tile });
      const distanceM = getDistanceToBoundsM(bounds, pose.eye);
      if (distanceM > farM || !isInFrustum(bounds, pose.eye, normals)) return;

      const farFactor =
        Math.max(1, distanceM / (FULL_DETAIL_FOCUS_RATIO * pose.focusDistanceM)) ** FAR_DETAIL_EXPONENT;
      const foreshortening = getForeshortening(bounds, pose.eye, distanceM);
      const coarsening = Math.max(farFactor, foreshortening / MAX_TEXEL_ELONGATION);
      // The limit keeps a patch that is steeper than its parent from skipping its fade.
      const texelPx = Math.min(
        maxTexelPx,
        ((bounds.sizeM / source.tileSizePx) * focalLengthPx) / (distanceM * coarsening),
      );
      if (texelPx > FADE_START_TEXEL_PX && tile.zoom < maxZoom) {
        for (const child of listChildren(tile)) visitTile(child, texelPx / 2);
        return;
      }
      const detail = tile.zoom === 0 ? 1 : getFraction(2 * texelPx, FADE_START_TEXEL_PX, FADE_END_TEXEL_PX);
      patches.push({
        tile,
        detail,
        distanceM,
        foreshortening,
        imagery: selectImagery(tile, detail, source.maxZoom),
      });
    }

    // The neighbouring copies of the world serve routes near the date line.
    const worldIndex = Math.floor(terrain.world.origin.x);
    for (const x of [worldIndex - 1, worldIndex, worldIndex + 1]) visitTile({ zoom: 0, x, y: 0 }, Infinity);
    return patches.sort((first, second) => first.distanceM - second.distanceM);
  };
}
