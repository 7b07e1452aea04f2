import { findFloorIndex, getAt } from '../basics/interpolation';
import { MILLISECONDS_PER_SECOND } from '../basics/units';
import { hasPosition, type Sample } from './Recording';

type Samples = readonly Readonly<Sample>[];

export interface TimedSamples {
  readonly samples: Samples;
  /** Strictly increasing from 0. */
  readonly timeS: Float64Array;
  /** Null when the times are synthetic. */
  readonly startEpochMs: number | null;
}

interface Section {
  readonly samples: Readonly<Sample>[];
  readonly timesMs: number[];
}

/** Up to this many consecutive samples with wrong times are a glitch; more mean that the clock was changed. */
const MAX_GLITCH_COUNT = 30;
const MAX_END_OUTLIER_COUNT = 3;
const END_OUTLIER_GAP_MS = 12 * 3_600_000;
/** The coarsest clock that sources use has whole minutes. */
const MAX_SPREAD_MS = 60_000;

/** Puts the samples on a strictly increasing clock. Returns null when fewer than two distinct times remain. */
export function cleanTimes(recordedSamples: Samples): TimedSamples | null {
  const ordered = removeBackwardSteps(interleaveSensorBlocks(orderSections(recordedSamples)));
  const { startIndex, endIndex } = findRowsWithoutStrayEnds(ordered.timesMs);
  const timesMs = ordered.timesMs.slice(startIndex, endIndex);
  const startEpochMs = timesMs[0];
  if (startEpochMs === undefined || startEpochMs === timesMs.at(-1)) return null;
  return {
    samples: ordered.samples.slice(startIndex, endIndex),
    timeS: spreadRepeatedTimes(timesMs),
    startEpochMs,
  };
}

/** Editors save tracks in any order, and reverse a track without touching its times. */
function orderSections(samples: Samples): Samples {
  const sections: Section[] = [];
  let section: Section | undefined;
  samples.forEach((sample) => {
    if (!section || sample.startsSection) {
      section = { samples: [], timesMs: [] };
      sections.push(section);
    }
    section.samples.push(sample);
    if (sample.epochMs !== null) section.timesMs.push(sample.epochMs);
  });
  return sections
    .filter(({ timesMs }) => timesMs.length > 0)
    .sort((left, right) => getMiddle(left.timesMs) - getMiddle(right.timesMs))
    .flatMap(({ samples, timesMs }) => (isMostlyDescending(timesMs) ? samples.reverse() : samples));
}

/** Some converters list every position and then every sensor reading, which is no change of the clock. */
function interleaveSensorBlocks(samples: Samples): Samples {
  let latestMs = -Infinity;
  let lateCount = 0;
  for (const sample of samples) {
    if (sample.epochMs === null) return samples;
    if (sample.epochMs >= latestMs) latestMs = sample.epochMs;
    else if (hasPosition(sample)) return samples;
    else lateCount++;
  }
  if (lateCount <= MAX_GLITCH_COUNT) return samples;
  return [...samples].sort((left, right) => (left.epochMs ?? 0) - (right.epochMs ?? 0));
}

function getMiddle(values: readonly number[]): number {
  return getAt(values, values.length >> 1);
}

function isMostlyDescending(values: readonly number[]): boolean {
  const descentCount = values.filter((value, index) => index > 0 && value < getAt(values, index - 1)).length;
  return descentCount >= values.length / 2;
}

function removeBackwardSteps(recordedSamples: Samples): Section {
  const samples: Readonly<Sample>[] = [];
  const timesMs: number[] = [];
  let clockShiftMs = 0;
  recordedSamples.forEach((sample, index) => {
    const lastMs = timesMs.at(-1) ?? -Infinity;
    let timeMs = sample.epochMs === null ? lastMs : sample.epochMs + clockShiftMs;
    if (timeMs === -Infinity) return;
    if (timeMs < lastMs) {
      const floorIndex = findFloorIndex(timesMs, timeMs);
      if (isSameReading(getAt(samples, floorIndex), sample)) return;
      const earlierCount = getAt(timesMs, floorIndex) <= timeMs ? floorIndex + 1 : 0;
      const laterCount = timesMs.length - earlierCount;
      const behindCount = countSamplesBefore(recordedSamples, index, lastMs - clockShiftMs);
      if (behindCount <= Math.min(laterCount, MAX_GLITCH_COUNT)) return;
      if (laterCount <= MAX_GLITCH_COUNT) {
        samples.length = earlierCount;
        timesMs.length = earlierCount;
      } else {
        clockShiftMs += lastMs + MILLISECONDS_PER_SECOND - timeMs;
        timeMs = lastMs + MILLISECONDS_PER_SECOND;
      }
    }
    samples.push(sample);
    timesMs.push(timeMs);
  });
  return { samples, timesMs };
}

function isSameReading(left: Readonly<Sample>, right: Readonly<Sample>): boolean {
  return left.epochMs === right.epochMs && left.latDeg === right.latDeg && left.lonDeg === right.lonDeg;
}

/** The length of the run from `startIndex` whose times precede `epochMs`, counted up to one past a glitch. */
function countSamplesBefore(samples: Samples, startIndex: number, epochMs: number): number {
  const upcoming = samples.slice(startIndex, startIndex + MAX_GLITCH_COUNT + 1);
  const caughtUpIndex = upcoming.findIndex((sample) => sample.epochMs !== null && sample.epochMs >= epochMs);
  return caughtUpIndex === -1 ? upcoming.length : caughtUpIndex;
}

/** A receiver starts with the time of its last use, and a dying one writes garbage. */
function findRowsWithoutStrayEnds(timesMs: readonly number[]): { startIndex: number; endIndex: number } {
  const rows = { startIndex: 0, endIndex: timesMs.length };
  if (timesMs.length <= 4 * MAX_END_OUTLIER_COUNT) return rows;
  const followsGap = (index: number) =>
    getAt(timesMs, index) - getAt(timesMs, index - 1) > END_OUTLIER_GAP_MS;
  for (let count = 1; count <= MAX_END_OUTLIER_COUNT; count++) {
    if (followsGap(count)) rows.startIndex = count;
    if (followsGap(timesMs.length - count)) rows.endIndex = timesMs.length - count;
  }
  return rows;
}

/** Samples that share a time are spread evenly up to the next time. Returns seconds from the first time. */
function spreadRepeatedTimes(timesMs: readonly number[]): Float64Array {
  const timeS = new Float64Array(timesMs.length);
  const startMs = getAt(timesMs, 0);
  for (let startIndex = 0, endIndex = 0; startIndex < timesMs.length; startIndex = endIndex) {
    const sharedMs = getAt(timesMs, startIndex);
    while (timesMs[endIndex] === sharedMs) endIndex++;
    const nextMs = timesMs[endIndex] ?? sharedMs + MILLISECONDS_PER_SECOND;
    const stepMs = Math.min(nextMs - sharedMs, MAX_SPREAD_MS) / (endIndex - startIndex);
    for (let index = startIndex; index < endIndex; index++) {
      timeS[index] = (sharedMs - startMs + (index - startIndex) * stepMs) / MILLISECONDS_PER_SECOND;
    }
  }
  return timeS;
}
