import { clamp } from '../basics/interpolation';
import { toSingleLine } from '../basics/toSingleLine';
import type { HexColor } from '../basics/units';
import type { StatId } from '../stats/StatId';
import type { Project, ProjectEdit } from './Project';

export const MAX_RACE_NAME_LENGTH = 60;
export const MAX_BIB_LENGTH = 8;
export const MAX_HEART_RATE_RANGE_BPM = { min: 100, max: 230 };

type GraphicsChoice = Partial<
  Pick<Project, 'themeId' | 'panelTheme' | 'routeColorBy' | 'units' | 'videoLang'>
>;

export function setGraphicsChoice(choice: GraphicsChoice): ProjectEdit {
  return (project) => ({ ...project, ...choice });
}

export function setRouteColor(routeColor: HexColor): ProjectEdit {
  return (project) => ({ ...project, routeColor });
}

export function setStatEnabled(statId: StatId, isEnabled: boolean): ProjectEdit {
  return (project) => ({ ...project, statToggles: { ...project.statToggles, [statId]: isEnabled } });
}

/** Null returns to the estimate. */
export function setMaxHeartRate(heartRateBpm: number | null): ProjectEdit {
  const { min, max } = MAX_HEART_RATE_RANGE_BPM;
  const maxHeartRateBpm = heartRateBpm === null ? null : clamp(Math.round(heartRateBpm), min, max);
  return (project) => ({ ...project, maxHeartRateBpm });
}

export function setRaceName(text: string): ProjectEdit {
  return (project) => ({ ...project, raceName: toSingleLine(text, MAX_RACE_NAME_LENGTH) });
}

export function setBib(text: string): ProjectEdit {
  return (project) => ({ ...project, bib: toSingleLine(text, MAX_BIB_LENGTH) });
}

/** Null returns to the recording's time, and 0 shows no time. */
export function setFinishTime(finishTimeS: number | null): ProjectEdit {
  return (project) => ({ ...project, finishTimeS });
}
