import { getAt } from '../basics/interpolation';
import { clipIntervals, sumDurationsS } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { findVisibleIntervals } from '../route/findVisibleIntervals';
import { sumDistancesM } from '../route/sumDistancesM';
import type { Track } from '../workout/Track';
import { getEditedWorkout } from './getEditedWorkout';
import type { Project } from './Project';
import { listCrewWorkouts, type RouteInput } from './RouteInput';

/** The strictest first. */
export const PRIVACY_CHOICES = ['hidePasses', 'hideEnds', 'showAll'] as const;
export type PrivacyChoice = (typeof PRIVACY_CHOICES)[number];

/** A shorter line is nothing to fly along. */
const MIN_VISIBLE_M = 50;
/** The user is asked when the circles would hide this much more than the ends do. */
const ASK_THRESHOLDS = { routeShare: 0.1, legShare: 0.5, gapCount: 2 };

const findIntervalsByChoice = memoizePerObject(
  (ownerTrack: Track, privacyM: number, seed: number, ...crewTracks: Track[]) => {
    const tracks = [ownerTrack, ...crewTracks];
    return {
      hidePasses: findVisibleIntervals(tracks, { privacyM, hidesPasses: true, seed }),
      hideEnds: findVisibleIntervals(tracks, { privacyM, hidesPasses: false, seed }),
      showAll: findVisibleIntervals(tracks, { privacyM: 0, hidesPasses: false, seed }),
    };
  },
);

/** For each athlete, the owner first, the intervals that `choice` leaves visible, before the trim. */
export function listVisibleIntervals(input: RouteInput, choice: PrivacyChoice) {
  const crewTracks = listCrewWorkouts(input).map(({ track }) => track);
  return findIntervalsByChoice(input.workout.track, input.project.privacyM, input.privacySeed, ...crewTracks)[
    choice
  ];
}

/** The owner's intervals that `choice` and the trim leave visible. */
function listOwnerIntervals(input: RouteInput, choice: PrivacyChoice): Interval<WorkoutS>[] {
  const { range } = getEditedWorkout(input.project, input.workout);
  return clipIntervals(getAt(listVisibleIntervals(input, choice), 0), range);
}

export function getPrivacyChoice({ privacyM, privacyPasses }: Project): PrivacyChoice {
  if (privacyM === 0) return 'showAll';
  return privacyPasses === 'show' ? 'hideEnds' : 'hidePasses';
}

/** The choices that leave a route to fly, the strictest first. */
export function listPrivacyChoices(input: RouteInput): PrivacyChoice[] {
  return PRIVACY_CHOICES.filter(
    (choice) =>
      choice === 'showAll' ||
      sumDistancesM(input.workout.track, listOwnerIntervals(input, choice)) >= MIN_VISIBLE_M,
  );
}

/** The storyboard of such a project shows more than its zone allows, and must never leave the preview. */
export function isRouteFullyHidden(input: RouteInput): boolean {
  return !listPrivacyChoices(input).includes(getPrivacyChoice(input.project));
}

/** Whether hiding every pass hides more of anyone's line than the ends do. */
export function hasPasses(input: RouteInput): boolean {
  const measureVisibleS = (choice: PrivacyChoice) =>
    sumDurationsS(listVisibleIntervals(input, choice).flat());
  return measureVisibleS('hidePasses') < measureVisibleS('hideEnds');
}

/** Whether the route returns to its circles so often that hiding every pass would spoil the video, as laps do. */
function hasCostlyPasses(input: RouteInput): boolean {
  const { workout, range } = getEditedWorkout(input.project, input.workout);
  const withPasses = listOwnerIntervals(input, 'hideEnds');
  const withoutPasses = listOwnerIntervals(input, 'hidePasses');

  const measureM = (intervals: readonly Interval<WorkoutS>[], part: Interval<WorkoutS>) =>
    sumDistancesM(workout.track, clipIntervals(intervals, part));
  const measurePassesM = (part: Interval<WorkoutS>) =>
    measureM(withPasses, part) - measureM(withoutPasses, part);
  const legs = workout.segments.filter(({ kind }) => kind === 'leg');
  const gapCount = withPasses.reduce(
    (sum, interval) => sum + Math.max(0, clipIntervals(withoutPasses, interval).length - 1),
    0,
  );
  return (
    gapCount >= ASK_THRESHOLDS.gapCount ||
    measurePassesM(range) > ASK_THRESHOLDS.routeShare * measureM([range], range) ||
    legs.some((leg) => measurePassesM(leg) > ASK_THRESHOLDS.legShare * measureM(withPasses, leg))
  );
}

/** Whether the user must choose what to hide before anything is exported. */
export function needsPrivacyChoice(input: RouteInput): boolean {
  return isRouteFullyHidden(input) || (input.project.privacyPasses === 'undecided' && hasCostlyPasses(input));
}
