import { getAt, lerp } from '../basics/interpolation';
import { roundToDecimals } from '../basics/roundToDecimals';
import { SECONDS_PER_MINUTE } from '../basics/units';
import { ONSET_RATE_HZ } from './createOnsetDetector';
import type { SongAnalysis } from './MusicChoice';

const MIN_TEMPO_BPM = 60;
const MAX_TEMPO_BPM = 190;
const TEMPO_STEP_BPM = 0.1;
/** A tempo and its double fit equally well, so tempos are weighted by their distance in octaves from this one. */
const PREFERRED_TEMPO_BPM = 115;
const PREFERENCE_WIDTH_OCTAVES = 1.2;
/** Music repeats at the half beat, the beat, the half bar and the bar. */
const METRIC_LAGS_BEATS = [0.5, 1, 2, 4];
const MIN_PERIODICITY = 0.06;
/** The cost of a beat interval that deviates from the tempo. */
const TEMPO_TIGHTNESS = 300;
/** Beats weaker than this fraction of the mean are dropped from both ends, where the song is silent or fading. */
const MIN_END_BEAT_STRENGTH = 0.3;
const LOCAL_MEAN_RADIUS_HOPS = 25;
/** Flux peaks this long after a sound starts, as it moves into the analysis window. */
const ONSET_DELAY_S = 0.015;

const HOPS_PER_MINUTE = SECONDS_PER_MINUTE * ONSET_RATE_HZ;

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Removes the local mean and scales to unit variance. */
function normalizeStrengths(strengths: readonly number[]): number[] {
  const deviations = strengths.map((strength, index) => {
    const firstIndex = Math.max(0, index - LOCAL_MEAN_RADIUS_HOPS);
    return strength - getMean(strengths.slice(firstIndex, index + LOCAL_MEAN_RADIUS_HOPS + 1));
  });
  const standardDeviation = Math.sqrt(getMean(deviations.map((deviation) => deviation ** 2))) || 1;
  return deviations.map((deviation) => deviation / standardDeviation);
}

function autocorrelate(values: readonly number[], lagCount: number): number[] {
  return Array.from({ length: lagCount }, (_unused, lag) => {
    let sum = 0;
    for (let index = lag; index < values.length; index++)
      sum += (values[index] ?? 0) * (values[index - lag] ?? 0);
    return sum / values.length;
  });
}

function estimateTempoBpm(strengths: readonly number[]): number | null {
  const maxLag = (Math.max(...METRIC_LAGS_BEATS) * HOPS_PER_MINUTE) / MIN_TEMPO_BPM;
  const correlations = autocorrelate(strengths, maxLag + 2);
  const getCorrelation = (lag: number) =>
    lerp(getAt(correlations, Math.floor(lag)), getAt(correlations, Math.floor(lag) + 1), lag % 1);

  let best = { tempoBpm: null as number | null, score: MIN_PERIODICITY };
  for (let tempoBpm = MIN_TEMPO_BPM; tempoBpm <= MAX_TEMPO_BPM; tempoBpm += TEMPO_STEP_BPM) {
    const periodicity = getMean(
      METRIC_LAGS_BEATS.map((beats) => getCorrelation((beats * HOPS_PER_MINUTE) / tempoBpm)),
    );
    const preference = Math.exp(
      -0.5 * (Math.log2(tempoBpm / PREFERRED_TEMPO_BPM) / PREFERENCE_WIDTH_OCTAVES) ** 2,
    );
    if (periodicity * preference > best.score) best = { tempoBpm, score: periodicity * preference };
  }
  return best.tempoBpm;
}

/** The hops of the strongest near-regular beat sequence: D. Ellis, "Beat Tracking by Dynamic Programming", 2007. */
function trackBeats(strengths: readonly number[], periodHops: number): number[] {
  const intervalCosts = Array.from(
    { length: Math.ceil(2 * periodHops) },
    (_unused, interval) => TEMPO_TIGHTNESS * Math.log(interval / periodHops) ** 2,
  );
  const scores = new Float64Array(strengths.length);
  const previousHops = new Int32Array(strengths.length).fill(-1);
  let lastHop = 0;
  strengths.forEach((strength, hop) => {
    let bestScore = 0;
    for (
      let interval = Math.floor(periodHops / 2);
      interval < intervalCosts.length && interval <= hop;
      interval++
    ) {
      const score = (scores[hop - interval] ?? 0) - (intervalCosts[interval] ?? 0);
      if (score <= bestScore) continue;
      bestScore = score;
      previousHops[hop] = hop - interval;
    }
    scores[hop] = bestScore + strength;
    if (bestScore + strength > getAt(scores, lastHop)) lastHop = hop;
  });

  const hops: number[] = [];
  for (let hop = lastHop; hop >= 0; hop = getAt(previousHops, hop)) hops.push(hop);
  return hops.reverse();
}

function trimWeakEnds(hops: readonly number[], strengths: readonly number[]): number[] {
  const minStrength = MIN_END_BEAT_STRENGTH * getMean(hops.map((hop) => getAt(strengths, hop)));
  const strongHops = hops.filter((hop) => getAt(strengths, hop) >= minStrength);
  const firstHop = strongHops[0] ?? 0;
  const lastHop = strongHops[strongHops.length - 1] ?? 0;
  return hops.filter((hop) => hop >= firstHop && hop <= lastHop);
}

/** `onsetStrengths` holds `ONSET_RATE_HZ` values a second. */
export function detectBeats(onsetStrengths: readonly number[]): Pick<SongAnalysis, 'tempoBpm' | 'beatsS'> {
  const strengths = normalizeStrengths(onsetStrengths);
  const tempoBpm = estimateTempoBpm(strengths);
  if (tempoBpm === null) return { tempoBpm, beatsS: [] };

  const hops = trimWeakEnds(trackBeats(strengths, HOPS_PER_MINUTE / tempoBpm), strengths);
  return {
    tempoBpm: roundToDecimals(tempoBpm, 1),
    beatsS: hops.map((hop) => roundToDecimals(Math.max(0, hop / ONSET_RATE_HZ - ONSET_DELAY_S), 3)),
  };
}
