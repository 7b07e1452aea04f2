import { findFloorIndex, getAt, smoothstep } from '../basics/interpolation';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { VideoS } from '../basics/units';
import type { Flight } from '../camera/Flight';
import type { Ground } from '../geo/Ground';
import type { CrewFrame, CrewSample } from '../overlay/OverlayFrame';
import { getFollowedIndex, toWorkoutTime } from '../timeline/Timeline';
import { computeAthletes, listAthletePoints } from './computeAthletes';
import type { Storyboard } from './Storyboard';

const SAMPLE_INTERVAL_S = 0.5;
const TRANSITION_S = 0.35;

function sampleCrew(storyboard: Storyboard, flight: Flight, ground: Ground, videoS: VideoS): CrewSample {
  const { timeline } = storyboard;
  const { standings } = storyboard.routes;
  const workoutS = toWorkoutTime(timeline, videoS);
  return {
    standings: standings ? getAt(standings.rows, findFloorIndex(standings.timeS, workoutS)) : [],
    followedIndex: getFollowedIndex(timeline, videoS),
    athletePoints: listAthletePoints(storyboard, computeAthletes(storyboard, flight, ground, videoS)),
  };
}

/** Memoized, since all the frames of an interval share its samples. */
const sampleInterval = memoizePerObject(
  (storyboard: Storyboard, flight: Flight, ground: Ground, startS: VideoS) => ({
    previous: sampleCrew(storyboard, flight, ground, Math.max(0, startS - SAMPLE_INTERVAL_S / 2)),
    current: sampleCrew(storyboard, flight, ground, startS + SAMPLE_INTERVAL_S / 2),
  }),
);

export function computeCrewFrame(
  storyboard: Storyboard,
  flight: Flight,
  ground: Ground,
  videoS: VideoS,
): CrewFrame {
  const startS = Math.floor(videoS / SAMPLE_INTERVAL_S) * SAMPLE_INTERVAL_S;
  return {
    ...sampleInterval(storyboard, flight, ground, startS),
    progress: smoothstep(startS, startS + TRANSITION_S, videoS),
  };
}
