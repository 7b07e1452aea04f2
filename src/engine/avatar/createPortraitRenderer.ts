import { LinearSRGBColorSpace, OrthographicCamera, WebGLRenderer } from 'three';
import type { ActivityClip } from '../../core/athlete/AthleteFrame';
import type { AvatarPortrait } from '../../core/athlete/AvatarPortrait';
import { paintCartoon } from '../../core/athlete/cartoon/paintCartoon';
import { resolveOutfit } from '../../core/athlete/Outfit';
import { CENTIMETRES_PER_METRE } from '../../core/athlete/paintFace';
import { computeMotion } from '../../core/athlete/poses/computeMotion';
import { lerp } from '../../core/basics/interpolation';
import { RADIANS_PER_DEGREE, type VideoS } from '../../core/basics/units';
import type { LegSport } from '../../core/workout/Workout';
import { paintWithPen } from '../canvas/paintWithPen';
import type { Assets } from '../EngineContext';
import { createFigure } from './createFigure';
import { loadBadgeResources } from './loadBadgeResources';

interface PortraitView {
  readonly clips: readonly ActivityClip[];
  readonly videoS: VideoS;
  readonly yawDeg: number;
  /** 0 frames the whole figure, 1 its head. */
  readonly closeness: number;
}

export interface LoadedPortrait {
  /** Draws over the content of `context`. */
  drawPortrait(context: CanvasRenderingContext2D, view: PortraitView): void;
  dispose(): void;
}

const PITCH_DEG = 82;
const SWIM_PITCH_DEG = 60;
const DEPTH_RANGE_M = 4;
/** The 2D avatar has a larger head, and is not foreshortened. */
const CARTOON_SCALE = 0.95;
/** The side of the square that is in view, and the height of its centre. */
const FRAMINGS = {
  figure: { sizeM: 2.4, centerHeightM: 0.95 },
  swimmer: { centerHeightM: 0.25 },
  head: { sizeM: 0.76, centerHeightM: 1.705 },
};

/** Draws 2D and 3D avatars on their own, without a map. Its GL context is created by the first 3D one. */
export function createPortraitRenderer() {
  let renderer: WebGLRenderer | undefined;

  function getRenderer({ width, height }: HTMLCanvasElement): WebGLRenderer {
    if (!renderer || renderer.getContext().isContextLost()) {
      renderer?.dispose();
      renderer = new WebGLRenderer({ antialias: true, alpha: true });
      renderer.outputColorSpace = LinearSRGBColorSpace;
    }
    const canvas = renderer.domElement;
    if (canvas.width !== width || canvas.height !== height) renderer.setSize(width, height, false);
    return renderer;
  }

  async function loadPortrait(
    portrait: AvatarPortrait,
    sports: readonly LegSport[],
    assets: Assets,
  ): Promise<LoadedPortrait> {
    const resources = await loadBadgeResources(portrait.badgeAssetId, assets);
    const figure =
      portrait.kind === 'avatar3d' ? await createFigure(portrait, sports, assets, 'closeUp') : null;

    function drawPortrait(
      context: CanvasRenderingContext2D,
      { clips, videoS, yawDeg, closeness }: PortraitView,
    ) {
      const motion = computeMotion(clips, videoS);
      const { width, height } = context.canvas;
      const pxPerM = Math.min(width, height) / lerp(FRAMINGS.figure.sizeM, FRAMINGS.head.sizeM, closeness);
      const figureCenterM = lerp(
        FRAMINGS.figure.centerHeightM,
        FRAMINGS.swimmer.centerHeightM,
        motion.swimWeight,
      );
      const topM = lerp(figureCenterM, FRAMINGS.head.centerHeightM, closeness) + height / pxPerM / 2;
      const halfWidthM = width / pxPerM / 2;

      if (figure) {
        const camera = new OrthographicCamera(
          -halfWidthM,
          halfWidthM,
          topM,
          topM - height / pxPerM,
          -DEPTH_RANGE_M,
          DEPTH_RANGE_M,
        );
        const glRenderer = getRenderer(context.canvas);
        figure.setPose(
          motion,
          { pitchDeg: lerp(PITCH_DEG, SWIM_PITCH_DEG, motion.swimWeight), yawDeg },
          videoS,
        );
        glRenderer.render(figure.object, camera);
        context.drawImage(glRenderer.domElement, 0, 0);
        return;
      }
      const origin = { xU: halfWidthM * CENTIMETRES_PER_METRE, yU: topM * CENTIMETRES_PER_METRE };
      const widthScale = Math.sin(yawDeg * RADIANS_PER_DEGREE) < 0 ? -1 : 1;
      paintWithPen({ context, pxPerU: pxPerM / CENTIMETRES_PER_METRE }, resources, (pen) => {
        pen.withTransform({ origin, widthScale, scale: CARTOON_SCALE }, () =>
          paintCartoon(pen, resolveOutfit(portrait, motion.sport), motion, videoS),
        );
      });
    }

    return {
      drawPortrait,
      dispose() {
        figure?.dispose();
        resources.images.dispose();
      },
    };
  }

  return { loadPortrait };
}
