import { strFromU8 } from 'fflate';

// fit-file-parser decodes every field of a file in one blocking call and refuses an unfinished one. This reader streams
// instead, so an import can show progress, be cancelled, and decode only the fields that it uses.

const SIGNATURE = '.FIT';
const MIN_HEADER_BYTES = 12;
const CHECKSUM_BYTES = 2;
const TIMESTAMP_FIELD = 253;
const HEADER_BITS = { compressedTime: 0x80, definition: 0x40, developerFields: 0x20 };
/** A compressed header holds the time modulo this many seconds. */
const COMPRESSED_TIME_PERIOD_S = 32;

interface BaseType {
  readonly size: number;
  readonly invalid: number;
  readonly getter:
    'getUint8' | 'getInt8' | 'getUint16' | 'getInt16' | 'getUint32' | 'getInt32' | 'getFloat32';
}

/** By base type number. */
const BASE_TYPES: Readonly<Record<number, BaseType>> = {
  0: { size: 1, invalid: 0xff, getter: 'getUint8' },
  1: { size: 1, invalid: 0x7f, getter: 'getInt8' },
  2: { size: 1, invalid: 0xff, getter: 'getUint8' },
  3: { size: 2, invalid: 0x7fff, getter: 'getInt16' },
  4: { size: 2, invalid: 0xffff, getter: 'getUint16' },
  5: { size: 4, invalid: 0x7fffffff, getter: 'getInt32' },
  6: { size: 4, invalid: 0xffffffff, getter: 'getUint32' },
  8: { size: 4, invalid: NaN, getter: 'getFloat32' },
  10: { size: 1, invalid: 0, getter: 'getUint8' },
  11: { size: 2, invalid: 0, getter: 'getUint16' },
  12: { size: 4, invalid: 0, getter: 'getUint32' },
  13: { size: 1, invalid: 0xff, getter: 'getUint8' },
};

interface Field {
  readonly offset: number;
  readonly size: number;
  readonly baseType: BaseType | undefined;
}

interface Definition {
  readonly messageNumber: number;
  readonly isLittleEndian: boolean;
  readonly fields: ReadonlyMap<number, Field>;
  readonly messageBytes: number;
  readonly definitionBytes: number;
}

export interface FitMessage {
  readonly view: DataView;
  readonly offset: number;
  readonly definition: Definition;
  /** Seconds since the FIT epoch. */
  readonly timestampS: number | null;
}

/** One of the files that are chained in a FIT file. */
export interface FitPart {
  readonly headerOffset: number;
  readonly dataOffset: number;
  readonly endOffset: number;
  /** False when the device never wrote the data size or the checksum. */
  readonly hasChecksum: boolean;
}

export function hasFitHeader(bytes: Uint8Array, offset = 0): boolean {
  const signature = strFromU8(bytes.subarray(offset + 8, offset + MIN_HEADER_BYTES), true);
  return signature === SIGNATURE && (bytes[offset] ?? 0) >= MIN_HEADER_BYTES;
}

export function listParts(bytes: Uint8Array): FitPart[] {
  const view = createView(bytes);
  const parts: FitPart[] = [];
  for (let headerOffset = 0; hasFitHeader(bytes, headerOffset);) {
    const dataOffset = headerOffset + view.getUint8(headerOffset);
    const dataBytes = view.getUint32(headerOffset + 4, true) || Infinity;
    const endOffset = Math.min(dataOffset + dataBytes, bytes.length);
    parts.push({
      headerOffset,
      dataOffset,
      endOffset,
      hasChecksum: endOffset + CHECKSUM_BYTES <= bytes.length,
    });
    headerOffset = endOffset + CHECKSUM_BYTES;
  }
  return parts;
}

/** Yields the data messages of `part`, up to the first one that is truncated or has no definition. */
export function* iterateMessages(bytes: Uint8Array, part: FitPart): Generator<FitMessage, void, void> {
  const view = createView(bytes);
  const definitions: Definition[] = [];
  let lastTimestampS = 0;
  let offset = part.dataOffset;
  while (offset < part.endOffset) {
    const header = view.getUint8(offset++);
    const hasCompressedTime = (header & HEADER_BITS.compressedTime) !== 0;
    const localNumber = hasCompressedTime ? (header >> 5) & 0x03 : header & 0x0f;
    if (!hasCompressedTime && header & HEADER_BITS.definition) {
      const definition = readDefinition(bytes.subarray(offset, part.endOffset), header);
      if (!definition) return;
      definitions[localNumber] = definition;
      offset += definition.definitionBytes;
      continue;
    }
    const definition = definitions[localNumber];
    if (!definition || offset + definition.messageBytes > part.endOffset) return;
    const timestampS = hasCompressedTime
      ? lastTimestampS + ((header - lastTimestampS) & (COMPRESSED_TIME_PERIOD_S - 1))
      : readNumber({ view, offset, definition }, TIMESTAMP_FIELD);
    lastTimestampS = timestampS ?? lastTimestampS;
    yield { view, offset, definition, timestampS };
    offset += definition.messageBytes;
  }
}

/** `bytes` starts after the record header. Returns null when it ends before the definition does. */
function readDefinition(bytes: Uint8Array, header: number): Definition | null {
  const fieldsOffset = 5;
  const fieldsEndOffset = fieldsOffset + 3 * (bytes[4] ?? 0);
  const developerBytes = header & HEADER_BITS.developerFields ? 1 + 3 * (bytes[fieldsEndOffset] ?? 0) : 0;
  const definitionBytes = fieldsEndOffset + developerBytes;
  if (definitionBytes > bytes.length) return null;

  const view = createView(bytes);
  const fields = new Map<number, Field>();
  let messageBytes = 0;
  for (let offset = fieldsOffset; offset < fieldsEndOffset; offset += 3) {
    const size = view.getUint8(offset + 1);
    const baseType = BASE_TYPES[view.getUint8(offset + 2) & 0x1f];
    fields.set(view.getUint8(offset), { offset: messageBytes, size, baseType });
    messageBytes += size;
  }
  for (let offset = fieldsEndOffset + 1; offset < definitionBytes; offset += 3) {
    messageBytes += view.getUint8(offset + 1);
  }
  const isLittleEndian = view.getUint8(1) === 0;
  return {
    messageNumber: view.getUint16(2, isLittleEndian),
    isLittleEndian,
    fields,
    messageBytes,
    definitionBytes,
  };
}

/** The field's value divided by `scale`; null when it is absent or holds its type's "invalid" value. */
export function readNumber(
  { view, offset, definition }: Omit<FitMessage, 'timestampS'>,
  fieldNumber: number,
  scale = 1,
  elementIndex = 0,
): number | null {
  const field = definition.fields.get(fieldNumber);
  if (!field?.baseType) return null;
  const { size, getter, invalid } = field.baseType;
  if ((elementIndex + 1) * size > field.size) return null;
  const value = view[getter](offset + field.offset + elementIndex * size, definition.isLittleEndian);
  return value === invalid || !Number.isFinite(value) ? null : value / scale;
}

/** Empty when the field is absent. */
export function readBytes({ view, offset, definition }: FitMessage, fieldNumber: number): Uint8Array {
  const field = definition.fields.get(fieldNumber);
  return new Uint8Array(view.buffer, view.byteOffset + offset + (field?.offset ?? 0), field?.size ?? 0);
}

export function readString(message: FitMessage, fieldNumber: number): string | null {
  const bytes = readBytes(message, fieldNumber);
  return strFromU8(bytes.includes(0) ? bytes.subarray(0, bytes.indexOf(0)) : bytes) || null;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
