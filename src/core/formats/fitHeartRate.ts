import { getAt } from '../basics/interpolation';
import { readBytes, readNumber, type FitMessage } from './fitMessages';

const HR_FIELD = { fractionalTimestamp: 0, filteredBpm: 6, eventTimestamp: 9, eventTimestamp12: 10 };
const TICKS_PER_SECOND = 1024;
const TWELVE_BIT_MASK = 0xfff;

/**
 * Decodes the `hr` messages that a strap stores under water and hands over afterwards. A message with a timestamp
 * anchors the strap's own clock; the others give the low 12 bits of that clock for each beat.
 */
export function readStrapBeats(
  messages: readonly FitMessage[],
): { timestampS: number; heartRateBpm: number }[] {
  const beats = [];
  let clockOffsetS: number | null = null;
  let ticks = 0;
  for (const message of messages) {
    const anchorTicks = readNumber(message, HR_FIELD.eventTimestamp);
    if (message.timestampS !== null && anchorTicks !== null) {
      const fractionS = readNumber(message, HR_FIELD.fractionalTimestamp, 32768) ?? 0;
      clockOffsetS = message.timestampS + fractionS - anchorTicks / TICKS_PER_SECOND;
    }
    if (clockOffsetS === null) continue;
    const packedTicks = readBytes(message, HR_FIELD.eventTimestamp12);
    for (const [index, heartRateBpm] of readBytes(message, HR_FIELD.filteredBpm).entries()) {
      const lowTicks = unpackTwelveBits(packedTicks, index);
      const fullTicks = readNumber(message, HR_FIELD.eventTimestamp, 1, index);
      if (fullTicks !== null) ticks = fullTicks;
      else if (lowTicks !== null) ticks += (lowTicks - ticks) & TWELVE_BIT_MASK;
      else break;
      beats.push({ timestampS: clockOffsetS + ticks / TICKS_PER_SECOND, heartRateBpm });
    }
  }
  return beats;
}

function unpackTwelveBits(bytes: Uint8Array, index: number): number | null {
  const byteIndex = Math.floor(index * 1.5);
  if (byteIndex + 1 >= bytes.length) return null;
  const word = getAt(bytes, byteIndex) | (getAt(bytes, byteIndex + 1) << 8);
  return index % 2 === 0 ? word & TWELVE_BIT_MASK : word >> 4;
}
