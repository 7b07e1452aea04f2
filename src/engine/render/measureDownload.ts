import type { PixelSize } from '../../core/basics/frameGeometry';
import { succeed, type Result } from '../../core/basics/Result';
import type { MapFailure } from '../../core/maps/MapProvider';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { TileDownload } from '../../protocol/StoryboardApi';
import { getFrameCount } from '../../protocol/videoFormat';
import type { TileStore } from '../tiles/TileStore';
import { listDistinctTiles, loadFlyover } from './loadFlyover';

/** A longer video is sampled, which misses only the few tiles that are glimpsed between two samples. */
const MAX_SAMPLED_FRAMES = 1800;

export async function measureDownload(
  tiles: TileStore,
  storyboard: Storyboard,
  size: PixelSize,
  fps: number,
): Promise<Result<TileDownload, MapFailure>> {
  const flyover = await loadFlyover(tiles, storyboard);
  if (!flyover.ok) return flyover;

  const frameCount = getFrameCount(storyboard.timeline.durationS, fps);
  const frameStep = Math.ceil(frameCount / MAX_SAMPLED_FRAMES);
  const timesS = Array.from(
    { length: Math.ceil(frameCount / frameStep) },
    (_, index) => (index * frameStep) / fps,
  );
  const plannedTiles = listDistinctTiles(
    timesS.flatMap((videoS) => flyover.value.computeView(videoS, size).imageryTiles),
  );

  const source = storyboard.map.imagery;
  const missingTiles = await tiles.listMissingTiles(source, plannedTiles);
  const probe = missingTiles[0] && (await tiles.getTile(source, missingTiles[0]));
  if (probe && !probe.ok) return probe;
  return succeed({
    tileCount: plannedTiles.length,
    missingTileCount: missingTiles.length,
    missingBytes: missingTiles.length * source.typicalTileBytes,
  });
}
