import { Group } from 'three';
import type { Content } from '../EngineContext';
import type { SceneLayer } from '../scene/SceneLayer';

// SKELETON
export function createAvatarLayer(_content: Content): Promise<SceneLayer> {
  return Promise.resolve({ object: new Group(), update() {}, dispose() {} });
}
