import { Group, OrthographicCamera, Scene, WebGLRenderTarget, type WebGLRenderer } from 'three';
import type { AthleteFrame } from '../../core/athlete/AthleteFrame';
import { AVATAR_U_PER_M, getMarkerScale } from '../../core/athlete/Marker';
import { computeLean } from '../../core/athlete/poses/computeLean';
import { computeMotion } from '../../core/athlete/poses/computeMotion';
import { sortFarthestFirst } from '../../core/athlete/sortFarthestFirst';
import { SHORT_SIDE_U, type PixelSize } from '../../core/basics/frameGeometry';
import { getAt, lerp } from '../../core/basics/interpolation';
import type { VideoS } from '../../core/basics/units';
import type { Content } from '../EngineContext';
import { RENDER_ORDER, type SceneLayer } from '../scene/SceneLayer';
import { createFigure } from './createFigure';
import { createSpriteMesh } from './createSpriteMesh';

/** The pitch does not follow the camera's, since from straight above a runner is only a head. */
const VIEW_PITCH_DEG = { land: 64, water: 42 };
/** At 2, bilinear sampling averages exactly four texels for each pixel. */
const SUPERSAMPLING = 2;
/** The side of an atlas cell, which holds any pose at any yaw. */
const CELL_SIZE_M = 2.75;
/** The height of the ground point above the cell's lower edge. */
const GROUND_HEIGHT_M = { land: 0.55, water: 1.2 };
const DEPTH_RANGE_M = 4;
const CROWD_FIGURE_COUNT = 7;

/**
 * Draws each 3D avatar into its own cell of a supersampled atlas, then over the scene as a sprite. A figure thus has
 * smooth edges and a constant size, and the terrain never cuts it.
 */
export async function createAvatarLayer({ storyboard, assets }: Content): Promise<SceneLayer> {
  const wearers = storyboard.athletes.filter(({ marker }) => marker.kind === 'avatar3d');
  const figures = await Promise.all(
    wearers.map(({ marker, activities }) => {
      const sports = [...new Set(activities.map(({ sport }) => sport))];
      return createFigure(marker, sports, assets, wearers.length >= CROWD_FIGURE_COUNT ? 'crowd' : 'video');
    }),
  );
  const atlas = new WebGLRenderTarget();
  const sprites = figures.map(() => createSpriteMesh(atlas.texture));
  const columnCount = Math.ceil(Math.sqrt(figures.length));
  const rowCount = Math.ceil(figures.length / Math.max(1, columnCount));
  const camera = new OrthographicCamera(
    0,
    columnCount * CELL_SIZE_M,
    rowCount * CELL_SIZE_M,
    0,
    -DEPTH_RANGE_M,
    DEPTH_RANGE_M,
  );
  const maxScale = getMarkerScale(storyboard.athletes.length, 0);
  const atlasScene = new Scene();
  const object = new Group();

  function placeFigure(index: number, athlete: AthleteFrame, videoS: VideoS, size: PixelSize): void {
    const pxPerU = Math.min(size.widthPx, size.heightPx) / SHORT_SIDE_U;
    const cellPx = Math.round(CELL_SIZE_M * AVATAR_U_PER_M * maxScale * pxPerU);
    const pxPerM = cellPx / CELL_SIZE_M;
    atlas.setSize(columnCount * cellPx * SUPERSAMPLING, rowCount * cellPx * SUPERSAMPLING);

    // The sprite snaps to whole pixels, and the figure moves within its cell by the remainder.
    const motion = computeMotion(athlete.activities, videoS, athlete.athleteIndex);
    const xPx = athlete.point.xU * pxPerU;
    const yPx = size.heightPx - athlete.point.yU * pxPerU;
    const leftPx = Math.round(xPx - cellPx / 2);
    const bottomPx = Math.round(
      yPx - lerp(GROUND_HEIGHT_M.land, GROUND_HEIGHT_M.water, motion.swimWeight) * pxPerM,
    );
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);

    const figure = getAt(figures, index);
    const pitchDeg = lerp(VIEW_PITCH_DEG.land, VIEW_PITCH_DEG.water, motion.swimWeight);
    figure.setPose(motion, { pitchDeg, yawDeg: athlete.yawDeg, ...computeLean(athlete, motion) }, videoS);
    figure.object.scale.setScalar(athlete.scale / maxScale);
    figure.object.position.set(
      (column * cellPx + xPx - leftPx) / pxPerM,
      (row * cellPx + yPx - bottomPx) / pxPerM,
      0,
    );
    atlasScene.add(figure.object);

    const { mesh, uniforms } = getAt(sprites, index);
    uniforms.source.value.set(column / columnCount, row / rowCount, 1 / columnCount, 1 / rowCount);
    uniforms.target.value.set(
      leftPx / size.widthPx,
      bottomPx / size.heightPx,
      cellPx / size.widthPx,
      cellPx / size.heightPx,
    );
    uniforms.opacity.value = athlete.opacity;
    mesh.renderOrder = RENDER_ORDER.avatar + object.children.length;
    object.add(mesh);
  }

  function drawAtlas(renderer: WebGLRenderer): void {
    const outerTarget = renderer.getRenderTarget();
    const outerClearAlpha = renderer.getClearAlpha();
    renderer.setRenderTarget(atlas);
    renderer.setClearAlpha(0);
    renderer.render(atlasScene, camera);
    renderer.setRenderTarget(outerTarget);
    renderer.setClearAlpha(outerClearAlpha);
  }

  return {
    object,
    update(frame, { renderer, size }) {
      atlasScene.clear();
      object.clear();
      for (const athlete of sortFarthestFirst(frame.athletes)) {
        const index = wearers.indexOf(getAt(storyboard.athletes, athlete.athleteIndex));
        if (index >= 0) placeFigure(index, athlete, frame.videoS, size);
      }
      if (object.children.length > 0) drawAtlas(renderer);
    },
    dispose() {
      atlas.dispose();
      for (const figure of figures) figure.dispose();
      for (const { mesh } of sprites) mesh.geometry.dispose();
    },
  };
}
