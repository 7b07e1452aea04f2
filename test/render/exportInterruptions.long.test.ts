import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { AMPLE_FREE_BYTES } from '../../dev/standIns/base/DeviceState';
import { createTranslator } from '../../src/core/language/Translator';
import { getFailureMessage } from '../../src/flows/export/getFailureMessage';
import { buildExportDevice, buildExporting } from '../builders/buildExporting';
import { buildWorkout } from '../builders/buildWorkout';
import { startTileServer } from '../tileServer/startTileServer';
import { openVideo } from '../video/openVideo';
import { getMeanDifference } from '../video/pictures';
import { CONTEXT_LOSS_SCRIPT } from './contextLossScript';

const SEED = Number(process.env.INTERRUPTION_SEED ?? 8);
const FPS = 12;
const PROJECT = { lengthMode: 'fixed', fixedS: 20, res: 108, fps: FPS };
const FRAME_COUNT = PROJECT.fixedS * FPS;

/** Logs the frames given to the video encoder, across reloads, and provides the faults that arise inside the page. */
const FAULT_SCRIPT = `
  window.VideoEncoder &&= class extends VideoEncoder {
    constructor(callbacks) {
      super(callbacks);
      sessionStorage.removeItem('firstFrameIndex');
      window.failEncoder = () => {
        this.close();
        callbacks.error(new DOMException('The codec was reclaimed.', 'QuotaExceededError'));
      };
    }
    encode(frame, options) {
      super.encode(frame, options);
      sessionStorage.lastFrameIndex = Math.round((frame.timestamp * ${FPS}) / 1e6);
      sessionStorage.firstFrameIndex ??= sessionStorage.lastFrameIndex;
    }
  };
  ${CONTEXT_LOSS_SCRIPT}`;

let browser, tileServer, engine, postToPage, device, app, expectedVideo;

/** Starts new flows and a new engine page. The previous flows hear nothing more, as when their process is killed. */
async function relaunchApp() {
  const engineUrl = engine.page.url();
  app = null;
  await engine.page.goto('about:blank');
  app = await buildExporting(device);
  app.engines.background.endpoint.attach(postToPage);
  await engine.page.goto(engineUrl);
}

async function startExportOnNewDevice() {
  device = await buildExportDevice(tileServer.provider);
  await relaunchApp();
  await app.engines.background.call('clearTileCache');
  await app.openProject(PROJECT, buildWorkout({ sport: 'ride', intervalS: 5 }));
  return (await app.exporting.startExport()).value;
}

async function waitForVideo(exportId) {
  expect(await app.waitForResult(exportId)).toMatchObject({ state: 'done' });
  const [file] = device.galleryFiles.get();
  return openVideo(browser, new Uint8Array(await file.arrayBuffer()));
}

const INTERRUPTED = 'Your video was interrupted';
const FAULTS = [
  { failureKind: 'appKilled', message: 'Flyover was closed', inject: relaunchApp },
  { failureKind: 'engineLost', message: INTERRUPTED, inject: () => engine.page.reload() },
  { failureKind: 'contextLost', message: INTERRUPTED, inject: () => engine.page.evaluate('loseContext()') },
  { failureKind: 'encoderFailed', message: INTERRUPTED, inject: () => engine.page.evaluate('failEncoder()') },
  { failureKind: 'diskFull', message: 'Not enough storage', inject: () => device.freeBytes.set(0) },
  {
    failureKind: 'offline',
    message: 'Map needs a connection',
    inject: () => tileServer.setConditions({ fault: { reply: 'disconnect' } }),
    // Tiles are fetched ahead, so a later loss of the network would not interrupt the export.
    maxPercent: 30,
  },
].map(({ maxPercent = 75, ...fault }, index) => ({
  ...fault,
  percent: fc.sample(fc.noBias(fc.integer({ min: 15, max: maxPercent })), { seed: SEED, numRuns: index + 1 })[
    index
  ],
}));

beforeAll(async () => {
  [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
  const endpoint = {
    attach: (postMessage) => (postToPage = postMessage),
    receiveMessage: (text) => app?.engines.background.endpoint.receiveMessage(text),
    detach() {},
  };
  engine = await openHeadlessEngine(browser, { client: { endpoint }, initScript: FAULT_SCRIPT });
  expectedVideo = await waitForVideo(await startExportOnNewDevice());
});

afterAll(async () => {
  await engine.close();
  await Promise.all([browser.close(), tileServer.close()]);
});

describe.each(FAULTS)(
  'an export interrupted by $failureKind at $percent%',
  ({ failureKind, message, inject, percent }) => {
    let failedRecord, remainingPaths, repeatedFrameCount, resumedFrameIndex, video;

    beforeAll(async () => {
      const exportId = await startExportOnNewDevice();
      await app.waitForRecord(
        exportId,
        ({ progress, state }) => 100 * progress >= percent || state === 'failed',
      );
      await inject();
      failedRecord = await app.waitForResult(exportId);
      remainingPaths = await device.ports.files.listFiles();
      const lastFrameIndex = Number(await engine.page.evaluate('sessionStorage.lastFrameIndex'));

      device.freeBytes.set(AMPLE_FREE_BYTES);
      await tileServer.setConditions({});
      await app.exporting.retryExport(exportId);
      video = await waitForVideo(exportId);
      resumedFrameIndex = Number(await engine.page.evaluate('sessionStorage.firstFrameIndex'));
      repeatedFrameCount = lastFrameIndex + 1 - resumedFrameIndex;
    });

    test(`fails with "${message}"`, () => {
      expect(failedRecord).toMatchObject({ state: 'failed', failureKind });
      expect(createTranslator('en')(getFailureMessage(failedRecord.failureKind).title)).toBe(message);
    });

    test('leaves no partial file', () => {
      expect(remainingPaths).toEqual([]);
    });

    test('redoes at most 4 s on retry', () => {
      expect(repeatedFrameCount / FPS).toBeLessThanOrEqual(4);
    });

    test('has every frame after the retry', () => {
      expect(video.frameTimesS).toEqual(expectedVideo.frameTimesS);
    });

    test('has the pictures of an uninterrupted export, also around the join', async () => {
      for (const frameIndex of [0, resumedFrameIndex - 1, resumedFrameIndex, FRAME_COUNT - 1]) {
        const difference = getMeanDifference(
          await video.readFrame(frameIndex),
          await expectedVideo.readFrame(frameIndex),
        );
        expect(difference, `frame ${frameIndex}`).toBeLessThan(2);
      }
    });

    test('has the sound of an uninterrupted export, sample for sample', async () => {
      const [samples, expectedSamples] = await Promise.all([video.readAudio(), expectedVideo.readAudio()]);
      expect(Buffer.from(samples.buffer).equals(Buffer.from(expectedSamples.buffer))).toBe(true);
    });
  },
);
