import type { Object3D, PerspectiveCamera, WebGLRenderer } from 'three';
import type { PixelSize } from '../../core/basics/frameGeometry';
import type { Vector } from '../../core/geo/CameraPose';
import type { Frame } from '../../core/storyboard/Frame';
import type { Patch } from '../../core/terrain/createPatchSelector';
import type { Terrain } from '../../core/terrain/createTerrain';

export interface SceneView {
  /** For layers that draw to render targets of their own during `update`. */
  readonly renderer: WebGLRenderer;
  /** Already posed for the frame, in world space: x east, y north, z up, in metres. */
  readonly camera: PerspectiveCamera;
  readonly size: PixelSize;
  /** A unit vector towards the sun. */
  readonly sunDirection: Vector;
  readonly terrain: Terrain;
  readonly patches: readonly Patch[];
}

/**
 * One part of the 3D picture. `update` must be a pure function of its arguments. The scene has no three.js lights,
 * tone mapping or colour conversion: shaders write sRGB values.
 */
export interface SceneLayer {
  readonly object: Object3D;
  update(frame: Frame, view: SceneView): void;
  dispose(): void;
}

/** `Object3D.renderOrder` of each layer. No material is `transparent`, so three.js keeps to this order. */
export const RENDER_ORDER = { terrain: 0, sky: 1000, crests: 1001, routeLine: 2000, avatar: 3000 } as const;
