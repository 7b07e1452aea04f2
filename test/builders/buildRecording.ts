import { RADIANS_PER_DEGREE } from '../../src/core/basics/units';
import { EARTH_RADIUS_M, wrapLongitudeDeg, type LatLon } from '../../src/core/geo/LatLon';
import { createSample, type Recording, type Sample, type Session } from '../../src/core/workout/Recording';
import type { LegSport } from '../../src/core/workout/Workout';

type PathFunction = (distanceM: number, totalM: number) => { eastM: number; northM: number };
type SensorOption = number | null | ((progress: { timeS: number; distanceM: number }) => number | null);

interface LegOptions {
  sport: LegSport | 'transition' | null;
  durationS: number;
  speedMps?: number;
  hasPositions?: boolean;
}

export interface RecordingOptions extends Partial<LegOptions> {
  /** Replaces `sport`, `durationS` and `speedMps`. */
  legs?: LegOptions[];
  name?: string;
  intervalS?: number;
  start?: LatLon;
  /** ISO 8601. */
  startAt?: string;
  path?: keyof typeof PATHS | PathFunction;
  /** The athlete stands still; `durationS` includes this time. */
  stops?: { startS: number; durationS: number }[];
  hasTimes?: boolean;
  elevationM?: SensorOption;
  heartRateBpm?: SensorOption;
  cadencePerMin?: SensorOption;
  powerW?: SensorOption;
}

const DEFAULT_SPEEDS_MPS = { run: 3, ride: 8, walk: 1.4, swim: 0.9, transition: 1 };

const PATHS = {
  line: (distanceM) => ({ eastM: 0, northM: distanceM }),
  outAndBack: (distanceM, totalM) => ({ eastM: 0, northM: Math.min(distanceM, totalM - distanceM) }),
  loop: (distanceM, totalM) => {
    const radiusM = totalM / (2 * Math.PI);
    const angle = distanceM / radiusM;
    return { eastM: radiusM * (1 - Math.cos(angle)), northM: radiusM * Math.sin(angle) };
  },
  /** Ramps of 250 m that each gain 70 m northwards. */
  hairpins: (distanceM) => ({
    eastM: 0.96 * (250 - Math.abs((distanceM % 500) - 250)),
    northM: 0.28 * distanceM,
  }),
} satisfies Record<string, PathFunction>;

export function offsetPosition(origin: LatLon, eastM: number, northM: number): LatLon {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const latDeg = origin.latDeg + northM / metresPerDegree;
  const lonDeg = origin.lonDeg + eastM / (metresPerDegree * Math.cos(latDeg * RADIANS_PER_DEGREE));
  return { latDeg, lonDeg: wrapLongitudeDeg(lonDeg) };
}

/** By default a flat 30-minute run due north at 3 m/s, sampled every second, without device totals. */
export function buildRecording(options: RecordingOptions = {}): Recording {
  const {
    sport = 'run',
    durationS = 1800,
    speedMps,
    intervalS = 1,
    path = 'line',
    hasTimes = true,
  } = options;
  const { start = { latDeg: 46.97, lonDeg: 9.81 }, elevationM = 1400, stops = [] } = options;
  const startEpochMs = Date.parse(options.startAt ?? '2026-06-14T07:00:00Z');
  let totalS = 0;
  const legs = (options.legs ?? [{ sport, durationS, speedMps }]).map((leg) => ({
    ...leg,
    startS: totalS,
    endS: (totalS += leg.durationS),
  }));

  const getMovingS = (startS: number, endS: number) =>
    stops.reduce(
      (movingS, stop) =>
        movingS - Math.max(0, Math.min(endS, stop.startS + stop.durationS) - Math.max(startS, stop.startS)),
      Math.max(0, endS - startS),
    );
  const getTravelledM = (timeS: number) =>
    legs.reduce(
      (sumM, leg) =>
        sumM +
        (leg.speedMps ?? DEFAULT_SPEEDS_MPS[leg.sport ?? 'run']) *
          getMovingS(leg.startS, Math.min(timeS, leg.endS)),
      0,
    );
  const getOffset: PathFunction = typeof path === 'string' ? PATHS[path] : path;
  const totalM = getTravelledM(totalS);

  const samples = Array.from({ length: Math.ceil(totalS / intervalS) + 1 }, (_unused, index): Sample => {
    const timeS = Math.min(index * intervalS, totalS);
    const distanceM = getTravelledM(timeS);
    const { eastM, northM } = getOffset(distanceM, totalM);
    const hasPositions = legs.find((leg) => timeS <= leg.endS)?.hasPositions ?? options.hasPositions ?? true;
    const readSensor = (sensor: SensorOption = null) =>
      typeof sensor === 'function' ? sensor({ timeS, distanceM }) : sensor;
    return {
      ...createSample(),
      ...(hasPositions ? offsetPosition(start, eastM, northM) : {}),
      epochMs: hasTimes ? startEpochMs + timeS * 1000 : null,
      elevationM: readSensor(elevationM),
      heartRateBpm: readSensor(options.heartRateBpm),
      cadencePerMin: readSensor(options.cadencePerMin),
      powerW: readSensor(options.powerW),
    };
  });
  const sessions = legs.map((leg): Session => ({
    sport: leg.sport,
    startEpochMs: startEpochMs + leg.startS * 1000,
    elapsedS: leg.durationS,
  }));
  return { name: options.name ?? null, utcOffsetMin: null, isCutShort: false, samples, sessions, laps: [] };
}

/** Lets a builder take either options or a recording that a test has edited. */
export function resolveRecording(input: RecordingOptions | Recording): Recording {
  return 'samples' in input ? input : buildRecording(input);
}

/** The samples of each session. */
export function splitBySession({ samples, sessions }: Recording) {
  return sessions.map((session, index) => {
    const startMs = index === 0 ? -Infinity : (session.startEpochMs ?? Infinity);
    const endMs = sessions[index + 1]?.startEpochMs ?? Infinity;
    return {
      session,
      samples: samples.filter(({ epochMs }) => (epochMs ?? 0) >= startMs && (epochMs ?? 0) < endMs),
    };
  });
}
