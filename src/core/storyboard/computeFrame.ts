import { getMarkerHeightU } from '../athlete/Marker';
import { getFrameSize, type Point } from '../basics/frameGeometry';
import { getAt } from '../basics/interpolation';
import { getMidpointS } from '../basics/intervals';
import type { VideoS } from '../basics/units';
import type { Flight } from '../camera/Flight';
import { createProjector, type ProjectedPoint } from '../geo/CameraPose';
import type { Ground } from '../geo/Ground';
import { placeOnGround } from '../geo/placeOnGround';
import { samplePath } from '../route/samplePath';
import { getFollowedIndex, toWorkoutTime } from '../timeline/Timeline';
import { computeAthletes, computeMarkerScale, listAthletePoints } from './computeAthletes';
import { computeCrewFrame } from './computeCrewFrame';
import { computeLiveValues } from './computeLiveValues';
import type { Frame } from './Frame';
import type { Storyboard } from './Storyboard';

const cullBehindCamera = (point: ProjectedPoint): Point | null => (point.depthM > 0 ? point : null);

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
      cullBehindCamera(project(placeOnGround(samplePath(path, toWorkoutTime(timeline, timeS)), ground))) ?? []
    );
  });
}

/** A pure function of its arguments, so frames can be computed in any order. */
export function computeFrame(storyboard: Storyboard, flight: Flight, ground: Ground, videoS: VideoS): Frame {
  const { timeline } = storyboard;
  const pose = flight.getPose(videoS);
  const project = createProjector(pose, getFrameSize(storyboard.overlay.aspect));
  const athletes = computeAthletes(storyboard, flight, ground, videoS);
  const markerScale = computeMarkerScale(storyboard, videoS);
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
        point: card.anchor && cullBehindCamera(project(placeOnGround(card.anchor, ground))),
      })),
      athletePoints: listAthletePoints(storyboard, athletes),
      markerHeightsU: storyboard.athletes.map(({ marker }) => getMarkerHeightU(marker, markerScale)),
      followedIndex: getFollowedIndex(timeline, videoS),
      cardAthletePoints: computeCardAthletePoints(storyboard, flight, ground, videoS),
      crew: computeCrewFrame(storyboard, flight, ground, videoS),
    },
  };
}
