import { findFloorIndex, getAt } from '../basics/interpolation';
import { clipIntervals, shiftInterval } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { createWorldSpace, type PlanePoint, type WorldSpace } from '../geo/WorldSpace';
import { extractStretches } from '../route/extractStretches';
import { findDrawnIntervals } from '../route/findVisibleIntervals';
import { getCrewOffsetS } from '../route/getCrewOffsetS';
import { getPointBudget, type PointBudget } from '../route/getPointBudget';
import { getEndCircles } from '../route/privacyZone';
import type { RoutePath } from '../route/RouteSet';
import { samplePath } from '../route/samplePath';
import { tracePath } from '../route/tracePath';
import { getPosition } from '../workout/buildPath';
import type { Workout } from '../workout/Workout';
import { getEditedWorkout } from './getEditedWorkout';
import { listVisibleIntervals, type PrivacyChoice } from './privacyChoice';
import { listCrewWorkouts, type RouteInput } from './RouteInput';

export type Polyline = readonly PlanePoint[];

export interface SketchedLine {
  /** The whole recording, hidden and trimmed parts included. */
  readonly recorded: readonly Polyline[];
  readonly shown: readonly Polyline[];
}

/** A flat picture of what a privacy choice hides. It holds hidden positions: show it to the owner, never export it. */
export interface RouteSketch {
  /** The owner first. */
  readonly lines: readonly SketchedLine[];
  readonly start: PlanePoint;
  readonly finish: PlanePoint;
  /** The owner's circles; empty unless passes are hidden. */
  readonly circles: readonly (PlanePoint & { readonly radiusM: number })[];
}

function slicePath(path: RoutePath, { startS, endS }: Interval<WorkoutS>): Polyline {
  const firstIndex = findFloorIndex(path.timeS, startS) + 1;
  const innerPoints = path.xM
    .slice(firstIndex, findFloorIndex(path.timeS, endS) + 1)
    .map((xM, index) => ({ xM, yM: getAt(path.yM, firstIndex + index) }));
  return [samplePath(path, startS), ...innerPoints, samplePath(path, endS)];
}

const getSketchSpace = memoizePerObject((owner: Workout) => createWorldSpace(getPosition(owner.track, 0)));

const traceRecording = memoizePerObject((workout: Workout, space: WorldSpace, budget: PointBudget) => {
  const intervals = findDrawnIntervals(workout.track);
  const stretches = extractStretches(workout, intervals, budget.sourceCount);
  const path = tracePath(stretches, space, { maxPointCount: budget.pathCount, offsetS: 0 });
  return { path, recorded: intervals.map((interval) => slicePath(path, interval)) };
});

// `visibleIntervals` keeps its identity for as long as the tracks, the zone and the choice do.
const sketchMemoized = memoizePerObject(
  (
    visibleIntervals: ReturnType<typeof listVisibleIntervals>,
    range: Interval<WorkoutS>,
    circlePrivacyM: number,
    seed: number,
    ...workouts: Workout[]
  ): RouteSketch => {
    const owner = getAt(workouts, 0);
    const space = getSketchSpace(owner);
    const lines = workouts.map((workout, index) => {
      const { path, recorded } = traceRecording(workout, space, getPointBudget(index, workouts.length));
      const ownRange = shiftInterval(range, -getCrewOffsetS(owner, workout));
      const shown = clipIntervals(getAt(visibleIntervals, index), ownRange);
      return { recorded, shown: shown.map((interval) => slicePath(path, interval)) };
    });
    const circles = circlePrivacyM > 0 ? getEndCircles(owner.track, { privacyM: circlePrivacyM, seed }) : [];
    return {
      lines,
      start: space.toPlane(getPosition(owner.track, 0)),
      finish: space.toPlane(getPosition(owner.track, owner.track.timeS.length - 1)),
      circles: circles.map(({ center, radiusM }) => ({ ...space.toPlane(center), radiusM })),
    };
  },
);

/** The result keeps its identity across unrelated edits. */
export function sketchRoute(input: RouteInput, choice: PrivacyChoice): RouteSketch {
  const { project, workout, privacySeed } = input;
  return sketchMemoized(
    listVisibleIntervals(input, choice),
    getEditedWorkout(project, workout).range,
    choice === 'hidePasses' ? project.privacyM : 0,
    privacySeed,
    workout,
    ...listCrewWorkouts(input),
  );
}
