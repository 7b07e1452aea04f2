import type { PixelSize } from '../../core/basics/frameGeometry';
import { succeed, type Result } from '../../core/basics/Result';
import type { VideoS } from '../../core/basics/units';
import type { Flight } from '../../core/camera/Flight';
import { planFlight } from '../../core/camera/planFlight';
import { getTileKey, type TileId } from '../../core/geo/TileId';
import type { MapFailure } from '../../core/maps/MapProvider';
import { computeFrame } from '../../core/storyboard/computeFrame';
import type { Frame } from '../../core/storyboard/Frame';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import { createPatchSelector, type Patch, type PatchSelector } from '../../core/terrain/createPatchSelector';
import type { Terrain } from '../../core/terrain/createTerrain';
import { drapePath, type LineSpan } from '../../core/terrain/drapePath';
import type { TileStore } from '../tiles/TileStore';
import { loadTerrain } from './loadTerrain';

/** One frame at one size, with the ground that it shows. */
export interface View {
  readonly frame: Frame;
  readonly size: PixelSize;
  readonly patches: readonly Patch[];
  readonly imageryTiles: readonly TileId[];
}

/** A storyboard with its terrain loaded and its flight planned. It needs no GL context. */
export interface Flyover {
  readonly terrain: Terrain;
  readonly lines: readonly (readonly LineSpan[])[];
  readonly flight: Flight;
  computeView(videoS: VideoS, size: PixelSize): View;
}

/** What depends on the routes alone, and so survives most edits. */
interface Landscape extends Pick<Flyover, 'terrain' | 'lines'> {
  readonly key: string;
  readonly selectPatches: PatchSelector;
}

let lastLandscape: Landscape | null = null;

async function loadLandscape(
  tiles: TileStore,
  { routes, map }: Storyboard,
): Promise<Result<Landscape, MapFailure>> {
  const key = `${routes.id} ${map.terrain.urlTemplate}`;
  if (lastLandscape?.key === key) return succeed(lastLandscape);
  const terrain = await loadTerrain(tiles, routes, map.terrain);
  if (!terrain.ok) return terrain;
  lastLandscape = {
    key,
    terrain: terrain.value,
    lines: routes.paths.map((path) => drapePath(path, terrain.value)),
    selectPatches: createPatchSelector(terrain.value),
  };
  return succeed(lastLandscape);
}

export function listDistinctTiles(tiles: readonly TileId[]): TileId[] {
  return [...new Map(tiles.map((tile) => [getTileKey(tile), tile])).values()];
}

export async function loadFlyover(
  tiles: TileStore,
  storyboard: Storyboard,
): Promise<Result<Flyover, MapFailure>> {
  const landscape = await loadLandscape(tiles, storyboard);
  if (!landscape.ok) return landscape;
  const { terrain, lines, selectPatches } = landscape.value;
  const flight = planFlight(storyboard, terrain);

  return succeed({
    terrain,
    lines,
    flight,
    computeView(videoS, size) {
      const frame = computeFrame(storyboard, flight, terrain, videoS);
      const patches = selectPatches(frame.pose, size, storyboard.map.imagery);
      return {
        frame,
        size,
        patches,
        imageryTiles: listDistinctTiles(patches.flatMap((patch) => patch.imagery)),
      };
    },
  });
}
