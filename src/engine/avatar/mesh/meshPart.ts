import { MeshoptSimplifier } from 'meshoptimizer/simplifier';
import type { Part } from '../../../core/athlete/parts/Part';
import type { Solid } from '../../../core/athlete/parts/solids';
import { addVectors, normalizeVector, scaleVector } from '../../../core/athlete/rig/vectors';
import { clamp, getAt, smoothstep } from '../../../core/basics/interpolation';
import type { Vector } from '../../../core/geo/CameraPose';
import { bindToBones } from './bindToBones';
import { extractSurface } from './extractSurface';
import type { MeshDetail, PartMesh, PartVertex } from './PartMesh';
import { splitByRegions, type RegionMesh } from './splitByRegions';

/** `maxErrorM` bounds how far simplification moves the surface. */
const RESOLUTIONS = {
  crowd: { head: { cellSizeM: 0.011, maxErrorM: 0.008 }, body: { cellSizeM: 0.02, maxErrorM: 0.014 } },
  video: { head: { cellSizeM: 0.009, maxErrorM: 0.0045 }, body: { cellSizeM: 0.016, maxErrorM: 0.006 } },
  closeUp: { head: { cellSizeM: 0.005, maxErrorM: 0.0007 }, body: { cellSizeM: 0.01, maxErrorM: 0.0014 } },
} as const;

const SKIN_WEIGHT_IMPORTANCE = 0.5;
const OCCLUSION_PROBES_M = [0.012, 0.03, 0.06];

/** The steps of the reliefs are ramps, wide enough for the grid to resolve. */
function applyReliefs({ solid, patches = [] }: Part, cellSizeM: number): Solid {
  const reliefs = patches.flatMap(({ region, reliefM }) => (reliefM ? [{ region, reliefM }] : []));
  return (x, y, z) => {
    const distanceM = solid(x, y, z);
    if (Math.abs(distanceM) > 5 * cellSizeM) return distanceM;
    let offsetM = 0;
    for (const { region, reliefM } of reliefs)
      offsetM += reliefM * smoothstep(0, -2 * cellSizeM, region(x, y, z));
    return distanceM - offsetM;
  };
}

function computeNormal(solid: Solid, [x, y, z]: Vector, stepM: number): Vector {
  return normalizeVector([
    solid(x + stepM, y, z) - solid(x - stepM, y, z),
    solid(x, y + stepM, z) - solid(x, y - stepM, z),
    solid(x, y, z + stepM) - solid(x, y, z - stepM),
  ]);
}

/** Ambient occlusion: along the normal of an open surface, the field grows as fast as the distance. */
function computeOpenness(solid: Solid, point: Vector, normal: Vector): number {
  const ratios = OCCLUSION_PROBES_M.map((probeM) =>
    clamp(solid(...addVectors(point, scaleVector(normal, probeM))) / probeM, 0, 1),
  );
  // Slight occlusion is ignored, since on a face it reads as a stain.
  return smoothstep(0, 0.9, ratios.reduce((sum, ratio) => sum + ratio) / ratios.length);
}

/** The skin weights count towards the error, so that a limb keeps the vertices that it needs to bend. */
function simplifyMesh(part: Part, { vertices, indices }: RegionMesh, maxErrorM: number): Uint32Array {
  const positions = new Float32Array(vertices.length * 3);
  vertices.forEach(({ point }, index) => positions.set(point, index * 3));
  const mainWeights = Float32Array.from(vertices, ({ point }) => bindToBones(part, point).boneWeights[0]);
  const [simplified] = MeshoptSimplifier.simplifyWithAttributes(
    indices,
    positions,
    3,
    mainWeights,
    1,
    [SKIN_WEIGHT_IMPORTANCE],
    null,
    0,
    maxErrorM,
    ['ErrorAbsolute', 'RegularizeLight'],
  );
  return simplified;
}

export async function meshPart(part: Part, detail: MeshDetail): Promise<PartMesh> {
  await MeshoptSimplifier.ready;
  const { patches = [], gloss = 0, hasFace = false } = part;
  const { cellSizeM, maxErrorM } = RESOLUTIONS[detail][part.attachment === 'head' ? 'head' : 'body'];
  const solid = applyReliefs(part, cellSizeM);
  const dense = splitByRegions(
    extractSurface(solid, cellSizeM),
    patches.map(({ region }) => region),
  );

  const indices = simplifyMesh(part, dense, maxErrorM);
  const [newIndices, vertexCount] = MeshoptSimplifier.compactMesh(indices);

  const vertices = new Array<PartVertex>(vertexCount);
  newIndices.forEach((newIndex, denseIndex) => {
    if (newIndex >= vertexCount) return;
    const { point, regionIndex } = getAt(dense.vertices, denseIndex);
    const normal = computeNormal(solid, point, cellSizeM);
    vertices[newIndex] = {
      ...bindToBones(part, point),
      normal,
      tint: patches[regionIndex]?.tint ?? part.tint,
      openness: computeOpenness(solid, point, normal),
    };
  });
  return { vertices, indices, gloss, hasFace };
}
