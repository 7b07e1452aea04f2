import type { AthleteFrame } from '../athlete/AthleteFrame';
import { getMarkerHeightU } from '../athlete/Marker';
import { getFrameSize, type Point } from '../basics/frameGeometry';
import { findFloorIndex, getAt, lerp, smoothstep } from '../basics/interpolation';
import { getMidpointS } from '../basics/intervals';
import { RADIANS_PER_DEGREE, type VideoS, type WorkoutS } from '../basics/units';
import type { Flight } from '../camera/Flight';
import { createProjector, type ProjectedPoint } from '../geo/CameraPose';
import type { Ground } from '../geo/Ground';
import type { PlanePoint, WorldPoint } from '../geo/WorldSpace';
import type { Standing, VideoPhases } from '../overlay/OverlayFrame';
import { samplePath } from '../route/samplePath';
import { getFollowedIndex, toWorkoutTime } from '../timeline/Timeline';
import { computeLiveValues } from './computeLiveValues';
import type { Frame } from './Frame';
import { planMotions } from './planMotions';
import { spreadMarkers } from './spreadMarkers';
import type { Storyboard, StoryboardAthlete } from './Storyboard';

const STANDINGS_PER_SECOND = 2;
const TURN_WINDOW_S = 0.2;
const OVERVIEW_SPREAD_SHARE = 0.45;

type Projector = (point: WorldPoint) => ProjectedPoint;

function placeOnGround({ xM, yM }: PlanePoint, ground: Ground): WorldPoint {
  return { xM, yM, zM: ground.getHeightM(xM, yM) };
}

const keepInFront = (point: ProjectedPoint): Point | null => (point.depthM > 0 ? point : null);

/** On a line that is coloured by leg, the marker takes the colour of the current leg. */
function getCurrentMarker({ marker, line }: StoryboardAthlete, workoutS: WorkoutS) {
  const leg = line.kind === 'legs' ? line.legs.findLast(({ startS }) => startS <= workoutS) : undefined;
  return leg ? { ...marker, color: leg.color } : marker;
}

/** Before the first visible point and after the last, an athlete stands on that point. */
function computeAthletes(
  storyboard: Storyboard,
  ground: Ground,
  project: Projector,
  videoS: VideoS,
): AthleteFrame[] {
  const { routes, timeline } = storyboard;
  const workoutS = toWorkoutTime(timeline, videoS);
  return planMotions(timeline, routes, ground).flatMap((motion, athleteIndex) => {
    const opacity = motion?.getOpacity(videoS);
    if (!motion || !opacity) return [];
    const position = placeOnGround(samplePath(getAt(routes.paths, athleteIndex), workoutS), ground);
    const point = project(position);
    if (point.depthM <= 0) return [];

    const athlete = getAt(storyboard.athletes, athleteIndex);
    const headingDeg = motion.getHeadingDeg(videoS);
    const ahead = project({
      xM: position.xM + Math.sin(headingDeg * RADIANS_PER_DEGREE),
      yM: position.yM + Math.cos(headingDeg * RADIANS_PER_DEGREE),
      zM: position.zM,
    });
    const turnDeg =
      motion.getHeadingDeg(videoS + TURN_WINDOW_S / 2) - motion.getHeadingDeg(videoS - TURN_WINDOW_S / 2);
    return {
      athleteIndex,
      marker: getCurrentMarker(athlete, workoutS),
      activities: athlete.activities,
      position,
      point,
      headingDeg,
      screenHeadingDeg: Math.atan2(ahead.xU - point.xU, point.yU - ahead.yU) / RADIANS_PER_DEGREE,
      gradient: motion.getGradient(videoS),
      turnRateDegPerS: turnDeg / TURN_WINDOW_S,
      opacity,
    };
  });
}

/** A group draws together while the whole route is in view, so that it does not cover the route. */
function getSpreadShare({ introS, outroS, durationS }: VideoPhases, videoS: VideoS): number {
  const flightShare =
    smoothstep(0, introS, videoS) - smoothstep(durationS - outroS, durationS - outroS / 2, videoS);
  return lerp(OVERVIEW_SPREAD_SHARE, 1, flightShare);
}

function computeCardAthletePoints(
  storyboard: Storyboard,
  flight: Flight,
  ground: Ground,
  videoS: VideoS,
): Point[] {
  const { routes, timeline, overlay } = storyboard;
  const card = timeline.cards.find(({ startS, endS }) => videoS >= startS && videoS < endS);
  if (!card) return [];
  return [card.startS, getMidpointS(card), card.endS].flatMap((timeS) => {
    const path = getAt(routes.paths, getFollowedIndex(timeline, timeS));
    const project = createProjector(flight.getPose(timeS), getFrameSize(overlay.aspect));
    return (
      keepInFront(project(placeOnGround(samplePath(path, toWorkoutTime(timeline, timeS)), ground))) ?? []
    );
  });
}

function getStandings({ routes: { standings }, timeline }: Storyboard, videoS: VideoS): readonly Standing[] {
  if (!standings) return [];
  const readingVideoS = (Math.floor(videoS * STANDINGS_PER_SECOND) + 0.5) / STANDINGS_PER_SECOND;
  return getAt(standings.rows, findFloorIndex(standings.timeS, toWorkoutTime(timeline, readingVideoS)));
}

/** A pure function of its arguments, so frames can be computed in any order. */
export function computeFrame(storyboard: Storyboard, flight: Flight, ground: Ground, videoS: VideoS): Frame {
  const { timeline } = storyboard;
  const pose = flight.getPose(videoS);
  const project = createProjector(pose, getFrameSize(storyboard.overlay.aspect));
  const athletes = spreadMarkers(
    computeAthletes(storyboard, ground, project, videoS),
    storyboard.athletes.length,
    getSpreadShare(timeline, videoS),
  );
  return {
    videoS,
    workoutS: toWorkoutTime(timeline, videoS),
    pose,
    athletes,
    overlay: {
      videoS,
      phases: timeline,
      live: computeLiveValues(storyboard, videoS),
      cards: timeline.cards.map((card) => ({
        card,
        point: card.anchor && keepInFront(project(placeOnGround(card.anchor, ground))),
      })),
      athletePoints: storyboard.athletes.map(
        (_athlete, index) => athletes.find(({ athleteIndex }) => athleteIndex === index)?.point ?? null,
      ),
      markerHeightsU: storyboard.athletes.map(({ marker }) =>
        getMarkerHeightU(marker, storyboard.athletes.length),
      ),
      followedIndex: getFollowedIndex(timeline, videoS),
      cardAthletePoints: computeCardAthletePoints(storyboard, flight, ground, videoS),
      standings: getStandings(storyboard, videoS),
    },
  };
}
