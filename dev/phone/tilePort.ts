export const TILE_PORT = 8281;
