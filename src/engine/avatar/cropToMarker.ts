import { getMarkerHeightU } from '../../core/athlete/Marker';
import { SHORT_SIDE_U } from '../../core/basics/frameGeometry';
import { clamp } from '../../core/basics/interpolation';
import type { Frame } from '../../core/storyboard/Frame';
import { createContext } from '../canvas/createContext';

/** Roughly how far every marker extends below its ground point. */
const MARKER_DEPTH_U = 2.6;

/** The square of `picture` around the first athlete's marker; the whole picture when no athlete is visible. */
export function cropToMarker(
  picture: HTMLCanvasElement,
  { athletes }: Frame,
  sideU: number,
): HTMLCanvasElement {
  const [athlete] = athletes;
  if (!athlete) return picture;
  const pxPerU = Math.min(picture.width, picture.height) / SHORT_SIDE_U;
  const sidePx = Math.round(sideU * pxPerU);
  const getStartPx = (centerU: number, lengthPx: number) =>
    clamp(Math.round(centerU * pxPerU - sidePx / 2), 0, lengthPx - sidePx);
  const centerYU = athlete.point.yU - (getMarkerHeightU(athlete.marker, athlete.scale) - MARKER_DEPTH_U) / 2;
  const context = createContext(sidePx, sidePx);
  context.drawImage(
    picture,
    -getStartPx(athlete.point.xU, picture.width),
    -getStartPx(centerYU, picture.height),
  );
  return context.canvas;
}
