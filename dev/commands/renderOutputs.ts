import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { succeed, type Result } from '../../src/core/basics/Result';
import { createTranslator } from '../../src/core/language/Translator';
import type { ExportSettings } from '../../src/core/project/Project';
import type { Storyboard } from '../../src/core/storyboard/Storyboard';
import type { EngineClient } from '../../src/flows/engineClient/EngineClient';
import { getFailureMessage } from '../../src/flows/export/getFailureMessage';
import { streamVideo, type StreamFailure } from '../../src/flows/export/streamVideo';
import type { ExportProgress } from '../../src/protocol/ExportApi';
import { describePlan } from './describePlan';

export interface RenderJob extends Pick<ExportSettings, 'res' | 'fps'> {
  readonly engine: EngineClient;
  readonly storyboard: Storyboard;
}

const PROGRESS_STEP_PERCENT = 10;

/** Returns the value, or throws the message that the app shows for the failure. */
export function unwrapResult<Value>(result: Result<Value, StreamFailure>): Value {
  if (result.ok) return result.value;
  throw new Error(createTranslator('en')(getFailureMessage(result.failure.kind).title));
}

function createProgressLogger() {
  let nextPercent = 0;
  return ({ completedFrameCount, frameCount }: ExportProgress) => {
    const percent = Math.floor((100 * completedFrameCount) / frameCount);
    if (percent < nextPercent) return;
    nextPercent = percent + PROGRESS_STEP_PERCENT;
    console.error(`${percent}% (${completedFrameCount} of ${frameCount} frames)`);
  };
}

/** A failed render leaves any earlier file at `outputPath` as it was. */
export async function writeVideo(
  { engine, storyboard, res, fps }: RenderJob,
  outputPath: string,
): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  const partialPath = `${outputPath}.partial`;
  const file = await open(partialPath, 'w');
  async function writeAt(position: number, bytes: Uint8Array) {
    await file.write(bytes, 0, bytes.length, position);
    return succeed();
  }
  try {
    const options = { storyboard, shortSidePx: res, fps, onProgress: createProgressLogger() };
    unwrapResult(await streamVideo(engine, { writeAt }, options).finally(() => file.close()));
    await rename(partialPath, outputPath);
    console.log(outputPath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

export async function writeFrames(
  { engine, storyboard, res }: RenderJob,
  times: readonly string[],
  outputDirectory: string,
): Promise<void> {
  const { durationS } = storyboard.timeline;
  const invalidTime = times.find((time) => !/^\d+(\.\d+)?$/.test(time) || Number(time) > durationS);
  if (invalidTime !== undefined)
    throw new Error(`--frames: "${invalidTime}" is not a time from 0 to ${durationS}`);

  await mkdir(outputDirectory, { recursive: true });
  const reference = unwrapResult(await engine.uploadStoryboard({ ...storyboard, soundtrack: null }));
  for (const time of times) {
    const still = await engine.call('renderStill', {
      storyboard: reference,
      videoS: Number(time),
      shortSidePx: res,
      mimeType: 'image/png',
    });
    const outputPath = path.join(outputDirectory, `${time}.png`);
    await writeFile(outputPath, unwrapResult(still), 'base64');
    console.log(outputPath);
  }
}

export async function printPlan({ engine, storyboard, fps }: RenderJob): Promise<void> {
  const reference = unwrapResult(await engine.uploadStoryboard({ ...storyboard, soundtrack: null }));
  const poses = unwrapResult(await engine.call('listPoses', { storyboard: reference, fps }));
  console.log(JSON.stringify(describePlan(storyboard, poses, fps)));
}
