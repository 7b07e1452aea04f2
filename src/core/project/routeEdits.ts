import { clamp } from '../basics/interpolation';
import { clipIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { PRIVACY_RANGE_M } from '../route/privacyZone';
import { getSpan } from '../workout/Series';
import type { Workout } from '../workout/Workout';
import { hasLineWithin } from './getEditedWorkout';
import type { PrivacyChoice } from './privacyChoice';
import type { ProjectEdit } from './Project';

/** 0 switches the zone off. */
export function setPrivacyRadius(privacyM: number): ProjectEdit {
  const { min, max } = PRIVACY_RANGE_M;
  return (project) => ({ ...project, privacyM: privacyM === 0 ? 0 : clamp(privacyM, min, max) });
}

export function setPrivacyChoice(choice: PrivacyChoice): ProjectEdit {
  if (choice === 'showAll') return setPrivacyRadius(0);
  return (project) => ({ ...project, privacyPasses: choice === 'hidePasses' ? 'hide' : 'show' });
}

export function setSkipStops(skipStops: boolean): ProjectEdit {
  return (project) => ({ ...project, skipStops });
}

export function clearTrim(): ProjectEdit {
  return (project) => ({ ...project, trim: null });
}

/** A trim that would leave no line changes nothing. */
export function setTrim(workout: Workout, requested: Interval<WorkoutS>): ProjectEdit {
  const fullRange = getSpan(workout.track.timeS);
  const [trim] = clipIntervals([requested], fullRange);
  if (!trim || !hasLineWithin(workout, trim)) return (project) => project;
  if (trim.startS === fullRange.startS && trim.endS === fullRange.endS) return clearTrim();
  return (project) => ({ ...project, trim });
}
