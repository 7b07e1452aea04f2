import { DataTexture, Texture, type WebGLRenderer } from 'three';
import { succeed, type Result } from '../../../core/basics/Result';
import { getAncestorTile, getTileKey, type TileId } from '../../../core/geo/TileId';
import type { ImagerySource, MapFailure } from '../../../core/maps/MapProvider';
import { decodeTile } from '../../tiles/decodeTile';
import type { TileStore } from '../../tiles/TileStore';

/** The imagery textures of one GL context. */
export interface ImageryCache {
  /** Switching to another source releases every texture. */
  setSource(source: ImagerySource): void;
  /** Resolves once `findTexture(tile)` is final: the tile's own picture or, where it does not exist, an ancestor's. */
  loadTexture(tile: TileId, signal?: AbortSignal): Promise<Result<void, MapFailure>>;
  /** The loaded texture of the tile or of its nearest ancestor. */
  findTexture(tile: TileId): { readonly texture: Texture; readonly tile: TileId };
  /** Releases the least recently used textures beyond `spareBytes`, not counting those that `retainedTiles` draw with. */
  evictTextures(retainedTiles: readonly TileId[], spareBytes: number): void;
  dispose(): void;
}

type DecodeOutcome = 'decoded' | 'damaged';

/** RGBA, plus a third for mipmaps. */
const BYTES_PER_TEXEL = (4 * 4) / 3;
const PLACEHOLDER_RGBA = [84, 98, 78, 255];

export function createImageryCache(renderer: WebGLRenderer, tiles: TileStore): ImageryCache {
  const placeholder = new DataTexture(new Uint8Array(PLACEHOLDER_RGBA), 1, 1);
  placeholder.needsUpdate = true;
  /** In order of last use. */
  const textures = new Map<number, Texture>();
  const pendingDecodes = new Map<number, Promise<DecodeOutcome>>();
  const absentKeys = new Set<number>();
  let source: ImagerySource | null = null;

  async function decodeTexture(key: number, bytes: ArrayBuffer): Promise<DecodeOutcome> {
    const decodedSource = source;
    const bitmap = await createImageBitmap(new Blob([bytes]), { colorSpaceConversion: 'none' }).catch(
      () => null,
    );
    if (source === decodedSource) pendingDecodes.delete(key);
    if (!bitmap) return 'damaged';
    if (source === decodedSource) {
      const texture = new Texture(bitmap);
      texture.flipY = false;
      texture.needsUpdate = true;
      renderer.initTexture(texture);
      textures.set(key, texture);
    }
    bitmap.close();
    return 'decoded';
  }

  async function loadTexture(tile: TileId, signal?: AbortSignal): Promise<Result<void, MapFailure>> {
    const key = getTileKey(tile);
    const requestedSource = source;
    if (!requestedSource || textures.has(key)) return succeed();

    async function decodeOnce(bytes: ArrayBuffer): Promise<DecodeOutcome> {
      if (source !== requestedSource || textures.has(key)) return 'decoded';
      const decode = pendingDecodes.get(key) ?? decodeTexture(key, bytes);
      pendingDecodes.set(key, decode);
      return decode;
    }

    const decoded = absentKeys.has(key)
      ? succeed(null)
      : await decodeTile(tiles, requestedSource, tile, decodeOnce, signal);
    if (!decoded.ok) return decoded;
    if (decoded.value !== null || source !== requestedSource) return succeed();
    absentKeys.add(key);
    return tile.zoom === 0 ? succeed() : loadTexture(getAncestorTile(tile, tile.zoom - 1), signal);
  }

  function findTexture(tile: TileId): ReturnType<ImageryCache['findTexture']> {
    const texture = textures.get(getTileKey(tile));
    if (texture || tile.zoom === 0) return { texture: texture ?? placeholder, tile };
    return findTexture(getAncestorTile(tile, tile.zoom - 1));
  }

  function evictTextures(retainedTiles: readonly TileId[], spareBytes: number) {
    const retainedKeys = new Set(retainedTiles.map((tile) => getTileKey(findTexture(tile).tile)));
    const spareCount = Math.floor(spareBytes / ((source?.tileSizePx ?? 1) ** 2 * BYTES_PER_TEXEL));
    let excessCount = textures.size - retainedKeys.size - spareCount;
    for (const [key, texture] of [...textures]) {
      if (retainedKeys.has(key)) {
        textures.delete(key);
        textures.set(key, texture);
      } else if (excessCount-- > 0) {
        textures.delete(key);
        texture.dispose();
      }
    }
  }

  function replaceSource(nextSource: ImagerySource | null) {
    if (nextSource?.urlTemplate === source?.urlTemplate) return;
    evictTextures([], 0);
    pendingDecodes.clear();
    absentKeys.clear();
    source = nextSource;
  }

  return {
    setSource: replaceSource,
    loadTexture,
    findTexture,
    evictTextures,
    dispose() {
      replaceSource(null);
      placeholder.dispose();
    },
  };
}
