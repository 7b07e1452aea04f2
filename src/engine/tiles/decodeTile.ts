import { fail, succeed, type Result } from '../../core/basics/Result';
import type { TileId } from '../../core/geo/TileId';
import type { MapFailure, TileSource } from '../../core/maps/MapProvider';
import type { TileStore } from './TileStore';

const MAX_ATTEMPT_COUNT = 2;

/** Resolves to null for a tile that does not exist. Where `decode` throws, the tile is downloaded once more. */
export async function decodeTile<Decoded>(
  tiles: TileStore,
  source: TileSource,
  tile: TileId,
  decode: (bytes: ArrayBuffer) => Decoded | Promise<Decoded>,
  signal?: AbortSignal,
): Promise<Result<Decoded | null, MapFailure>> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const bytes = await tiles.getTile(source, tile, signal);
    if (!bytes.ok) return bytes;
    try {
      return succeed(bytes.value && (await decode(bytes.value)));
    } catch {
      await tiles.deleteTile(source, tile);
    }
  }
  return fail({ kind: 'unavailable' });
}
