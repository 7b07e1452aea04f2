import { findFloorIndex, getAt } from '../basics/interpolation';
import { clipIntervals, shiftInterval } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { HexColor, Interval, WorkoutS } from '../basics/units';
import { createWorldSpace, type PlanePoint, type WorldSpace } from '../geo/WorldSpace';
import { extractStretches } from '../route/extractStretches';
import { findDrawnIntervals } from '../route/findVisibleIntervals';
import { getCrewOffsetS } from '../route/getCrewOffsetS';
import { getPointBudget, type PointBudget } from '../route/getPointBudget';
import { getPathInterval } from '../route/pathIntervals';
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
  readonly color: HexColor;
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

export function sketchRoute(input: RouteInput, choice: PrivacyChoice): RouteSketch {
  const { project, workout, privacySeed } = input;
  const space = getSketchSpace(workout);
  const { range } = getEditedWorkout(project, workout);
  const visibleIntervals = listVisibleIntervals(input, choice);
  const colors = [project.routeColor, ...project.crew.map(({ color }) => color)];

  const traces = [workout, ...listCrewWorkouts(input)].map((athlete, index) => {
    const { path, recorded } = traceRecording(athlete, space, getPointBudget(index, colors.length));
    const ownRange = shiftInterval(range, -getCrewOffsetS(workout, athlete));
    const shown = clipIntervals(getAt(visibleIntervals, index), ownRange).map((interval) =>
      slicePath(path, interval),
    );
    return { path, line: { color: getAt(colors, index), recorded, shown } };
  });

  const ownerPath = getAt(traces, 0).path;
  const zone = { privacyM: project.privacyM, hidesPasses: choice === 'hidePasses', seed: privacySeed };
  const circles = zone.hidesPasses ? getEndCircles(workout.track, zone) : [];
  return {
    lines: traces.map(({ line }) => line),
    start: samplePath(ownerPath, getPathInterval(ownerPath).startS),
    finish: samplePath(ownerPath, getPathInterval(ownerPath).endS),
    circles: circles.map(({ center, radiusM }) => ({ ...space.toPlane(center), radiusM })),
  };
}
