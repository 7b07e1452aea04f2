import { MILLISECONDS_PER_SECOND } from '../basics/units';
import { createSample, type Recording, type Sample } from './Recording';

const MIN_EXTENSION_MS = 3000;
const MAX_EXTENSION_MS = 12 * 3_600_000;

/** Extends a multisport recording with empty samples over outer legs that left none, such as a pool swim. */
export function coverSessions({ samples, sessions }: Recording): Recording['samples'] {
  const firstMs = samples[0]?.epochMs;
  const lastMs = samples.at(-1)?.epochMs;
  if (sessions.length < 2 || !firstMs || !lastMs) return samples;
  const boundariesMs = sessions.flatMap(({ startEpochMs, elapsedS }) =>
    startEpochMs && elapsedS ? [startEpochMs, startEpochMs + elapsedS * MILLISECONDS_PER_SECOND] : [],
  );
  const createSamples = (getExtensionMs: (epochMs: number) => number) =>
    [...new Set(boundariesMs)]
      .filter(
        (epochMs) =>
          getExtensionMs(epochMs) >= MIN_EXTENSION_MS && getExtensionMs(epochMs) <= MAX_EXTENSION_MS,
      )
      .sort((left, right) => left - right)
      .map((epochMs): Sample => ({ ...createSample(), epochMs }));
  return createSamples((epochMs) => firstMs - epochMs).concat(
    samples,
    createSamples((epochMs) => epochMs - lastMs),
  );
}
