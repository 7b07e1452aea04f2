import type { MusicApi } from '../../protocol/MusicApi';
import type { EngineContext } from '../EngineContext';

// SKELETON
export function createMusicApi(_context: EngineContext): MusicApi {
  return {};
}
