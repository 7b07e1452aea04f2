import { clamp, getAt } from '../basics/interpolation';
import { createTranslator } from '../language/Translator';
import type { CrewEntry } from '../overlay/OverlaySpec';
import { getEditedWorkout, type EditedWorkout } from '../project/getEditedWorkout';
import { listAthleteNames } from '../project/listAthleteNames';
import { listCrewWorkouts, type RouteInput } from '../project/RouteInput';
import { getCrewOffsetS } from '../route/getCrewOffsetS';
import type { PaceTotals } from '../workout/Analysis';
import { getWorkoutRange } from '../workout/analyzeRange';
import { computePaceTotals } from '../workout/computeTotals';
import type { Workout } from '../workout/Workout';

/** A member's recording is cut only at the ends at which the owner's is trimmed. */
function computeMemberTotals({ workout: owner, range }: EditedWorkout, member: Workout): PaceTotals {
  const { track, segments, analysis, isTimed } = member;
  const offsetS = getCrewOffsetS(owner, member);
  const lastS = getWorkoutRange(member).endS;
  const startS = range.startS > 0 ? clamp(range.startS - offsetS, 0, lastS) : 0;
  const endS = range.endS < getWorkoutRange(owner).endS ? clamp(range.endS - offsetS, 0, lastS) : lastS;
  if (startS === 0 && endS === lastS) return analysis.totals;
  const input = { series: track, segments, pauses: analysis.pauses, isTimed };
  return computePaceTotals(input, { startS, endS });
}

/** The owner first; empty without a crew. */
export function compileCrew(input: RouteInput): CrewEntry[] {
  const { project } = input;
  if (project.crew.length === 0) return [];
  const owner = getEditedWorkout(project, input.workout);
  const colors = [project.routeColor, ...project.crew.map(({ color }) => color)];
  const memberTotals = listCrewWorkouts(input).map((member) => computeMemberTotals(owner, member));
  const totals = [owner.analysis.totals, ...memberTotals];
  return listAthleteNames(project, createTranslator(project.videoLang)).map((name, index) => ({
    name,
    color: getAt(colors, index),
    totals: getAt(totals, index),
  }));
}
