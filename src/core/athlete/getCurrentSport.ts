import { findFloorIndex, getAt } from '../basics/interpolation';
import type { VideoS } from '../basics/units';
import type { LegSport } from '../workout/Workout';
import type { ActivityClip } from './AthleteFrame';

export function getCurrentSport(clips: readonly ActivityClip[], videoS: VideoS): LegSport {
  const startTimesS = clips.map((clip) => clip.startS);
  return getAt(clips, findFloorIndex(startTimesS, videoS)).sport;
}
