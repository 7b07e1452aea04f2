import type { Tint } from '../../../core/athlete/parts/Part';
import type { Vector } from '../../../core/geo/CameraPose';

/** `crowd` suits a figure of up to about 120 px, `video` 200 px, and `closeUp` one that fills a screen. */
export type MeshDetail = 'crowd' | 'video' | 'closeUp';

/** A vertex in the bind pose. */
export interface PartVertex {
  readonly position: Vector;
  readonly normal: Vector;
  readonly tint: Tint;
  /** From 0 in a crease to 1 on an open surface. */
  readonly openness: number;
  readonly boneIndices: Vector;
  readonly boneWeights: Vector;
}

export interface PartMesh {
  readonly vertices: readonly PartVertex[];
  readonly indices: Uint32Array;
  readonly gloss: number;
  readonly hasFace: boolean;
}
