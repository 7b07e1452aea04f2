import { getAt } from '../basics/interpolation';
import { memoizePerObject } from '../basics/memoizePerObject';
import { buildRouteSet } from '../route/buildRouteSet';
import type { RouteSet } from '../route/RouteSet';
import type { Workout } from '../workout/Workout';
import { getEditedWorkout, type EditedWorkout } from './getEditedWorkout';
import {
  getPrivacyChoice,
  isRouteFullyHidden,
  listPrivacyChoices,
  listVisibleIntervals,
} from './privacyChoice';
import { listCrewWorkouts, type RouteInput } from './RouteInput';

const buildMemoized = memoizePerObject(
  (edited: EditedWorkout, intervals: ReturnType<typeof listVisibleIntervals>, ...crewWorkouts: Workout[]) =>
    buildRouteSet(
      [edited.workout, ...crewWorkouts].map((workout, index) => ({
        workout,
        visibleIntervals: getAt(intervals, index),
      })),
      edited.range,
    ),
);

/**
 * The trimmed routes with their private parts removed. The result keeps its identity across unrelated edits. Where the
 * zone leaves nothing, the preview gets the strictest choice that leaves a route; see `isRouteFullyHidden`.
 */
export function getRouteSet(input: RouteInput): RouteSet {
  const choice = isRouteFullyHidden(input)
    ? getAt(listPrivacyChoices(input), 0)
    : getPrivacyChoice(input.project);
  const edited = getEditedWorkout(input.project, input.workout);
  return buildMemoized(edited, listVisibleIntervals(input, choice), ...listCrewWorkouts(input));
}
