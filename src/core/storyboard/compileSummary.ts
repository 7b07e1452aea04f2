import { getAt } from '../basics/interpolation';
import { clipIntervals } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import { resampleSeries } from '../basics/resampleSeries';
import { roundToDecimals } from '../basics/roundToDecimals';
import { getEditedWorkout, type EditedWorkout } from '../project/getEditedWorkout';
import type { Project } from '../project/Project';
import { listSegments } from '../project/segmentEdits';
import { assignSegmentColors } from '../route/assignSegmentColors';
import type { RouteSeries } from '../route/RouteSet';
import type { SegmentSummary, Summary } from '../stats/Summary';
import { estimateMaxHeartRateBpm, getZoneDurationsS } from '../workout/heartRateZones';
import type { Workout } from '../workout/Workout';

const PROFILE_STEP_COUNT = 120;

function sampleProfile({ distanceM, elevationM }: RouteSeries): number[] | null {
  if (!elevationM) return null;
  const stepM = getAt(distanceM, distanceM.length - 1) / PROFILE_STEP_COUNT;
  const evenDistancesM = Array.from({ length: PROFILE_STEP_COUNT + 1 }, (_value, index) => index * stepM);
  return resampleSeries(distanceM, elevationM, evenDistancesM).map((heightM) => roundToDecimals(heightM, 1));
}

const measureZones = memoizePerObject(({ workout, range }: EditedWorkout, maxHeartRateBpm: number) => {
  const durationsS = getZoneDurationsS(workout, range, maxHeartRateBpm);
  return durationsS && { maxHeartRateBpm, durationsS };
});

function listTrimmedSegments(project: Project, workout: Workout): SegmentSummary[] {
  const { range, analysis } = getEditedWorkout(project, workout);
  const withTotals = listSegments(project, workout).map((segment, index) => ({
    ...segment,
    name: segment.name?.trim() || null,
    totals: getAt(analysis.segmentTotals, index),
  }));
  const trimmed = clipIntervals(withTotals, range);
  const colors = assignSegmentColors(trimmed, project.routeColor);
  return trimmed.map((segment, index) => ({ ...segment, color: getAt(colors, index) }));
}

export function compileSummary(project: Project, workout: Workout, series: RouteSeries): Summary {
  const edited = getEditedWorkout(project, workout);
  const segments = listTrimmedSegments(project, workout);
  const hasSeveral = segments.length > 1;
  return {
    title: project.title,
    // A triathlon that is trimmed to its ride is a ride.
    sport: (hasSeveral ? null : segments[0]?.sport) ?? edited.workout.sport,
    startAt: workout.startAt,
    totals: edited.analysis.totals,
    splits: edited.analysis.splits[project.units],
    segments: hasSeveral ? segments : [],
    profileM: sampleProfile(series),
    heartRateZones: measureZones(edited, project.maxHeartRateBpm ?? estimateMaxHeartRateBpm(workout)),
  };
}
