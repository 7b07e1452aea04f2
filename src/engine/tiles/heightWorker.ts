import { decodeHeightPng, type HeightPng } from './decodeHeightPng';

addEventListener('message', ({ data }: MessageEvent<HeightPng>) => postMessage(decodeHeightPng(data)));
