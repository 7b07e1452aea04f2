import { getAt } from '../basics/interpolation';
import type { Task } from '../basics/Task';
import { getDistanceM } from '../geo/LatLon';
import { buildPath, classifyLinks } from './buildPath';
import { cleanTimes, type TimedSamples } from './cleanTimes';
import { accumulateSteps } from './columnMath';
import { coverSessions } from './coverSessions';
import { listFixes, measureTypicalSpeeds } from './Fix';
import { interpolateHeldFixes } from './interpolateHeldFixes';
import { measureSteps, MIN_JUMP_M } from './measureSteps';
import { hasPosition, type Recording, type Session } from './Recording';
import { removeSpikes } from './removeSpikes';
import { removeWander } from './removeWander';
import type { Path } from './Series';
import { isNoisy, smoothNoisyFixes } from './smoothNoisyFixes';
import { inferSportFromDistance, SPORT_PROFILES } from './sports';
import { LINK } from './Track';

export interface CleanRecording extends TimedSamples {
  /** At least two points. */
  readonly path: Path;
  readonly sessions: readonly Session[];
}

/** Route planners stamp points with the moment of saving, which implies speeds above any airliner's. */
const MAX_CRUISE_SPEED_MPS = 350;
const MIN_SYNTHETIC_STEP_M = 0.01;

/** Returns null when the recording has fewer than two positions. */
export function* cleanRecording(recording: Recording): Task<CleanRecording | null> {
  const positionCount = recording.samples.filter(hasPosition).length;
  if (positionCount < 2) return null;
  const timed = cleanTimes(coverSessions(recording));
  yield 0.3;
  if (!timed || !hasMostTimes(timed)) return cleanUntimedRoute(recording);
  const recordedFixes = listFixes(timed);
  const { cruiseSpeedMps } = measureTypicalSpeeds(recordedFixes);
  if (recordedFixes.length < 2 || cruiseSpeedMps > MAX_CRUISE_SPEED_MPS) return cleanUntimedRoute(recording);
  yield 0.4;
  let fixes = interpolateHeldFixes(recordedFixes, cruiseSpeedMps);
  yield 0.45;
  let steps = measureSteps(fixes, cruiseSpeedMps);
  yield 0.5;
  fixes = removeSpikes(fixes, steps);
  if (fixes.length < 2) return null;
  yield 0.6;
  if (fixes.length < recordedFixes.length) steps = measureSteps(fixes, cruiseSpeedMps);
  if (isNoisy(steps)) {
    fixes = smoothNoisyFixes(fixes, cruiseSpeedMps);
    steps = measureSteps(fixes, cruiseSpeedMps);
  }
  yield 0.7;
  const path = buildPath(fixes, classifyLinks(fixes, steps));
  yield 0.8;
  return { ...timed, path: removeWander(path), sessions: recording.sessions };
}

function hasMostTimes({ samples }: TimedSamples): boolean {
  return samples.filter((sample) => sample.epochMs !== null).length >= samples.length / 2;
}

/** Gives the route a steady pace for its sport. */
function cleanUntimedRoute(recording: Recording): CleanRecording {
  const samples = recording.samples.filter(hasPosition);
  const getStepM = (index: number) => getDistanceM(getAt(samples, index - 1), getAt(samples, index));
  const link = Uint8Array.from(samples, (sample, index) =>
    index === 0 || (sample.startsSection && getStepM(index) >= MIN_JUMP_M) ? LINK.none : LINK.solid,
  );
  const distanceM = accumulateSteps(samples.length, (index) =>
    Math.max(MIN_SYNTHETIC_STEP_M, link[index] === LINK.none ? 0 : getStepM(index)),
  );
  const statedSport = recording.sessions
    .map((session) => session.sport)
    .find((sport) => sport !== null && sport !== 'transition');
  const sport = statedSport ?? inferSportFromDistance(getAt(distanceM, samples.length - 1));
  const timeS = distanceM.map((value) => value / SPORT_PROFILES[sport].steadySpeedMps);
  const timed = { samples, timeS, startEpochMs: null };
  const fixes = listFixes(timed);
  return { ...timed, path: buildPath(fixes, link), sessions: [{ sport, startEpochMs: null }] };
}
