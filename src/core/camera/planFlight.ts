import { LRUCache } from 'lru-cache';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Ground } from '../geo/Ground';
import type { RouteSet } from '../route/RouteSet';
import type { Clock } from '../timeline/Timeline';
import { addIntroAndOutro } from './addIntroAndOutro';
import { createOutline } from './createOutline';
import { createTerrainLifter } from './createTerrainLifter';
import type { CameraMode, Flight, FlightInput } from './Flight';
import type { FlightContext } from './FlightContext';
import { keepSubjectInFrame } from './keepSubjectInFrame';
import type { Lens } from './Lens';
import { planFollowHeadingsDeg } from './planFollowHeadings';
import { planOrbitHeadingsDeg } from './planOrbitHeadings';
import { planOverviewShots } from './planOverviewShots';
import { planScale } from './planScale';
import { planTrackingShots } from './planTrackingShots';
import { sampleSubject } from './sampleSubject';
import { getEye, type Shot } from './Shot';
import { sampleKnots } from './smoothing';

interface ModePlanner {
  /** One shot per knot, as if the ground hid nothing. */
  readonly planShots: (context: FlightContext) => Shot[];
  /** Half the time that the camera takes to rise over a ridge. */
  readonly riseRadiusS: number;
}

const MODE_PLANNERS: Readonly<Record<CameraMode, ModePlanner>> = {
  follow: { planShots: (context) => planTrackingShots(context, planFollowHeadingsDeg), riseRadiusS: 1.8 },
  orbit: { planShots: (context) => planTrackingShots(context, planOrbitHeadingsDeg), riseRadiusS: 2.7 },
  overview: { planShots: planOverviewShots, riseRadiusS: 6 },
};

/** The dive and the final rise are short, and so is their detour over a ridge. */
const TRANSITION_RISE_RADIUS_S = 0.9;
/** Rising moves the eye over other ground and shifts the athlete on screen, so the result is measured again. */
const MAX_CORRECTION_COUNT = 4;
/** Enough for the choices of any picker. A flight takes about 0.5 kB for each second. */
const MAX_CACHED_FLIGHTS = 12;

function createFlight(shots: readonly Shot[], { verticalFovDeg }: Lens): Flight {
  const eyes = shots.map(getEye);
  const xM = eyes.map((eye) => eye.xM);
  const yM = eyes.map((eye) => eye.yM);
  const zM = eyes.map((eye) => eye.zM);
  const headingsDeg = shots.map((shot) => shot.headingDeg);
  const pitchesDeg = shots.map((shot) => shot.pitchDeg);
  const distancesM = shots.map((shot) => shot.distanceM);
  return {
    getPose: (videoS) => ({
      eye: { xM: sampleKnots(xM, videoS), yM: sampleKnots(yM, videoS), zM: sampleKnots(zM, videoS) },
      headingDeg: sampleKnots(headingsDeg, videoS),
      pitchDeg: sampleKnots(pitchesDeg, videoS),
      verticalFovDeg,
      focusDistanceM: sampleKnots(distancesM, videoS),
    }),
  };
}

/** docs/camera.md describes the stages. */
function runStages(input: FlightInput, ground: Ground): Flight {
  const { routes, timeline, camera } = input;
  const subject = sampleSubject(input, ground);
  const outline = createOutline(routes.paths, ground);
  const scale = planScale(subject, outline.extentM, camera);
  const context: FlightContext = { routes, timeline, camera, ground, subject, outline, ...scale };

  const { planShots, riseRadiusS } = MODE_PLANNERS[camera.mode];
  const liftOverTerrain = createTerrainLifter(context);
  const liftedShots = liftOverTerrain(keepSubjectInFrame(context, planShots(context)), riseRadiusS);
  let shots: readonly Shot[] = addIntroAndOutro(context, liftedShots);
  for (let pass = 0; pass < MAX_CORRECTION_COUNT; pass++) {
    const framedShots = keepSubjectInFrame(context, shots);
    shots = liftOverTerrain(framedShots, TRANSITION_RISE_RADIUS_S);
    if (shots === framedShots) break;
  }
  return createFlight(shots, scale.lens);
}

const getFlightCache = memoizePerObject<Clock, [RouteSet, Ground], LRUCache<string, Flight>>(
  () => new LRUCache({ max: MAX_CACHED_FLIGHTS }),
);

/** Plans the whole camera path. Recent flights are kept, so that one planned for a picker serves the edit too. */
export function planFlight(input: FlightInput, ground: Ground): Flight {
  const { clock, cards, ...timing } = input.timeline;
  const flights = getFlightCache(clock, input.routes, ground);
  const key = JSON.stringify([timing, input.camera]);
  const flight = flights.get(key) ?? runStages(input, ground);
  flights.set(key, flight);
  return flight;
}
