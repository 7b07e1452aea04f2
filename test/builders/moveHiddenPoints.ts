import { getDistanceM } from '../../src/core/geo/LatLon';
import { getPrivacyChoice, listVisibleIntervals } from '../../src/core/project/privacyChoice';
import { getEndCircles } from '../../src/core/route/privacyZone';
import type { StoryboardInput } from '../../src/core/storyboard/compileStoryboard';
import { getPosition } from '../../src/core/workout/buildPath';
import type { Workout } from '../../src/core/workout/Workout';

/**
 * The same input with hidden points elsewhere, and the same visible stretches, times, distances and sensor values.
 * With only the ends hidden, each end is mirrored, which moves the door itself. With passes hidden the doors must
 * stay, since they place the circles, so the points of every pass move to the centre of their circle.
 */
export function moveHiddenPoints(input: StoryboardInput): StoryboardInput {
  const workouts = [input.workout, ...input.crewWorkouts];
  const hidesPasses = getPrivacyChoice(input.project) === 'hidePasses';
  const zone = { privacyM: input.project.privacyM, hidesPasses, seed: input.privacySeed };
  const circles = workouts.flatMap(({ track }) => getEndCircles(track, zone));

  function moveWorkoutPoints(workout: Workout, athleteIndex: number): Workout {
    const { track } = workout;
    const moved = { ...track, latDeg: track.latDeg.slice(), lonDeg: track.lonDeg.slice() };
    const betweenEnds = listVisibleIntervals(input, 'hideEnds')[athleteIndex]!;
    const firstIndex = track.timeS.findLastIndex((timeS) => timeS < (betweenEnds[0]?.startS ?? 0));
    const lastIndex = track.timeS.findIndex((timeS) => timeS > (betweenEnds.at(-1)?.endS ?? Infinity));
    const isInside = (index: number, { center, radiusM }: (typeof circles)[number]) =>
      getDistanceM(getPosition(track, index), center) < radiusM - 1;

    track.lonDeg.forEach((lonDeg, index) => {
      const isInEnd = index < firstIndex || (lastIndex >= 0 && index > lastIndex);
      if (!hidesPasses && isInEnd) {
        moved.lonDeg[index] = 2 * track.lonDeg[index < firstIndex ? firstIndex : lastIndex]! - lonDeg;
      }
      if (!hidesPasses || index <= firstIndex + 2 || index >= lastIndex - 2) return;
      const findCircle = (neighbourIndex: number) =>
        circles.find((circle) => isInside(neighbourIndex, circle));
      const circle = findCircle(index);
      if (circle && findCircle(index - 1) === circle && findCircle(index + 1) === circle) {
        moved.latDeg[index] = circle.center.latDeg;
        moved.lonDeg[index] = circle.center.lonDeg;
      }
    });
    return { ...workout, track: moved };
  }

  const [workout, ...crewWorkouts] = workouts.map(moveWorkoutPoints);
  return { ...input, workout: workout!, crewWorkouts };
}
