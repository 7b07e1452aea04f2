/** An XYZ tile. `x` lies outside 0..2^zoom beyond the date line; `wrapTile` gives the tile to request. */
export interface TileId {
  readonly zoom: number;
  readonly x: number;
  readonly y: number;
}

/** More than the columns of three copies of the world at zoom 22. */
const KEY_RADIX = 2 ** 24;

/** A number, since each frame looks up hundreds of tiles and a text key costs several times as much. */
export function getTileKey({ zoom, x, y }: TileId): number {
  return (zoom * KEY_RADIX + y) * KEY_RADIX + x;
}

export function wrapTile({ zoom, x, y }: TileId): TileId {
  const tileCount = 2 ** zoom;
  return { zoom, x: ((x % tileCount) + tileCount) % tileCount, y };
}

/** `zoom` must not exceed `tile.zoom`. */
export function getAncestorTile(tile: TileId, zoom: number): TileId {
  const shift = tile.zoom - zoom;
  return { zoom, x: tile.x >> shift, y: tile.y >> shift };
}
