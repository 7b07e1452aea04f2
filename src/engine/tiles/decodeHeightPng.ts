import { decode } from 'fast-png';
import type { TerrainSource } from '../../core/maps/MapProvider';
import { decodeHeightTile, type HeightTile } from '../../core/terrain/HeightTile';

export interface HeightPng {
  readonly bytes: ArrayBuffer;
  readonly encoding: TerrainSource['encoding'];
}

export type DecodedHeights = HeightTile | 'damaged';

const RGB_CHANNEL_COUNT = 3;

/** Decodes in JavaScript, because colour management or anti-fingerprinting noise can alter pixels read from a canvas. */
export function decodeHeightPng({ bytes, encoding }: HeightPng): DecodedHeights {
  try {
    const { data, channels, depth, width, height } = decode(bytes);
    const isExpectedFormat = channels >= RGB_CHANNEL_COUNT && depth === 8 && height === width;
    return isExpectedFormat ? decodeHeightTile(data, channels, encoding) : 'damaged';
  } catch {
    return 'damaged';
  }
}
