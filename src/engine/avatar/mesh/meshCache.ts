import { LRUCache } from 'lru-cache';
import type { Outfit } from '../../../core/athlete/Outfit';
import { listParts } from '../../../core/athlete/parts/listParts';
import { meshBike } from './meshBike';
import { meshPart } from './meshPart';
import type { MeshDetail, PartMesh } from './PartMesh';

/** Enough for every picture of the builder's pickers. */
const MAX_PART_COUNT = 64;

// Meshes hold no GPU resources or chosen colours, so every figure and GL context of the page shares them.
const partMeshes = new LRUCache<string, Promise<PartMesh>>({ max: MAX_PART_COUNT });
const bikeMeshes: Partial<Record<MeshDetail, PartMesh[]>> = {};

export function getOutfitMeshes(outfit: Outfit, detail: MeshDetail): Promise<PartMesh[]> {
  return Promise.all(
    [...listParts(outfit)].map(([partId, part]) => {
      const key = `${detail}/${partId}`;
      const mesh = partMeshes.get(key) ?? meshPart(part, detail);
      partMeshes.set(key, mesh);
      return mesh;
    }),
  );
}

export function getBikeMeshes(detail: MeshDetail): PartMesh[] {
  return (bikeMeshes[detail] ??= meshBike(detail));
}
