import { getAt, interpolateSeries } from '../basics/interpolation';
import { subtractIntervals } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { WorkoutS } from '../basics/units';
import type { HighlightContent } from '../overlay/Card';
import { getPathInterval, listPathBreaks } from '../route/pathIntervals';
import type { RouteSet } from '../route/RouteSet';
import { findHighlights, type Highlight } from '../workout/findHighlights';
import type { Workout } from '../workout/Workout';

const KINDS_BY_IMPORTANCE: readonly Highlight['kind'][] = ['peak', 'maxSpeed', 'hrMax', 'climb'];
/** A climb is announced on the way up, as on television, which leaves its top to the peak. */
const CLIMB_REMAINING_SHARE = 0.7;

export interface TimedHighlight {
  readonly workoutS: WorkoutS;
  readonly content: HighlightContent;
}

function describeHighlight(highlight: Highlight, { track, segments }: Workout): TimedHighlight {
  const { workoutS, value } = highlight;
  switch (highlight.kind) {
    case 'peak':
      return { workoutS, content: { kind: 'peak', elevationM: value } };
    case 'hrMax':
      return { workoutS, content: { kind: 'hrMax', heartRateBpm: value } };
    case 'maxSpeed': {
      const sport = segments.findLast(({ startS }) => startS <= workoutS)?.sport ?? 'run';
      return { workoutS, content: { kind: 'maxSpeed', speedMps: value, sport } };
    }
    case 'climb': {
      const { lengthM } = highlight;
      const topM = interpolateSeries(track.timeS, track.distanceM, workoutS);
      return {
        workoutS: interpolateSeries(track.distanceM, track.timeS, topM - CLIMB_REMAINING_SHARE * lengthM),
        content: { kind: 'climb', lengthM, gradient: value / lengthM },
      };
    }
  }
}

/** The highlights of the owner's visible line, the most important first. */
export const rankHighlights = memoizePerObject(
  (routes: RouteSet, workout: Workout): readonly TimedHighlight[] => {
    const path = getAt(routes.paths, 0);
    return findHighlights(workout, subtractIntervals(getPathInterval(path), listPathBreaks(path)))
      .sort(
        (a, b) =>
          KINDS_BY_IMPORTANCE.indexOf(a.kind) - KINDS_BY_IMPORTANCE.indexOf(b.kind) || b.value - a.value,
      )
      .map((highlight) => describeHighlight(highlight, workout));
  },
);
