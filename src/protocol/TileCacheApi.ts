export interface TileCacheApi {
  getTileCacheBytes(): Promise<number>;
  clearTileCache(): Promise<void>;
}
