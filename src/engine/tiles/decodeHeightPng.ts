import { decode } from 'fast-png';
import type { TerrainSource } from '../../core/maps/MapProvider';
import { decodeHeightTile, type HeightTile } from '../../core/terrain/HeightTile';

export interface HeightPng {
  readonly bytes: ArrayBuffer;
  readonly encoding: TerrainSource['encoding'];
}

const RGB_CHANNEL_COUNT = 3;

/** Decodes in JavaScript, because colour management or anti-fingerprinting noise can alter pixels read from a canvas. */
export function decodeHeightPng({ bytes, encoding }: HeightPng): HeightTile {
  const { data, channels, depth, width, height } = decode(bytes);
  if (channels < RGB_CHANNEL_COUNT || depth !== 8 || height !== width)
    throw new Error(`height tile of ${width}x${height} px and ${channels} channels of ${depth} bits`);
  return decodeHeightTile(data, channels, encoding);
}
