import { getEditedWorkout } from '../project/getEditedWorkout';
import type { Project } from '../project/Project';
import { getAt } from '../basics/interpolation';
import { resampleSeries } from '../basics/resampleSeries';
import type { RouteSeries } from '../route/RouteSet';
import type { Summary } from '../stats/Summary';
import type { Workout } from '../workout/Workout';

const PROFILE_STEP_COUNT = 120;

function sampleProfile({ distanceM, elevationM }: RouteSeries): number[] | null {
  const stepM = getAt(distanceM, distanceM.length - 1) / PROFILE_STEP_COUNT;
  const evenDistancesM = Array.from({ length: PROFILE_STEP_COUNT + 1 }, (_value, index) => index * stepM);
  return elevationM && resampleSeries(distanceM, elevationM, evenDistancesM);
}

// SKELETON
export function compileSummary(project: Project, recorded: Workout, series: RouteSeries): Summary {
  const { workout } = getEditedWorkout(project, recorded);
  return {
    title: project.title,
    sport: project.sport,
    startAt: workout.startAt,
    totals: workout.analysis.totals,
    splits: workout.analysis.splits[project.units],
    segments: [],
    profileM: sampleProfile(series),
    heartRateZones: null,
  };
}
