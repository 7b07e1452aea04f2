import { createCrewAvatar } from '../athlete/Avatar';
import { getAt } from '../basics/interpolation';
import { shiftInterval } from '../basics/intervals';
import { getEditedWorkout } from '../project/getEditedWorkout';
import type { Project } from '../project/Project';
import { listCrewWorkouts, type RouteInput } from '../project/RouteInput';
import { getCrewOffsetS } from '../route/getCrewOffsetS';
import { hasLineMetric, type LineStyle } from '../route/LineStyle';
import type { RouteSet } from '../route/RouteSet';
import type { Summary } from '../stats/Summary';
import { planActivities } from '../timeline/planActivities';
import type { Timeline } from '../timeline/Timeline';
import type { Workout } from '../workout/Workout';
import type { StoryboardAthlete } from './Storyboard';

function getOwnerLine(
  { routeColor, routeColorBy }: Project,
  routes: RouteSet,
  { segments }: Summary,
): LineStyle {
  if (routeColorBy !== 'solid' && hasLineMetric(routes.series, routeColorBy)) {
    return { kind: 'metric', metric: routeColorBy };
  }
  // In a crew video a colour stands for an athlete.
  if (segments.length === 0 || routes.paths.length > 1) return { kind: 'solid', color: routeColor };
  return { kind: 'legs', legs: segments.map(({ startS, color }) => ({ startS, color })) };
}

export function compileAthletes(
  input: RouteInput,
  { routes, summary, timeline }: { routes: RouteSet; summary: Summary; timeline: Timeline },
): StoryboardAthlete[] {
  const { project } = input;
  const owner = getEditedWorkout(project, input.workout).workout;

  function compileActivities(workout: Workout, athleteIndex: number) {
    const offsetS = getCrewOffsetS(owner, workout);
    const stops = workout.analysis.stops.map((stop) => shiftInterval(stop, offsetS));
    const segments = workout.segments.map((segment) => ({ ...segment, ...shiftInterval(segment, offsetS) }));
    return planActivities({ path: getAt(routes.paths, athleteIndex), stops, segments }, timeline);
  }

  const { marker, routeColor, badgeAssetId, avatar } = project;
  return [
    {
      marker: { kind: marker, color: routeColor, badgeAssetId, avatar },
      line: getOwnerLine(project, routes, summary),
      activities: compileActivities(owner, 0),
    },
    ...listCrewWorkouts(input).map((workout, memberIndex): StoryboardAthlete => {
      const { marker: kind, color } = getAt(project.crew, memberIndex);
      return {
        marker: { kind, color, badgeAssetId: null, avatar: createCrewAvatar(color, memberIndex) },
        line: { kind: 'solid', color },
        activities: compileActivities(workout, memberIndex + 1),
      };
    }),
  ];
}
