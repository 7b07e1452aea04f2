import { fail, succeed, type Result } from '../../core/basics/Result';
import type { TileId } from '../../core/geo/TileId';
import type { MapFailure, TileSource } from '../../core/maps/MapProvider';
import type { TileStore } from './TileStore';

const MAX_ATTEMPT_COUNT = 2;

/** Resolves to null for a tile that does not exist. A damaged tile is downloaded once more. */
export async function decodeTile<Decoded>(
  tiles: TileStore,
  source: TileSource,
  tile: TileId,
  decode: (bytes: ArrayBuffer) => Promise<Decoded | 'damaged'>,
  signal?: AbortSignal,
): Promise<Result<Decoded | null, MapFailure>> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const bytes = await tiles.getTile(source, tile, signal);
    if (!bytes.ok) return bytes;
    if (!bytes.value) return succeed(null);
    const decoded = await decode(bytes.value);
    if (decoded !== 'damaged') return succeed(decoded);
    await tiles.deleteTile(source, tile);
  }
  return fail({ kind: 'unavailable' });
}
