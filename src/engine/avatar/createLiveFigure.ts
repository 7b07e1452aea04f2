import type { ActivityClip } from '../../core/athlete/AthleteFrame';
import type { AvatarPortrait } from '../../core/athlete/AvatarPortrait';
import { BLEND_S } from '../../core/athlete/poses/clipWeights';
import { PORTRAIT_YAW_DEG } from '../../core/athlete/poses/computeYawDeg';
import { lerp } from '../../core/basics/interpolation';
import { MILLISECONDS_PER_SECOND } from '../../core/basics/units';
import type { LegSport } from '../../core/workout/Workout';
import { createContext } from '../canvas/createContext';
import type { LoadedPortrait } from './createPortraitRenderer';

const TURN_TIME_CONSTANT_S = 0.05;
const ZOOM_TIME_CONSTANT_S = 0.14;
const MAX_PIXEL_RATIO = 2;

function clearPageCanvas(context: CanvasRenderingContext2D): void {
  const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
  const width = Math.max(1, Math.round(innerWidth * pixelRatio));
  const height = Math.max(1, Math.round(innerHeight * pixelRatio));
  if (context.canvas.width !== width || context.canvas.height !== height)
    Object.assign(context.canvas, { width, height });
  context.clearRect(0, 0, width, height);
}

/** The builder's animated figure, on a canvas that fills the page. */
export function createLiveFigure() {
  const context = createContext(1, 1);
  let shown: { portrait: AvatarPortrait; loaded: LoadedPortrait; clips: ActivityClip[] } | null = null;
  let latestRequestId = 0;
  let targetYawDeg = PORTRAIT_YAW_DEG;
  let yawDeg = targetYawDeg;
  let closeness = 0;
  let lastDrawS = 0;

  const getNowS = () => performance.now() / MILLISECONDS_PER_SECOND;

  function drawFrame(): void {
    if (!shown) return;
    const nowS = getNowS();
    const getEasing = (timeConstantS: number) => 1 - Math.exp((lastDrawS - nowS) / timeConstantS);
    yawDeg = lerp(yawDeg, targetYawDeg, getEasing(TURN_TIME_CONSTANT_S));
    closeness = lerp(closeness, shown.portrait.framing === 'head' ? 1 : 0, getEasing(ZOOM_TIME_CONSTANT_S));
    lastDrawS = nowS;

    clearPageCanvas(context);
    shown.loaded.drawPortrait(context, { clips: shown.clips, videoS: nowS, yawDeg, closeness });
    requestAnimationFrame(drawFrame);
  }

  /** The previous figure stays on screen until `load` resolves, and its motion then blends into the new one. */
  async function showPortrait(
    portrait: AvatarPortrait,
    load: (sports: LegSport[]) => Promise<LoadedPortrait>,
  ): Promise<void> {
    const requestId = ++latestRequestId;
    const previous = shown?.portrait ?? portrait;
    const loaded = await load([...new Set([previous.sport, portrait.sport])]);
    if (requestId !== latestRequestId) return loaded.dispose();

    const isFirst = shown === null;
    shown?.loaded.dispose();
    const clips = [
      { action: previous.action, sport: previous.sport, startS: 0 },
      { action: portrait.action, sport: portrait.sport, startS: getNowS() + BLEND_S / 2 },
    ];
    shown = { portrait, loaded, clips };
    if (isFirst) {
      document.body.replaceChildren(context.canvas);
      drawFrame();
    }
  }

  function turnBy(angleDeg: number): void {
    targetYawDeg += angleDeg;
  }

  return { showPortrait, turnBy };
}
