import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { ASPECTS } from '../../src/core/basics/frameGeometry';
import { CAMERA_MODES } from '../../src/core/camera/Flight';
import { readWorkout } from '../../src/core/formats/readWorkout';
import { buildStoryboard } from '../builders/buildStoryboard';
import { startTileServer } from '../tileServer/startTileServer';
import { expectFlightLimits } from './expectFlightLimits';
import { buildMountains } from './grounds';
import { loadGround } from './loadGround';
import { measureFlight } from './measureFlight';
import { arbitraryFlightCase, buildFlightCase } from './randomFlights';

const { WORKOUT_CORPUS, TILE_PACK } = process.env;
const SAMPLE_PATH = path.join(__dirname, '../../assets/sample/mountain-run.gpx');
const STORY_LENGTH = { lengthMode: 'fixed', fixedS: 30 } as const;
const corpusFileNames = WORKOUT_CORPUS
  ? readdirSync(WORKOUT_CORPUS).filter((name) => /\.(gpx|tcx|fit|gz)$/.test(name))
  : [];

test('400 random routes over steep ground keep every limit', () => {
  fc.assert(
    fc.property(arbitraryFlightCase, (flightCase) => {
      const { storyboard, ground } = buildFlightCase(flightCase);
      expectFlightLimits(measureFlight(storyboard, ground));
    }),
    { seed: 400, numRuns: 400, endOnFailure: true },
  );
});

test.for(corpusFileNames)('%s keeps every limit over steep ground', async (fileName, { skip }) => {
  const { ok, value: workout } = await readWorkout(readFileSync(path.join(WORKOUT_CORPUS, fileName)));
  skip(!ok, 'the file has no route');
  const ground = buildMountains(corpusFileNames.indexOf(fileName));
  for (const project of [{}, ...CAMERA_MODES.map((camera) => ({ camera, ...STORY_LENGTH }))]) {
    expectFlightLimits(measureFlight(buildStoryboard({ workout, project }), ground));
  }
});

test.skipIf(!TILE_PACK)('the sample keeps every limit over its real heights', async () => {
  const server = await startTileServer({ packDirectory: TILE_PACK });
  onTestFinished(() => server.close());
  const { value: workout } = await readWorkout(readFileSync(SAMPLE_PATH));
  const ground = await loadGround(buildStoryboard({ workout }).routes, server.provider.terrain);
  expect(ground.getHeightM(0, 0)).toBeGreaterThan(1000);
  for (const camera of CAMERA_MODES) {
    for (const aspect of ASPECTS) {
      expectFlightLimits(measureFlight(buildStoryboard({ workout, project: { camera, aspect } }), ground));
    }
  }
});
