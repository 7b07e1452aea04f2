import { Group, Mesh, Vector3, type IUniform, type Texture } from 'three';
import { getAt, getFraction } from '../../../core/basics/interpolation';
import type { TileId } from '../../../core/geo/TileId';
import type { WorldPoint } from '../../../core/geo/WorldSpace';
import { appendCrestEdges } from '../../../core/terrain/appendCrestEdges';
import type { Patch } from '../../../core/terrain/createPatchSelector';
import { getFrustumNormals } from '../../../core/terrain/getFrustumNormals';
import type { TileSquare } from '../../../core/terrain/tileBounds';
import { getViewRange } from '../../../core/terrain/viewRange';
import type { AtmosphereUniforms } from '../atmosphereShader';
import { RENDER_ORDER, type SceneLayer } from '../SceneLayer';
import { createCrestSmoother } from './createCrestSmoother';
import { createGeometryCache, type GeometryCache } from './createGeometryCache';
import type { ImageryCache } from './createImageryCache';
import { createPatchMaterial, createPatchUniforms } from './createPatchMaterial';

/** Anisotropic filtering doubles a patch's texture reads, so it fades in over this range of foreshortening. */
const ANISOTROPY_FADE = { start: 1.6, end: 2 };

const getAnisotropy = (patch: Patch) =>
  getFraction(patch.foreshortening, ANISOTROPY_FADE.start, ANISOTROPY_FADE.end);

export function createTerrainLayer(imagery: ImageryCache, atmosphere: AtmosphereUniforms): SceneLayer {
  const crests = createCrestSmoother();
  const group = new Group().add(crests.mesh);
  const uniforms = { ...atmosphere, ...createPatchUniforms(), hazeRange: { value: new Vector3() } };
  const materials = [false, true].map((CROSS_FADE) =>
    [false, true].map((ANISOTROPIC) => createPatchMaterial(uniforms, { CROSS_FADE, ANISOTROPIC })),
  );
  /** Each draws whichever patch has its index in the frame. */
  const meshes: Mesh[] = [];
  let geometries: GeometryCache | null = null;

  function addMesh() {
    const mesh = new Mesh();
    mesh.frustumCulled = false;
    mesh.matrixAutoUpdate = false;
    // Nearest first, so that the depth test rejects hidden ground before it is shaded.
    mesh.renderOrder = RENDER_ORDER.terrain + meshes.length;
    meshes.push(mesh);
    group.add(mesh);
    return mesh;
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

  function setPatchUniforms(patch: Patch, square: TileSquare, eye: WorldPoint) {
    const [fineTile, coarseTile] = patch.imagery;
    // Subtracting the eye in double precision keeps vertices steady far from the origin.
    uniforms.cornerFromEye.value.set(square.westM - eye.xM, square.northM - eye.yM, -eye.zM);
    uniforms.patchSize.value = square.sizeM;
    uniforms.detail.value = patch.detail;
    uniforms.anisotropy.value = getAnisotropy(patch);
    bindImagery(patch.tile, fineTile, uniforms.fineImage, uniforms.fineWindow);
    if (coarseTile) bindImagery(patch.tile, coarseTile, uniforms.coarseImage, uniforms.coarseWindow);
  }

  return {
    object: group,
    update({ pose }, { terrain, patches, size }) {
      if (geometries?.terrain !== terrain) {
        geometries?.dispose();
        geometries = createGeometryCache(terrain);
      }
      const { hazeStartM, hazeLengthM, farM } = getViewRange(pose);
      uniforms.hazeRange.value.set(hazeStartM, hazeLengthM, farM);

      const frustumNormals = getFrustumNormals(pose, size);
      const crestEdges: number[] = [];
      for (const [index, patch] of patches.entries()) {
        const mesh = meshes[index] ?? addMesh();
        const shape = geometries.getShape(patch.tile);
        const material = getAt(getAt(materials, patch.imagery.length - 1), Math.ceil(getAnisotropy(patch)));
        appendCrestEdges(crestEdges, shape, patch.detail, pose.eye, frustumNormals);
        mesh.geometry = shape.geometry;
        mesh.material = material;
        mesh.onBeforeRender = () => {
          setPatchUniforms(patch, shape, pose.eye);
          material.uniformsNeedUpdate = true;
        };
      }
      meshes.forEach((mesh, index) => (mesh.visible = index < patches.length));
      crests.setEdges(crestEdges, size);
    },
    dispose() {
      geometries?.dispose();
      crests.dispose();
      for (const material of materials.flat()) material.dispose();
    },
  };
}
