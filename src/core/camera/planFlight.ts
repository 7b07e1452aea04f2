import type { Ground } from '../geo/Ground';
import { addIntroAndOutro } from './addIntroAndOutro';
import { createOutline } from './createOutline';
import type { CameraMode, Flight, FlightInput } from './Flight';
import type { FlightContext } from './FlightContext';
import { keepSubjectInFrame } from './keepSubjectInFrame';
import type { Lens } from './Lens';
import { liftOverTerrain } from './liftOverTerrain';
import { planFollowShots } from './planFollowShots';
import { planOrbitShots } from './planOrbitShots';
import { planOverviewShots } from './planOverviewShots';
import { planScale } from './planScale';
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
  follow: { planShots: planFollowShots, riseRadiusS: 2.1 },
  orbit: { planShots: planOrbitShots, riseRadiusS: 2.7 },
  overview: { planShots: planOverviewShots, riseRadiusS: 6 },
};

/** The dive and the final rise are short, and so is their detour over a ridge. */
const TRANSITION_RISE_RADIUS_S = 0.9;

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

/** Plans the whole camera path. docs/camera.md describes the stages. */
export function planFlight({ routes, timeline, camera }: FlightInput, ground: Ground): Flight {
  const subject = sampleSubject({ routes, timeline, camera }, ground);
  const outline = createOutline(routes.paths, ground);
  const scale = planScale(subject, outline.extentM, camera);
  const context: FlightContext = { routes, timeline, camera, ground, subject, outline, ...scale };

  const { planShots, riseRadiusS } = MODE_PLANNERS[camera.mode];
  const liftedShots = liftOverTerrain(context, keepSubjectInFrame(context, planShots(context)), riseRadiusS);
  // Rising shifts the athlete on screen, so the framing is corrected again.
  const shots = addIntroAndOutro(context, keepSubjectInFrame(context, liftedShots));
  return createFlight(liftOverTerrain(context, shots, TRANSITION_RISE_RADIUS_S), scale.lens);
}
