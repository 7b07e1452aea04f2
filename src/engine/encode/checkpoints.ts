import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { EncodedFrame } from './FrameEncoder';

/** The encoded start of one video, in segments that each begin with a key frame. It outlives the page and the app. */
export interface Checkpoint {
  /** The first frame that was not stored when the checkpoint was opened. */
  readonly nextFrameIndex: number;
  /** The frames before `nextFrameIndex`, in decode order. */
  readFrames(): AsyncIterable<EncodedFrame> | Iterable<EncodedFrame>;
  /** A key frame completes the previous segment, which is then stored in the background. */
  addFrame(frame: EncodedFrame): Promise<void>;
  /** Waits for the segment that is being stored. */
  flush(): Promise<void>;
}

export const NO_CHECKPOINT: Checkpoint = {
  nextFrameIndex: 0,
  readFrames: () => [],
  addFrame: () => Promise.resolve(),
  flush: () => Promise.resolve(),
};

interface Header {
  readonly fingerprint: string;
  readonly segmentCount: number;
  readonly nextFrameIndex: number;
}

interface Schema extends DBSchema {
  headers: { key: string; value: Header };
  segments: { key: [checkpointId: string, segmentIndex: number]; value: EncodedFrame[] };
}

/** Connects for each operation, because iOS drops a connection while the app is suspended. */
async function useDatabase<Value>(
  operation: (database: IDBPDatabase<Schema>) => Promise<Value>,
): Promise<Value> {
  const database = await openDB<Schema>('export-checkpoints', 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('headers');
      newDatabase.createObjectStore('segments');
    },
  });
  return operation(database).finally(() => database.close());
}

function writeSegment(checkpointId: string, header: Header, frames: EncodedFrame[]): Promise<void> {
  return useDatabase(async (database) => {
    const transaction = database.transaction(['headers', 'segments'], 'readwrite');
    await Promise.all([
      transaction.objectStore('segments').put(frames, [checkpointId, header.segmentCount - 1]),
      transaction.objectStore('headers').put(header, checkpointId),
      transaction.done,
    ]);
  });
}

function deleteCheckpoint(checkpointId: string): Promise<void> {
  return useDatabase(async (database) => {
    const transaction = database.transaction(['headers', 'segments'], 'readwrite');
    await Promise.all([
      transaction
        .objectStore('segments')
        .delete(IDBKeyRange.bound([checkpointId, 0], [checkpointId, Infinity])),
      transaction.objectStore('headers').delete(checkpointId),
      transaction.done,
    ]);
  });
}

/** Deletes an unreadable checkpoint, so that it fails one attempt and not all later ones. */
async function readSegment(checkpointId: string, segmentIndex: number): Promise<EncodedFrame[]> {
  const frames = await useDatabase((database) =>
    database.get('segments', [checkpointId, segmentIndex]),
  ).catch(() => undefined);
  if (frames) return frames;
  await deleteCheckpoint(checkpointId);
  throw new Error(`segment ${segmentIndex} of checkpoint "${checkpointId}" is unreadable`);
}

async function readMatchingHeader(checkpointId: string, fingerprint: string): Promise<Header> {
  const header = await useDatabase((database) => database.get('headers', checkpointId));
  if (header?.fingerprint === fingerprint) return header;
  await deleteCheckpoint(checkpointId);
  return { fingerprint, segmentCount: 0, nextFrameIndex: 0 };
}

/**
 * Segments stored under another `fingerprint` are discarded. A checkpoint only saves time, so a storage error stops
 * the checkpointing and lets the export continue.
 */
export async function openCheckpoint(checkpointId: string, fingerprint: string): Promise<Checkpoint> {
  const storedHeader = await readMatchingHeader(checkpointId, fingerprint).catch(() => null);
  if (!storedHeader) return NO_CHECKPOINT;
  const pendingFrames: EncodedFrame[] = [];
  let segmentCount = storedHeader.segmentCount;
  let pendingWrite = Promise.resolve();
  let hasWriteFailed = false;

  async function completeSegment(nextFrameIndex: number) {
    const frames = pendingFrames.splice(0);
    await pendingWrite;
    if (hasWriteFailed) return;
    segmentCount++;
    pendingWrite = writeSegment(checkpointId, { fingerprint, segmentCount, nextFrameIndex }, frames).catch(
      () => {
        hasWriteFailed = true;
      },
    );
  }

  return {
    nextFrameIndex: storedHeader.nextFrameIndex,
    async *readFrames() {
      for (let segmentIndex = 0; segmentIndex < storedHeader.segmentCount; segmentIndex++) {
        yield* await readSegment(checkpointId, segmentIndex);
      }
    },
    async addFrame(frame) {
      if (frame.type === 'key' && pendingFrames.length > 0) await completeSegment(frame.frameIndex);
      pendingFrames.push(frame);
    },
    flush: () => pendingWrite,
  };
}

export async function deleteCheckpoints(shouldDelete: (checkpointId: string) => boolean): Promise<void> {
  for (const checkpointId of await useDatabase((database) => database.getAllKeys('headers'))) {
    if (shouldDelete(checkpointId)) await deleteCheckpoint(checkpointId);
  }
}
