import type { AvatarApi } from '../../protocol/AvatarApi';
import type { EngineContext } from '../EngineContext';

// SKELETON
export function createAvatarApi(_context: EngineContext): AvatarApi {
  return {};
}
