import { fail } from '../../core/basics/Result';
import { analyzeSong } from '../../core/music/analyzeSong';
import type { MusicApi } from '../../protocol/MusicApi';
import type { EngineContext } from '../EngineContext';
import { createSongReader } from './createSongReader';
import { openSongFile } from './openSongFile';

export function createMusicApi(context: EngineContext): MusicApi {
  return {
    analyzeSong: (assetId) =>
      openSongFile(context.getAssets().getBlob(assetId))
        .then((song) => analyzeSong(createSongReader(song), song.durationS))
        .catch(() => fail({ kind: 'unreadable' })),
  };
}
