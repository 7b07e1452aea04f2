import type { AssetId } from '../core/basics/AssetId';
import type { Result } from '../core/basics/Result';
import type { SongAnalysis } from '../core/music/MusicChoice';
import type { SongFailure } from '../core/music/songLimits';

export interface MusicApi {
  /** Decodes the whole of an uploaded song, so a song that passes can be played and exported. */
  analyzeSong(assetId: AssetId): Promise<Result<SongAnalysis, SongFailure>>;
}
