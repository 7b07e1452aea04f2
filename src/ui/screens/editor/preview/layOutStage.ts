export interface ViewSize {
  readonly width: number;
  readonly height: number;
}

/** The room that the stage's buttons need beside the picture, and under it. */
export const RAIL_WIDTH = 68;
export const RAIL_HEIGHT = 52;

function fitPicture(aspectRatio: number, maxWidth: number, maxHeight: number): ViewSize {
  const width = Math.max(0, Math.floor(Math.min(maxWidth, maxHeight * aspectRatio)));
  return { width, height: Math.round(width / aspectRatio) };
}

/** The buttons never cover the picture: they go beside it or under it, whichever leaves it larger. */
export function layOutStage(stage: ViewSize, aspectRatio: number) {
  const betweenRails = fitPicture(aspectRatio, stage.width - 2 * RAIL_WIDTH, stage.height);
  const aboveRails = fitPicture(aspectRatio, stage.width, stage.height - RAIL_HEIGHT);
  const hasSideRails = betweenRails.width >= aboveRails.width;
  return { hasSideRails, picture: hasSideRails ? betweenRails : aboveRails };
}
