import { clamp } from '../basics/interpolation';
import type { HighlightKind } from '../overlay/Card';
import type { Project, ProjectEdit } from './Project';

export const CAMERA_DISTANCE_RANGE = { min: -1, max: 1 };
export const HIGHLIGHT_EMPHASIS_RANGE = { min: 0, max: 1 };

export function setCameraChoice(
  choice: Partial<Pick<Project, 'camera' | 'cameraHeading' | 'mapStyle' | 'mapColoring'>>,
): ProjectEdit {
  return (project) => ({ ...project, ...choice });
}

export function setCameraDistance(distance: number): ProjectEdit {
  const { min, max } = CAMERA_DISTANCE_RANGE;
  return (project) => ({ ...project, cameraDistance: clamp(distance, min, max) });
}

export function setHighlightEmphasis(emphasis: number): ProjectEdit {
  const { min, max } = HIGHLIGHT_EMPHASIS_RANGE;
  return (project) => ({ ...project, highlightEmphasis: clamp(emphasis, min, max) });
}

export function setHighlightEnabled(kind: HighlightKind, isEnabled: boolean): ProjectEdit {
  return (project) => ({ ...project, highlightToggles: { ...project.highlightToggles, [kind]: isEnabled } });
}
