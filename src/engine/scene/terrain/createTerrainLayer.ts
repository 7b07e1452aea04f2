import { Group, Mesh, Vector3, type IUniform, type Texture } from 'three';
import type { TileId } from '../../../core/geo/TileId';
import { appendCrestEdges } from '../../../core/terrain/appendCrestEdges';
import type { Terrain } from '../../../core/terrain/createTerrain';
import { getViewRange } from '../../../core/terrain/viewRange';
import type { AtmosphereUniforms } from '../atmosphereShader';
import { RENDER_ORDER, type SceneLayer } from '../SceneLayer';
import { createCrestSmoother } from './createCrestSmoother';
import { createGeometryCache, type GeometryCache } from './createGeometryCache';
import type { ImageryCache } from './createImageryCache';
import { createPatchMaterial, createPatchUniforms } from './createPatchMaterial';

export interface TerrainLayer extends SceneLayer {
  setTerrain(terrain: Terrain): void;
}

/** A reusable mesh that draws whichever patch has its index in the frame. */
function createSlot(sharedUniforms: Record<string, IUniform>, index: number) {
  const uniforms = createPatchUniforms();
  const mesh = new Mesh();
  mesh.frustumCulled = false;
  mesh.matrixAutoUpdate = false;
  // Nearest first, so that the depth test rejects hidden ground before it is shaded.
  mesh.renderOrder = RENDER_ORDER.terrain + index;
  return {
    mesh,
    uniforms,
    plainMaterial: createPatchMaterial({ ...sharedUniforms, ...uniforms }, false),
    crossFadeMaterial: createPatchMaterial({ ...sharedUniforms, ...uniforms }, true),
  };
}

export function createTerrainLayer(imagery: ImageryCache, atmosphere: AtmosphereUniforms): TerrainLayer {
  const crests = createCrestSmoother();
  const group = new Group().add(crests.mesh);
  const hazeRange = { value: new Vector3() };
  const slots: ReturnType<typeof createSlot>[] = [];
  let geometries: GeometryCache | null = null;

  function addSlot() {
    const slot = createSlot({ ...atmosphere, hazeRange }, slots.length);
    slots.push(slot);
    group.add(slot.mesh);
    return slot;
  }

  function bindImagery(
    patchTile: TileId,
    imageryTile: TileId,
    image: IUniform<Texture | null>,
    window: IUniform<Vector3>,
  ) {
    const { texture, tile } = imagery.findTexture(imageryTile);
    const scale = 2 ** (tile.zoom - patchTile.zoom);
    image.value = texture;
    window.value.set(patchTile.x * scale - tile.x, patchTile.y * scale - tile.y, scale);
  }

  return {
    object: group,
    setTerrain(terrain) {
      if (geometries?.terrain === terrain) return;
      geometries?.dispose();
      geometries = createGeometryCache(terrain);
    },
    update({ pose }, { patches, size }) {
      if (!geometries) throw new Error('update was called before setTerrain');
      const { hazeStartM, hazeLengthM, farM } = getViewRange(pose);
      hazeRange.value.set(hazeStartM, hazeLengthM, farM);

      const crestEdges: number[] = [];
      for (const [index, patch] of patches.entries()) {
        const { mesh, uniforms, plainMaterial, crossFadeMaterial } = slots[index] ?? addSlot();
        const shape = geometries.getShape(patch.tile);
        const [fineTile, coarseTile] = patch.imagery;
        appendCrestEdges(crestEdges, shape, patch.detail, pose.eye);
        mesh.geometry = shape.geometry;
        mesh.material = coarseTile ? crossFadeMaterial : plainMaterial;
        // Subtracting the eye in double precision keeps vertices steady far from the origin.
        uniforms.cornerFromEye.value.set(shape.westM - pose.eye.xM, shape.northM - pose.eye.yM, -pose.eye.zM);
        uniforms.patchSize.value = shape.sizeM;
        uniforms.detail.value = patch.detail;
        bindImagery(patch.tile, fineTile, uniforms.fineImage, uniforms.fineWindow);
        if (coarseTile) bindImagery(patch.tile, coarseTile, uniforms.coarseImage, uniforms.coarseWindow);
      }
      slots.forEach(({ mesh }, index) => (mesh.visible = index < patches.length));
      crests.setEdges(crestEdges, size);
    },
    dispose() {
      geometries?.dispose();
      crests.dispose();
      for (const slot of slots) {
        slot.plainMaterial.dispose();
        slot.crossFadeMaterial.dispose();
      }
    },
  };
}
