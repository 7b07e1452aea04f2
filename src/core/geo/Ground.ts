/** Terrain heights around the routes at one fixed zoom, independent of what is cached or drawn. */
export interface Ground {
  /** The spacing of the finest height samples, where the heights come from a grid. */
  readonly resolutionM?: number;
  /** World-space height (exaggerated). Outside the loaded area it is the height at the nearest edge. */
  getHeightM(xM: number, yM: number): number;
}
