import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildWorkout } from '../builders/buildWorkout';
import { startTileServer } from '../tileServer/startTileServer';
import { buildClickSong, findClickTimesS } from '../video/buildClickSong';
import { exportToMemory } from '../video/exportToMemory';
import { DECODED_SAMPLE_RATE_HZ, openVideo } from '../video/openVideo';
import { getMeanColor, getMeanDifference } from '../video/pictures';
import { decodePicture, renderPicture } from '../video/renderPicture';

const SHORT_SIDE_PX = 144;
const FPS = 24;
const DURATION_S = 11;
const CAMERA_MODEL = 'Secret Camera';

/** What Android does to a page whose app is in the background, from the moment that the export is requested. */
const WITHHOLD_SCRIPT = `
  window.isWithheld = false;
  addEventListener('message', (event) => {
    if (isWithheld) return event.stopImmediatePropagation();
    if (!event.data.includes('"method":"exportVideo"')) return;
    isWithheld = true;
    setTimeout = setInterval = requestAnimationFrame = requestIdleCallback = () => 0;
    AbortSignal.timeout = () => new AbortController().signal;
  }, true);`;

let directory, browser, tileServer, storyboard, poster, exported, wasWithheld, video;

async function writeMagentaPhoto(filePath) {
  const gps = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '46/1 58/1 30/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '9/1 48/1 36/1',
  };
  await sharp({ create: { width: 400, height: 300, channels: 3, background: '#ff00ff' } })
    .withExif({ IFD0: { Model: CAMERA_MODEL }, IFD3: gps })
    .toFile(filePath);
  return { id: 'photo', assetId: `user:${filePath}`, aspectRatio: 4 / 3, caption: '', workoutS: 250 };
}

function getMagentaShare({ rgba }) {
  let pixelCount = 0;
  for (let offset = 0; offset < rgba.length; offset += 4) {
    if (Math.min(rgba[offset], rgba[offset + 2]) - rgba[offset + 1] > 30) pixelCount++;
  }
  return pixelCount / (rgba.length / 4);
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'exported-file-'));
  [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
  storyboard = buildStoryboard({
    workout: buildWorkout({ durationS: 600 }),
    mapProvider: tileServer.provider,
    project: {
      lengthMode: 'fixed',
      fixedS: DURATION_S,
      music: await buildClickSong(path.join(directory, 'clicks.wav')),
      photos: [await writeMagentaPhoto(path.join(directory, 'photo.jpg'))],
    },
  });
  const engine = await openHeadlessEngine(browser, { initScript: WITHHOLD_SCRIPT });
  poster = await renderPicture(engine.client, storyboard, { videoS: 0, shortSidePx: SHORT_SIDE_PX });
  exported = await exportToMemory(engine.client, {
    storyboard,
    shortSidePx: SHORT_SIDE_PX,
    fps: FPS,
    checkpointId: 'a',
  });
  wasWithheld = await engine.page.evaluate('isWithheld');
  await engine.close();
  video = await openVideo(browser, exported.mp4);
});

afterAll(() => Promise.all([browser.close(), tileServer.close(), rm(directory, { recursive: true })]));

test('an export finishes with messages, timers and animation frames withheld', () => {
  expect(wasWithheld).toBe(true);
  expect(exported.result).toEqual({ ok: true, value: { widthPx: 144, heightPx: 256 } });
});

test('the file streams out while frames are still being drawn', () => {
  expect(exported.chunks[0].completedFrameCount).toBeLessThan(video.frameCount / 2);
});

test('the index precedes the media', () => {
  expect(exported.mp4.indexOf('moov')).toBeLessThan(exported.mp4.indexOf('mdat'));
});

test('every frame is there, at even times', () => {
  const frameIndices = video.frameTimesS.map((timeS) => Number((timeS * FPS).toFixed(3)));
  expect(frameIndices).toEqual([...Array(DURATION_S * FPS).keys()]);
});

test('there is a key frame every 2 s', () => {
  expect(video.keyFrameTimesS).toEqual(expect.arrayContaining([0, 2, 4, 6, 8, 10]));
});

test('the picture is H.264 High with its colour tagged', () => {
  expect(video.videoConfig).toMatchObject({
    codec: expect.stringMatching(/^avc1\.64/),
    colorSpace: { matrix: expect.any(String), primaries: expect.any(String), transfer: expect.any(String) },
  });
});

test.each([
  { name: 'top', region: { bottom: 0.2 } },
  { name: 'bottom', region: { top: 0.8 } },
])('the decoded colour at the $name is the colour that was drawn', async ({ region }) => {
  const expectedColor = getMeanColor(poster, region);
  const errors = getMeanColor(await video.readFrame(0), region).map(
    (value, channel) => value - expectedColor[channel],
  );
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(2.5);
});

test('the sound is stereo AAC-LC at 48 kHz', () => {
  expect(video.audioConfig).toMatchObject({ codec: 'mp4a.40.2', sampleRate: 48_000, numberOfChannels: 2 });
});

test('the sound is as long as the picture', async () => {
  expect((await video.readAudio()).length / DECODED_SAMPLE_RATE_HZ).toBeCloseTo(DURATION_S, 1);
});

test('a photo card opens within one frame of a beat', async () => {
  const maxPinShare = 0.01;
  let frameIndex = storyboard.timeline.introS * FPS - 1;
  while (getMagentaShare(await video.readFrame(frameIndex)) < maxPinShare) frameIndex++;
  const clickTimesS = findClickTimesS(await video.readAudio(), DECODED_SAMPLE_RATE_HZ);
  expect(Math.min(...clickTimesS.map((timeS) => Math.abs(timeS * FPS - frameIndex)))).toBeLessThanOrEqual(1);
});

test('the cover is the first frame', async () => {
  expect(getMeanDifference(await decodePicture(exported.cover), poster)).toBeLessThan(5);
});

test('the sticker has transparent and opaque pixels', async () => {
  expect((await sharp(exported.sticker).stats()).channels[3]).toMatchObject({ min: 0, max: 255 });
});

test('the video has no metadata tag but its creation time', async () => {
  const input = new Input({ source: new BufferSource(exported.mp4), formats: [MP4] });
  const { creationTime, ...otherTags } = await input.getMetadataTags();
  expect(otherTags).toEqual({});
});

test.each(['mp4', 'cover', 'sticker'])("the $0 holds no coordinate and none of a photo's EXIF", (kind) => {
  const signatures = ['Exif\0\0', 'eXIfMM', 'eXIfII', 'ISO6709', CAMERA_MODEL, '46.97', '9.8100'];
  expect(signatures.filter((signature) => exported[kind].includes(signature))).toEqual([]);
});
