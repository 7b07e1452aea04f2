import type { ReadFailure } from '../../src/core/formats/readWorkout';
import { wrapLongitudeDeg } from '../../src/core/geo/LatLon';
import type { Track } from '../../src/core/workout/Track';
import { createTitle } from '../../src/flows/import/createTitle';
import { readPickedFile } from '../../src/flows/import/importItems';
import { localTitleSource } from '../titles/localTitleSource';
import { openLocalFile } from './openLocalFile';

const OUTCOMES: Partial<Record<ReadFailure['kind'], string>> = {
  noRoute: 'no-route',
  tooLarge: 'too-large',
  tooManyPoints: 'too-large',
};

/** Reads a file on this computer as the app reads a picked one. */
export async function readWorkoutFile(filePath: string) {
  return readPickedFile(await openLocalFile(filePath), {});
}

function roundTo(value: number | null | undefined, fractionDigits: number): number | null {
  return typeof value === 'number' ? Number(value.toFixed(fractionDigits)) : null;
}

/** South, west, north, east. Across the date line, west is greater than east. */
function getBounds({ latDeg, lonDeg }: Track): (number | null)[] {
  const [west, east] = [Math.min(...lonDeg), Math.max(...lonDeg)].map(wrapLongitudeDeg);
  return [Math.min(...latDeg), west, Math.max(...latDeg), east].map((degrees) => roundTo(degrees, 6));
}

export async function inspectFile(filePath: string) {
  const result = await readWorkoutFile(filePath);
  const workout = result.ok ? result.value : null;
  const totals = workout?.analysis.totals;
  return {
    file: filePath,
    outcome: result.ok ? 'ok' : (OUTCOMES[result.failure.kind] ?? 'unreadable'),
    failure: result.ok ? null : result.failure.kind,
    sport: workout?.sport ?? null,
    title: workout && createTitle(workout, 'en', localTitleSource),
    name: workout?.name ?? null,
    startAt: workout?.startAt ? new Date(workout.startAt.epochMs).toISOString() : null,
    utcOffsetMin: workout?.startAt?.utcOffsetMin ?? null,
    isCutShort: workout?.isCutShort ?? null,
    points: workout?.recordedPointCount ?? null,
    bounds: workout && getBounds(workout.track),
    distanceM: roundTo(totals?.distanceM, 1),
    elapsedS: roundTo(totals?.elapsedS, 1),
    movingS: roundTo(totals?.movingS, 1),
    ascentM: roundTo(totals?.ascentM, 0),
    maxSpeedMps: roundTo(totals?.maxSpeedMps, 2),
    maxHr: roundTo(totals?.maxHeartRateBpm, 0),
    avgCadence: roundTo(totals?.averageCadencePerMin, 0),
    stops: workout?.analysis.stops ?? [],
    segments: workout?.segments ?? [],
  };
}
