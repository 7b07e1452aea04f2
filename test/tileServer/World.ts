import type { TileId } from '../../src/core/geo/TileId';
import type { MapStyle } from '../../src/core/maps/MapProvider';

export const TILE_SIZE_PX = 512;

/** The format in which Mapbox serves each layer. */
export const IMAGE_FORMATS = {
  satellite: 'jpeg',
  satLabels: 'jpeg',
  standard: 'png',
  dark: 'png',
  terrain: 'png',
} as const;

export type WorldChoice =
  { readonly kind: 'landscape' | 'plain' } | { readonly kind: 'pack'; readonly directory: string };

export interface WorkerSettings {
  readonly world: WorldChoice;
  /** The workout that the landscape is shaped around. */
  readonly samplePath: string;
}

/** What the stand-in shows. A tile is `TILE_SIZE_PX` square, in rows from the north, sampled at pixel centres. */
export interface World {
  /** Resolves to null for a tile wholly over sea. */
  getHeightsM(tile: TileId): Promise<Float32Array | null>;
  /** Three bytes a pixel. */
  getPixels(tile: TileId, style: MapStyle): Promise<Uint8ClampedArray>;
}
