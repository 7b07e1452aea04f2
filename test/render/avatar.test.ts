import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { COLOR_SLOTS, DEFAULT_AVATAR } from '../../src/core/athlete/Avatar';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildTriathlonOptions } from '../builders/buildTriathlonOptions';
import { buildWorkout } from '../builders/buildWorkout';
import { createStandInProvider } from '../tileServer/createStandInProvider';
import { startTileServer } from '../tileServer/startTileServer';
import { measureMagenta } from '../video/measureMagenta';
import { getMeanDifference } from '../video/pictures';
import { renderPicture } from '../video/renderPicture';

const SHORT_SIDE_PX = 300;
const MAGENTA_COLORS = Object.fromEntries(COLOR_SLOTS.map((slot) => [slot, '#FF00FF']));
const triathlon = buildWorkout(buildTriathlonOptions());

let browser, tileServer, engine;

function buildTriathlonStoryboard({ colors, ...choices }) {
  const avatar = { ...DEFAULT_AVATAR, colors: { ...DEFAULT_AVATAR.colors, ...colors } };
  return buildStoryboard({
    workout: triathlon,
    mapProvider: createStandInProvider(tileServer.url),
    project: { aspect: '1:1', avatar, ...choices },
  });
}

function renderLeg(storyboard, sport) {
  const clip = storyboard.athletes[0].activities.findLast(
    (activity) => activity.action === 'move' && activity.sport === sport,
  );
  return renderPicture(engine.client, storyboard, { videoS: clip.startS + 3, shortSidePx: SHORT_SIDE_PX });
}

beforeAll(async () => {
  [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
  engine = await openHeadlessEngine(browser);
});

afterAll(() => Promise.all([browser?.close(), tileServer?.close()]));

describe.each(['avatar3d', 'avatar2d'])('%s', (marker) => {
  test.each([
    { camera: 'follow', cameraDistance: -1 },
    { camera: 'overview', cameraDistance: 1 },
  ])('is 11 to 17% of the short side tall under the $camera camera', async (choices) => {
    const picture = await renderLeg(
      buildTriathlonStoryboard({ marker, colors: MAGENTA_COLORS, ...choices }),
      'run',
    );
    const heightShare = measureMagenta(picture).heightPx / SHORT_SIDE_PX;
    expect(heightShare).toBeGreaterThan(0.11);
    expect(heightShare).toBeLessThan(0.17);
  });

  test("has its bike in a triathlon's ride and in no other leg", async () => {
    const storyboard = buildTriathlonStoryboard({ marker, camera: 'overview', colors: { bike: '#FF00FF' } });
    const pictures = await Promise.all(['swim', 'ride', 'run'].map((sport) => renderLeg(storyboard, sport)));
    expect(pictures.map((picture) => measureMagenta(picture).pixelCount > 0)).toEqual([false, true, false]);
  });

  test('is drawn the same whichever frame came before', async () => {
    const storyboard = buildTriathlonStoryboard({ marker, camera: 'overview' });
    const first = await renderLeg(storyboard, 'run');
    await renderLeg(storyboard, 'swim');
    expect(getMeanDifference(await renderLeg(storyboard, 'run'), first)).toBe(0);
  });
});
