import { parseArgs } from 'node:util';
import { createMapboxProvider } from '../../src/adapters/maps/createMapboxProvider';
import { describeLock } from '../../src/core/entitlement/describeLock';
import { reviewExport } from '../../src/core/entitlement/reviewExport';
import { createTranslator } from '../../src/core/language/Translator';
import type { MapProvider } from '../../src/core/maps/MapProvider';
import { isRouteFullyHidden } from '../../src/core/project/privacyChoice';
import { compileStoryboard, type StoryboardInput } from '../../src/core/storyboard/compileStoryboard';
import { startTileServer } from '../../test/tileServer/startTileServer';
import { launchChromium } from '../headless/launchChromium';
import { openHeadlessEngine } from '../headless/openHeadlessEngine';
import { loadStoryboardInput } from './loadStoryboardInput';
import { printPlan, writeFrames, writeVideo, type RenderJob } from './renderOutputs';

const USAGE = `usage: npm run -s render -- FILE [--crew FILE]... [--set KEY=VALUE]... [--pro] [--tiles URL] OUTPUT
OUTPUT: --out X.mp4 | --frames 0,5.5,12 --out DIR | --plan`;
const FRESH_INSTALL_HD_CREDITS = 1;
/** Any server but Mapbox's accepts this. */
const PLACEHOLDER_TOKEN = 'pk.render';

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      crew: { type: 'string', multiple: true, default: [] },
      set: { type: 'string', multiple: true, default: [] },
      pro: { type: 'boolean' },
      tiles: { type: 'string' },
      out: { type: 'string' },
      frames: { type: 'string' },
      plan: { type: 'boolean' },
    },
  });
  const [workoutPath, ...extraPaths] = positionals;
  if (!workoutPath || extraPaths.length > 0 || Boolean(values.out) === Boolean(values.plan))
    throw new Error(USAGE);
  return { ...values, workoutPath };
}

type CommandLine = ReturnType<typeof parseCommandLine>;

function assertExportAllowed(input: StoryboardInput, durationS: number): void {
  const t = createTranslator('en');
  if (isRouteFullyHidden(input)) throw new Error(t('route.privacy.nothingVisible'));
  const review = reviewExport({ ...input, durationS, hdCreditCount: FRESH_INSTALL_HD_CREDITS });
  if (review.ok) return;
  if (review.failure.kind === 'tooLong') throw new Error(t('export.blocked.tooLong'));
  throw new Error(
    `${t('export.blocked.locked')}: ${review.failure.locks.map((lock) => describeLock(lock, t).name).join(', ')}`,
  );
}

function writeOutput(job: RenderJob, { out, frames }: CommandLine): Promise<void> {
  if (!out) return printPlan(job);
  return frames ? writeFrames(job, frames.split(','), out) : writeVideo(job, out);
}

async function renderWorkout(commandLine: CommandLine, mapProvider: MapProvider): Promise<void> {
  const { workoutPath, crew, set, pro } = commandLine;
  const input = await loadStoryboardInput({
    workoutPath,
    crewPaths: crew,
    settings: set,
    tier: pro ? 'pro' : 'free',
    mapProvider,
  });
  const storyboard = compileStoryboard(input);
  assertExportAllowed(input, storyboard.timeline.durationS);

  const browser = await launchChromium();
  try {
    const engine = await openHeadlessEngine(browser);
    const { res, fps } = input.project;
    await writeOutput({ engine: engine.client, storyboard, res, fps }, commandLine).finally(() =>
      engine.close(),
    );
  } finally {
    await browser.close();
  }
}

async function runCommand(): Promise<void> {
  const commandLine = parseCommandLine();
  if (commandLine.tiles) {
    const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? PLACEHOLDER_TOKEN;
    return renderWorkout(commandLine, createMapboxProvider({ token, baseUrl: commandLine.tiles }));
  }
  const tileServer = await startTileServer({ packDirectory: process.env.TILE_PACK });
  await renderWorkout(commandLine, tileServer.provider).finally(() => tileServer.close());
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
