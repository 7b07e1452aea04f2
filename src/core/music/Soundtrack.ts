import type { AssetId } from '../basics/AssetId';
import type { VideoS } from '../basics/units';

/** Music fitted to the length of one video. */
export interface Soundtrack {
  readonly assetId: AssetId;
  readonly volume: number;
  readonly beatsS: readonly VideoS[];
}
