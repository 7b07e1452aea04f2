import { BufferGeometry, Group, Mesh, type Object3D } from 'three';
import { resolveOutfit, type Wearer } from '../../core/athlete/Outfit';
import type { Motion } from '../../core/athlete/poses/computeMotion';
import { WATER_LEVEL_M } from '../../core/athlete/poses/computeSwimPose';
import { BIKE_BONES } from '../../core/athlete/rig/bikeRig';
import { BONES } from '../../core/athlete/rig/bones';
import { createRotation } from '../../core/athlete/rig/Rotation';
import { getAt, lerp } from '../../core/basics/interpolation';
import type { VideoS } from '../../core/basics/units';
import type { LegSport } from '../../core/workout/Workout';
import type { Assets } from '../EngineContext';
import { createFaceTexture } from './createFaceTexture';
import { createFigureMaterial } from './createFigureMaterial';
import { createGroundMesh } from './createGroundMesh';
import { mergeMeshes } from './mesh/mergeMeshes';
import { getBikeMeshes, getOutfitMeshes } from './mesh/meshCache';
import type { MeshDetail } from './mesh/PartMesh';

interface FigureAngles {
  /** Of the view: 0 looks straight down, 90 at the horizon. */
  readonly pitchDeg: number;
  /** Clockwise as seen from above: 0 faces away from the viewer, 90 to the viewer's right. */
  readonly yawDeg: number;
  readonly leanDeg?: number;
  readonly rollDeg?: number;
}

/** A 3D avatar for a camera that looks along -z. Its origin is its ground point, and its unit the metre. */
export interface Figure {
  readonly object: Object3D;
  setPose(motion: Motion, angles: FigureAngles, videoS: VideoS): void;
  dispose(): void;
}

const DRY_WATER_LEVEL_M = -0.1;

/** `sports` lists every sport in which the figure will be posed. */
export async function createFigure(
  wearer: Wearer,
  sports: readonly LegSport[],
  assets: Assets,
  detail: MeshDetail,
): Promise<Figure> {
  const outfits = sports.map((sport) => resolveOutfit(wearer, sport));
  const outfitMeshes = await Promise.all(outfits.map((outfit) => getOutfitMeshes(outfit, detail)));
  const firstOutfit = getAt(outfits, 0);
  const face = await createFaceTexture(firstOutfit, assets, detail);
  const bodyMaterial = createFigureMaterial(firstOutfit.colors, face);
  const bikeMaterial = createFigureMaterial(firstOutfit.colors, face);
  const bodyGeometries = outfitMeshes.map(mergeMeshes);
  const body = new Mesh(getAt(bodyGeometries, 0), bodyMaterial.material);
  const outline = new Mesh(body.geometry, bodyMaterial.outlineMaterial);
  const bike = new Mesh(
    sports.includes('ride') ? mergeMeshes(getBikeMeshes(detail)) : new BufferGeometry(),
    bikeMaterial.material,
  );
  const ground = createGroundMesh();
  const leaningGroup = new Group().add(outline, body, bike);
  const object = new Group().add(ground.mesh, leaningGroup);

  outline.visible = detail !== 'closeUp';
  for (const [renderOrder, mesh] of [ground.mesh, outline, body, bike].entries()) {
    mesh.renderOrder = renderOrder;
    // The shaders move the vertices, so the geometry's bounds do not apply.
    mesh.frustumCulled = false;
  }

  return {
    object,
    setPose(motion, { pitchDeg, yawDeg, leanDeg, rollDeg }, videoS) {
      object.quaternion.set(...createRotation({ leanDeg: pitchDeg, twistDeg: -yawDeg }));
      leaningGroup.quaternion.set(...createRotation({ leanDeg, rollDeg }));
      body.geometry = getAt(bodyGeometries, sports.indexOf(motion.sport));
      outline.geometry = body.geometry;
      bodyMaterial.setBones(BONES.map((bone) => motion.skeleton[bone]));
      bodyMaterial.setWaterLevel(lerp(DRY_WATER_LEVEL_M, WATER_LEVEL_M, motion.swimWeight));
      ground.setMotion(motion, videoS);
      bike.visible = motion.bikeWeight > 0;
      bike.scale.setScalar(motion.bikeWeight);
      bikeMaterial.setBones(BIKE_BONES.map((bone) => motion.bike[bone]));
    },
    // The materials are left to the garbage collector: disposing of the last one would delete the compiled shader
    // program, which the figure of the next edit needs.
    dispose() {
      face.dispose();
      for (const geometry of [...bodyGeometries, bike.geometry, ground.mesh.geometry]) geometry.dispose();
    },
  };
}
