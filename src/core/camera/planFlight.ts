import { clamp, getAt, interpolateSeries, lerp, smoothstep } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { getCameraAxes } from '../geo/CameraPose';
import type { Ground } from '../geo/Ground';
import { samplePath } from '../route/samplePath';
import { INTRO_S, OUTRO_S, toWorkoutTime } from '../timeline/Timeline';
import type { Flight, FlightInput } from './Flight';

const STEP_S = 0.1;
const PITCH_DEG = 58;
const VERTICAL_FOV_DEG = 55;
const MAX_TURN_DEG_PER_S = 12;

function smoothSeries(values: readonly number[], radiusS: number): number[] {
  const radius = Math.round(radiusS / STEP_S);
  return values.map((_value, index) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      sum += getAt(values, clamp(index + offset, 0, values.length - 1)) * (radius + 1 - Math.abs(offset));
    }
    return sum / (radius + 1) ** 2;
  });
}

/** Plans the whole camera path. */
export function planFlight({ routes, timeline }: FlightInput, ground: Ground): Flight {
  const path = getAt(routes.paths, 0);
  const timesS = Array.from(
    { length: Math.ceil(timeline.durationS / STEP_S) + 1 },
    (_, index) => index * STEP_S,
  );
  const points = timesS.map((videoS) => samplePath(path, toWorkoutTime(timeline, videoS)));
  const xM = smoothSeries(
    points.map((point) => point.xM),
    1,
  );
  const yM = smoothSeries(
    points.map((point) => point.yM),
    1,
  );
  const zM = smoothSeries(
    points.map((point) => ground.getHeightM(point.xM, point.yM)),
    2,
  );
  const [westM, eastM, southM, northM] = [Math.min(...xM), Math.max(...xM), Math.min(...yM), Math.max(...yM)];
  const wideDistanceM = Math.max(800, 2.2 * Math.hypot(eastM - westM, northM - southM));
  const nearDistanceM = Math.max(700, (6 * (routes.series.distanceM.at(-1) ?? 0)) / timeline.durationS);
  const [slowXM, slowYM] = [smoothSeries(xM, 6), smoothSeries(yM, 6)];
  let lastHeadingDeg: number | null = null;
  const headingsDeg = smoothSeries(
    timesS.map((_videoS, index) => {
      const next = Math.max(1, index);
      const courseDeg =
        Math.atan2(
          getAt(slowXM, next) - getAt(slowXM, next - 1),
          getAt(slowYM, next) - getAt(slowYM, next - 1),
        ) / RADIANS_PER_DEGREE;
      const turnDeg = courseDeg - (lastHeadingDeg ?? courseDeg);
      const limitDeg = MAX_TURN_DEG_PER_S * STEP_S;
      lastHeadingDeg =
        (lastHeadingDeg ?? courseDeg) + clamp(turnDeg - 360 * Math.round(turnDeg / 360), -limitDeg, limitDeg);
      return lastHeadingDeg;
    }),
    2,
  );
  return {
    getPose(videoS) {
      const outroStartS = timeline.durationS - OUTRO_S;
      const wide = 1 - smoothstep(0, INTRO_S, videoS) + smoothstep(outroStartS, outroStartS + 2.5, videoS);
      const sample = (values: readonly number[]) => interpolateSeries(timesS, values, videoS);
      const headingDeg = sample(headingsDeg);
      const distanceM = nearDistanceM * (wideDistanceM / nearDistanceM) ** wide;
      const { forward } = getCameraAxes(headingDeg, PITCH_DEG);
      const eyeXM = lerp(sample(xM), (westM + eastM) / 2, wide) - forward[0] * distanceM;
      const eyeYM = lerp(sample(yM), (southM + northM) / 2, wide) - forward[1] * distanceM;
      const eyeZM = Math.max(sample(zM) - forward[2] * distanceM, ground.getHeightM(eyeXM, eyeYM) + 100);
      return {
        eye: { xM: eyeXM, yM: eyeYM, zM: eyeZM },
        headingDeg,
        pitchDeg: PITCH_DEG,
        verticalFovDeg: VERTICAL_FOV_DEG,
        focusDistanceM: distanceM,
      };
    },
  };
}
