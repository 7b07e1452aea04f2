import path from 'node:path';
import { getPixelSize } from '../src/core/basics/frameGeometry';
import type { MapProvider } from '../src/core/maps/MapProvider';
import { setDestination } from '../src/core/project/lengthEdits';
import { applyLook, LOOK_IDS } from '../src/core/project/looks';
import { compileStoryboard } from '../src/core/storyboard/compileStoryboard';
import type { Storyboard } from '../src/core/storyboard/Storyboard';
import { loadFlyover } from '../src/engine/render/loadFlyover';
import { getMomentTime, type Moment } from '../src/flows/editor/createPickerThumbnails';
import { uncachedTiles } from '../test/tileServer/uncachedTiles';
import { loadStoryboardInput } from './commands/loadStoryboardInput';

const SAMPLE_PATH = path.resolve(__dirname, '../assets/sample/mountain-run.gpx');
/** The preview's refinement steps in the phone frame. The last also covers a picker's thumbnail. */
const SHORT_SIDES_PX = [96, 256];

async function requestTiles(storyboard: Storyboard, moment: Moment): Promise<void> {
  const flyover = await loadFlyover(uncachedTiles, storyboard);
  if (!flyover.ok) throw new Error(`loadFlyover failed with ${flyover.failure.kind}`);
  for (const shortSidePx of SHORT_SIDES_PX) {
    const size = getPixelSize(storyboard.camera.aspect, shortSidePx);
    const { imageryTiles } = flyover.value.computeView(getMomentTime(storyboard, moment), size);
    await Promise.all(imageryTiles.map((tile) => uncachedTiles.getTile(storyboard.map.imagery, tile)));
  }
}

/** Requests the tiles of the sample's first pictures, so that the stand-in has drawn them before the app asks. */
export async function warmSampleTiles(mapProvider: MapProvider): Promise<void> {
  const input = await loadStoryboardInput({
    workoutPath: SAMPLE_PATH,
    crewPaths: [],
    settings: [],
    tier: 'free',
    mapProvider,
  });
  const project = setDestination('story')(input.project);
  for (const lookId of LOOK_IDS) {
    await requestTiles(compileStoryboard({ ...input, project: applyLook(lookId)(project) }), 'poster');
  }
  await requestTiles(compileStoryboard({ ...input, project }), 'flight');
}
