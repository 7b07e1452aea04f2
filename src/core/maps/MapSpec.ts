import type { ImagerySource, MapStyle, TerrainSource } from './MapProvider';

export const MAP_COLORINGS = ['natural', 'goldenHour', 'night', 'monochrome'] as const;
export type MapColoring = (typeof MAP_COLORINGS)[number];

/** The map of one video. */
export interface MapSpec {
  readonly style: MapStyle;
  readonly coloring: MapColoring;
  readonly imagery: ImagerySource;
  readonly terrain: TerrainSource;
  /** The middle of the workout, which positions the sun; null for a route without times. */
  readonly sunEpochMs: number | null;
}
