import { decodeHeightPng, type HeightPng } from './decodeHeightPng';

addEventListener('message', ({ data }: MessageEvent<HeightPng>) => {
  const tile = decodeHeightPng(data);
  postMessage(tile, { transfer: [tile.samples.buffer] });
});
