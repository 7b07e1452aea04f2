import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildWorkout } from '../builders/buildWorkout';
import { startTileServer } from '../tileServer/startTileServer';
import { exportToMemory } from '../video/exportToMemory';
import { openVideo } from '../video/openVideo';

/** Few and small frames, since these tests do not judge the picture. */
const FORMAT = { shortSidePx: 90, fps: 2 };
const FRAME_COUNT = 20;

/** The encoder rejects the configurations for which `acceptsConfig` is false, asynchronously as a real one does. */
const LIMITED_ENCODER_SCRIPT = `
  const configure = VideoEncoder.prototype.configure;
  VideoEncoder.prototype.configure = function (config) {
    configure.call(this, (window.acceptsConfig?.(config) ?? true) ? config : { ...config, codec: 'unsupported' });
  };`;

let browser, tileServer, engine, storyboard;

const runExport = (options) => exportToMemory(engine.client, { storyboard, ...FORMAT, ...options });
const limitEncoder = (acceptsConfig) =>
  engine.page.evaluate(`void (window.acceptsConfig = ${acceptsConfig})`);

async function cancelHalfway(checkpointId) {
  const controller = new AbortController();
  const onProgress = ({ completedFrameCount }) =>
    completedFrameCount >= FRAME_COUNT / 2 && controller.abort();
  await runExport({ checkpointId, onProgress, signal: controller.signal });
}

beforeAll(async () => {
  [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
  engine = await openHeadlessEngine(browser, { initScript: LIMITED_ENCODER_SCRIPT });
  storyboard = buildStoryboard({
    workout: buildWorkout({ durationS: 600 }),
    mapProvider: tileServer.provider,
    project: { lengthMode: 'fixed', fixedS: 10, music: { kind: 'none' } },
  });
});

afterAll(async () => {
  await engine.close();
  await Promise.all([browser.close(), tileServer.close()]);
});

describe('a limited encoder', () => {
  afterEach(() => limitEncoder(undefined));

  test('that has only Baseline gives a Baseline video', async () => {
    await limitEncoder(({ codec }) => codec.startsWith('avc1.42'));
    const video = await openVideo(browser, (await runExport()).mp4);
    expect(video.videoConfig.codec).toMatch(/^avc1\.42/);
  });

  test('that needs whole macroblocks gives the nearest such size', async () => {
    await limitEncoder(({ width, height }) => width % 16 === 0 && height % 16 === 0);
    expect(await openVideo(browser, (await runExport()).mp4)).toMatchObject({ widthPx: 96, heightPx: 160 });
  });

  test('that accepts nothing is reported as unsupported', async () => {
    await limitEncoder(() => false);
    expect((await runExport()).result.failure).toEqual({ kind: 'encoderUnsupported' });
  });
});

describe('a checkpoint', () => {
  test('lets a new page finish the video without drawing its start again', async () => {
    await cancelHalfway('reloaded');
    await engine.client.call('pruneCheckpoints', ['reloaded']);
    const pageReady = new Promise((resolve) => engine.client.subscribe('ready', resolve));
    await Promise.all([engine.page.reload(), pageReady]);

    const { mp4, firstFrameIndex } = await runExport({ checkpointId: 'reloaded' });
    expect(firstFrameIndex).toBeGreaterThan(0);
    expect((await openVideo(browser, mp4)).frameCount).toBe(FRAME_COUNT);
  });

  test('is not used once the video has been edited', async () => {
    await cancelHalfway('edited');
    const edited = { ...storyboard, overlay: { ...storyboard.overlay, units: 'mi' } };
    expect((await runExport({ checkpointId: 'edited', storyboard: edited })).firstFrameIndex).toBe(0);
  });

  test('is gone after pruning', async () => {
    await cancelHalfway('pruned');
    await engine.client.call('pruneCheckpoints', []);
    expect((await runExport({ checkpointId: 'pruned' })).firstFrameIndex).toBe(0);
  });
});

test('exports that are requested together run one after the other', async () => {
  const names = [];
  await Promise.all(['first', 'second'].map((name) => runExport({ onProgress: () => names.push(name) })));
  expect(names.indexOf('second')).toBe(names.lastIndexOf('first') + 1);
});
