import { BufferGeometry, Float32BufferAttribute } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { COLOR_SLOTS, type ColorSlot } from '../../../core/athlete/Avatar';
import { memoizePerObject } from '../../../core/basics/memoizePerObject';
import { parseHexColor } from '../../../core/basics/Rgb';
import type { PartMesh, PartVertex } from './PartMesh';

/** A fixed colour followed by -1, or zeros followed by an index into `COLOR_SLOTS`. */
function encodeTint({ tint }: PartVertex): number[] {
  const slotIndex = COLOR_SLOTS.indexOf(tint as ColorSlot);
  return slotIndex < 0 ? [...parseHexColor(tint), slotIndex] : [0, 0, 0, slotIndex];
}

const packMesh = memoizePerObject(({ vertices, indices, gloss, hasFace }: PartMesh) => {
  const packAttribute = (size: number, getValues: (vertex: PartVertex) => readonly number[]) =>
    new Float32BufferAttribute(vertices.flatMap(getValues), size);
  return new BufferGeometry()
    .setIndex([...indices])
    .setAttribute(
      'position',
      packAttribute(3, ({ position }) => position),
    )
    .setAttribute(
      'normal',
      packAttribute(3, ({ normal }) => normal),
    )
    .setAttribute('tint', packAttribute(4, encodeTint))
    .setAttribute(
      'finish',
      packAttribute(3, ({ openness }) => [openness, gloss, Number(hasFace)]),
    )
    .setAttribute(
      'boneIndices',
      packAttribute(3, ({ boneIndices }) => boneIndices),
    )
    .setAttribute(
      'boneWeights',
      packAttribute(3, ({ boneWeights }) => boneWeights),
    );
});

/** One geometry, and so one draw call, with the attributes that `createFigureMaterial` reads. */
export function mergeMeshes(meshes: readonly PartMesh[]): BufferGeometry {
  return mergeGeometries(meshes.map((mesh) => packMesh(mesh)));
}
