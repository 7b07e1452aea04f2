import { getFrameSize, type Box } from '../../src/core/basics/frameGeometry';
import { lerp } from '../../src/core/basics/interpolation';
import { RADIANS_PER_DEGREE } from '../../src/core/basics/units';
import type { FlightInput } from '../../src/core/camera/Flight';
import { getSummarySettledS } from '../../src/core/camera/phaseTimes';
import { planFlight } from '../../src/core/camera/planFlight';
import { MIN_METRES_PER_U } from '../../src/core/camera/planScale';
import { createProjector, getFocalLength, type CameraPose } from '../../src/core/geo/CameraPose';
import type { Ground } from '../../src/core/geo/Ground';
import { RELIEF_EXAGGERATION, type PlanePoint, type WorldPoint } from '../../src/core/geo/WorldSpace';
import { samplePath } from '../../src/core/route/samplePath';
import { toWorkoutTime } from '../../src/core/timeline/Timeline';
import { getQuantile } from '../../src/core/workout/columnMath';

/** Not a multiple of the planner's knot rate, so most frames fall between knots. */
const FPS = 24;
const SIGHT_SAMPLE_COUNT = 60;
const ATHLETE_HEIGHT_M = 2;
const SPEED_WINDOW_S = 4;

const getShare = (flags: readonly boolean[]) => flags.filter(Boolean).length / flags.length;
const getDifferences = (values: readonly number[]) =>
  values.slice(1).map((value, index) => value - values[index]);

function isInSight(ground: Ground, eye: WorldPoint, athlete: WorldPoint): boolean {
  for (let index = 1; index <= SIGHT_SAMPLE_COUNT; index++) {
    const fraction = (index / SIGHT_SAMPLE_COUNT) ** 2;
    const heightM = ground.getHeightM(lerp(athlete.xM, eye.xM, fraction), lerp(athlete.yM, eye.yM, fraction));
    if (heightM > lerp(athlete.zM + ATHLETE_HEIGHT_M, eye.zM, fraction)) return false;
  }
  return true;
}

/** Plans a flight and measures it frame by frame, with none of the planner's own geometry. */
export function measureFlight(input: FlightInput, ground: Ground) {
  const { routes, timeline, camera } = input;
  const flight = planFlight(input, ground);
  const travelEndS = timeline.durationS - timeline.outroS;
  const toGroundPoint = ({ xM, yM }: PlanePoint) => ({ xM, yM, zM: ground.getHeightM(xM, yM) });

  const frames = Array.from({ length: Math.round(timeline.durationS * FPS) }, (_value, index) => {
    const videoS = index / FPS;
    const { athleteIndex } =
      timeline.follows.findLast(({ startS }) => startS <= videoS) ?? timeline.follows[0];
    const sample = samplePath(routes.paths[athleteIndex], toWorkoutTime(timeline, videoS));
    return {
      index,
      videoS,
      pose: flight.getPose(videoS),
      athlete: toGroundPoint(sample),
      isVisible: sample.isVisible,
    };
  });
  const travel = frames.filter(
    ({ videoS, isVisible }) => isVisible && videoS >= timeline.introS && videoS <= travelEndS,
  );

  function areInside(pose: CameraPose, points: readonly WorldPoint[], box: Box): boolean {
    const project = createProjector(pose, getFrameSize(camera.aspect));
    return points
      .map(project)
      .every(
        ({ xU, yU, depthM }) =>
          depthM > 0 &&
          xU >= box.xU &&
          xU <= box.xU + box.widthU &&
          yU >= box.yU &&
          yU <= box.yU + box.heightU,
      );
  }

  const isAtImageryLimit = ({ focusDistanceM, verticalFovDeg }: CameraPose) =>
    focusDistanceM / getFocalLength(verticalFovDeg, getFrameSize(camera.aspect).heightU) <
    1.1 * MIN_METRES_PER_U;

  const steps = travel.map(({ index, athlete, pose }) => {
    const eastM = frames[index + 1].athlete.xM - athlete.xM;
    const northM = frames[index + 1].athlete.yM - athlete.yM;
    const offCourseRad = Math.atan2(eastM, northM) - pose.headingDeg * RADIANS_PER_DEGREE;
    return { speedMps: Math.hypot(eastM, northM) * FPS, isFacingCourse: Math.cos(offCourseRad) > 0.5 };
  });
  const distancesS = travel.map(({ pose: { eye }, athlete }, index) => {
    const radius = (SPEED_WINDOW_S * FPS) / 2;
    const window = steps.slice(Math.max(0, index - radius), index + radius);
    const speedMps = window.reduce((sum, step) => sum + step.speedMps, 0) / window.length;
    return (
      Math.hypot(eye.xM - athlete.xM, eye.yM - athlete.yM, (eye.zM - athlete.zM) / RELIEF_EXAGGERATION) /
      speedMps
    );
  });

  const turnRates = getDifferences(frames.map(({ pose }) => pose.headingDeg)).map(
    (turnDeg) => Math.abs(turnDeg) * FPS,
  );
  const [ax, ay, az] = (['xM', 'yM', 'zM'] as const).map((axis) =>
    getDifferences(getDifferences(frames.map(({ pose }) => pose.eye[axis]))),
  );
  const accelerations = travel.map(
    ({ index, pose }) =>
      (Math.hypot(ax[index - 1], ay[index - 1], az[index - 1]) * FPS ** 2) / pose.focusDistanceM,
  );
  const routePoints = routes.paths.flatMap((path) =>
    path.xM.map((xM, index) => toGroundPoint({ xM, yM: path.yM[index] })),
  );
  const summaryTimesS = [0, 0.5, 1].map((fraction) =>
    lerp(getSummarySettledS(timeline), timeline.durationS, fraction),
  );

  return {
    minClearanceM:
      getQuantile(
        frames.map(({ pose: { eye } }) => eye.zM - ground.getHeightM(eye.xM, eye.yM)),
        0,
      ) / RELIEF_EXAGGERATION,
    inFrameShare: getShare(
      travel.map(({ pose, athlete }) => areInside(pose, [athlete], camera.framing.athlete)),
    ),
    inSightShare: getShare(travel.map(({ pose, athlete }) => isInSight(ground, pose.eye, athlete))),
    medianTurnDegPerS: getQuantile(
      travel.map(({ index }) => turnRates[index]),
      0.5,
    ),
    maxTurnDegPerS: getQuantile(turnRates, 1),
    maxOffNorthDeg: getQuantile(
      frames.map(({ pose }) => Math.abs(pose.headingDeg)),
      1,
    ),
    /** The share of travel frames with a pitch of 55 to 65 degrees. */
    nominalPitchShare: getShare(travel.map(({ pose }) => pose.pitchDeg >= 55 && pose.pitchDeg <= 65)),
    /** The share of travel frames at a distance of 3 to 7 seconds of travel, or held back only by the imagery. */
    nominalDistanceShare: getShare(
      distancesS.map(
        (distanceS, index) => distanceS >= 3 && (distanceS <= 7 || isAtImageryLimit(travel[index].pose)),
      ),
    ),
    /** The share of travel frames that face within 60 degrees of the way of travel. */
    facingCourseShare: getShare(steps.map(({ isFacingCourse }) => isFacingCourse)),
    /** In camera distances per second squared. */
    maxTravelAcceleration: getQuantile(accelerations, 1),
    medianDistanceM: getQuantile(
      travel.map(({ pose }) => pose.focusDistanceM),
      0.5,
    ),
    isRouteInPoster: areInside(flight.getPose(0), routePoints, camera.framing.introRoute),
    isRouteUnderSummary: summaryTimesS.every((videoS) =>
      areInside(flight.getPose(videoS), routePoints, camera.framing.outroRoute),
    ),
  };
}

export type FlightMetrics = ReturnType<typeof measureFlight>;
