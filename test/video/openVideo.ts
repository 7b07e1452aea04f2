import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import type { Browser, Page } from 'playwright-core';
import { getAt } from '../../src/core/basics/interpolation';
import type { Picture } from './pictures';

export const DECODED_SAMPLE_RATE_HZ = 48_000;

async function readContainer(bytes: Uint8Array) {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return {
    frameCount: packets.length,
    frameTimesS: packets.map((packet) => packet.timestamp).sort((first, second) => first - second),
    keyFrameTimesS: packets.filter((packet) => packet.type === 'key').map((packet) => packet.timestamp),
    videoConfig: await track.getDecoderConfig(),
    audioConfig: (await (await input.getPrimaryAudioTrack())?.getDecoderConfig()) ?? null,
  };
}

function loadPlayer(page: Page, bytes: Uint8Array) {
  return page.evaluate(async (base64) => {
    const video = document.body.appendChild(document.createElement('video'));
    video.src = URL.createObjectURL(await (await fetch(`data:video/mp4;base64,${base64}`)).blob());
    await new Promise((resolve, reject) => {
      video.requestVideoFrameCallback(resolve);
      video.addEventListener('error', () => reject(new Error(video.error.message)));
    });
    return { widthPx: video.videoWidth, heightPx: video.videoHeight, durationS: video.duration };
  }, Buffer.from(bytes).toString('base64'));
}

function readPixelsAsDataUrl(page: Page, frame: { startS: number; durationS: number }): Promise<string> {
  return page.evaluate(async ({ startS, durationS }) => {
    const video = document.querySelector('video');
    video.currentTime = startS + durationS / 2;
    // The `seeked` event can precede the new frame, so the frame's own timestamp decides.
    let current = new VideoFrame(video);
    while (Math.abs(current.timestamp / 1e6 - startS) > durationS / 2) {
      current.close();
      if (video.error) throw new Error(video.error.message);
      await new Promise(requestAnimationFrame);
      current = new VideoFrame(video);
    }
    const context = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d');
    context.drawImage(current, 0, 0);
    current.close();
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([context.getImageData(0, 0, video.videoWidth, video.videoHeight).data]));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return reader.result;
  }, frame);
}

function readAudioAsDataUrl(page: Page): Promise<string> {
  return page.evaluate(async (sampleRateHz) => {
    const file = await (await fetch(document.querySelector('video').src)).arrayBuffer();
    const audio = await new OfflineAudioContext(2, 1, sampleRateHz).decodeAudioData(file);
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([audio.getChannelData(0)]));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return reader.result;
  }, DECODED_SAMPLE_RATE_HZ);
}

const decodeDataUrl = (dataUrl: string) => new Uint8Array(Buffer.from(dataUrl.split(',')[1], 'base64'));

/** Decodes an MP4 with Chromium's own player. Its page closes with `browser`, or earlier with `close`. */
export async function openVideo(browser: Browser, bytes: Uint8Array) {
  const page = await browser.newPage();
  const container = await readContainer(bytes);
  const frameDurationS = container.frameTimesS[1] - container.frameTimesS[0];
  const { widthPx, heightPx, durationS } = await loadPlayer(page, bytes);
  return {
    ...container,
    widthPx,
    heightPx,
    durationS,
    fps: Math.round(1 / frameDurationS),
    async readFrame(frameIndex: number): Promise<Picture> {
      const dataUrl = await readPixelsAsDataUrl(page, {
        startS: getAt(container.frameTimesS, frameIndex),
        durationS: frameDurationS,
      });
      return { widthPx, heightPx, rgba: decodeDataUrl(dataUrl) };
    },
    /** The left channel, at `DECODED_SAMPLE_RATE_HZ`. */
    readAudio: async () => new Float32Array(decodeDataUrl(await readAudioAsDataUrl(page)).buffer),
    close: () => page.context().close(),
  };
}
