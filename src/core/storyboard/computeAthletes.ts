import type { AthleteFrame } from '../athlete/AthleteFrame';
import { getMarkerScale } from '../athlete/Marker';
import { computeCartoonYawDeg, computeFigureYawDeg } from '../athlete/poses/computeYawDeg';
import { getFrameSize, type Point } from '../basics/frameGeometry';
import { getAt, smoothstep } from '../basics/interpolation';
import { RADIANS_PER_DEGREE, type VideoS, type WorkoutS } from '../basics/units';
import type { Flight } from '../camera/Flight';
import { getSummarySettledS, getTravelEndS } from '../camera/phaseTimes';
import { createProjector } from '../geo/CameraPose';
import type { Ground } from '../geo/Ground';
import { placeOnGround } from '../geo/placeOnGround';
import type { RoutePath } from '../route/RouteSet';
import { samplePath } from '../route/samplePath';
import { toWorkoutTime } from '../timeline/Timeline';
import { planMotions, type Motion } from './planMotions';
import { spreadMarkers } from './spreadMarkers';
import type { Storyboard, StoryboardAthlete } from './Storyboard';

const TURN_WINDOW_S = 0.2;

/** On a line that is coloured by leg, the marker takes the colour of the current leg. */
function getCurrentMarker({ marker, line }: StoryboardAthlete, workoutS: WorkoutS) {
  const leg = line.kind === 'legs' ? line.legs.findLast(({ startS }) => startS <= workoutS) : undefined;
  return leg ? { ...marker, color: leg.color } : marker;
}

/** Markers are smaller while the whole route is in view, so that they do not cover it. */
export function computeMarkerScale({ athletes, timeline }: Storyboard, videoS: VideoS): number {
  const posterWeight = 1 - smoothstep(0, timeline.introS, videoS);
  const summaryWeight = smoothstep(getTravelEndS(timeline), getSummarySettledS(timeline), videoS);
  return getMarkerScale(athletes.length, posterWeight + summaryWeight);
}

/** The visible athletes. Before the first visible point and after the last, an athlete stands on that point. */
export function computeAthletes(
  storyboard: Storyboard,
  flight: Flight,
  ground: Ground,
  videoS: VideoS,
): AthleteFrame[] {
  const { routes, timeline, overlay } = storyboard;
  const scale = computeMarkerScale(storyboard, videoS);

  function locateAthlete(path: RoutePath, motion: Motion, timeS: VideoS) {
    const project = createProjector(flight.getPose(timeS), getFrameSize(overlay.aspect));
    const position = placeOnGround(samplePath(path, toWorkoutTime(timeline, timeS)), ground);
    const headingDeg = motion.getHeadingDeg(timeS);
    const point = project(position);
    const ahead = project({
      xM: position.xM + Math.sin(headingDeg * RADIANS_PER_DEGREE),
      yM: position.yM + Math.cos(headingDeg * RADIANS_PER_DEGREE),
      zM: position.zM,
    });
    const screenHeadingDeg = Math.atan2(ahead.xU - point.xU, point.yU - ahead.yU) / RADIANS_PER_DEGREE;
    return { position, point, headingDeg, screenHeadingDeg };
  }

  const athletes = planMotions(timeline.clock, routes, ground).flatMap((motion, athleteIndex) => {
    const opacity = motion?.getOpacity(videoS);
    if (!motion || !opacity) return [];
    const path = getAt(routes.paths, athleteIndex);
    const location = locateAthlete(path, motion, videoS);
    if (location.point.depthM <= 0) return [];

    const athlete = getAt(storyboard.athletes, athleteIndex);
    const getScreenHeadingDeg = (timeS: VideoS) => locateAthlete(path, motion, timeS).screenHeadingDeg;
    const turnDeg =
      motion.getHeadingDeg(videoS + TURN_WINDOW_S / 2) - motion.getHeadingDeg(videoS - TURN_WINDOW_S / 2);
    return {
      athleteIndex,
      marker: getCurrentMarker(athlete, toWorkoutTime(timeline, videoS)),
      activities: athlete.activities,
      scale,
      yawDeg:
        athlete.marker.kind === 'avatar2d'
          ? computeCartoonYawDeg(getScreenHeadingDeg, videoS)
          : computeFigureYawDeg(getScreenHeadingDeg, athlete.activities, videoS),
      gradient: motion.getGradient(videoS),
      turnRateDegPerS: turnDeg / TURN_WINDOW_S,
      opacity,
      ...location,
    };
  });
  return spreadMarkers(athletes);
}

/** One ground point for each athlete of the storyboard; null for those missing from `visibleAthletes`. */
export function listAthletePoints(
  { athletes }: Storyboard,
  visibleAthletes: readonly AthleteFrame[],
): (Point | null)[] {
  return athletes.map(
    (_athlete, index) => visibleAthletes.find(({ athleteIndex }) => athleteIndex === index)?.point ?? null,
  );
}
