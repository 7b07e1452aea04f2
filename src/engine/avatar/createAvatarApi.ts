import { PORTRAIT_YAW_DEG } from '../../core/athlete/poses/computeYawDeg';
import type { AvatarApi } from '../../protocol/AvatarApi';
import { createContext, releaseCanvas } from '../canvas/createContext';
import type { EngineContext } from '../EngineContext';
import { encodeCanvas } from '../canvas/encodeCanvas';
import { createLiveFigure } from './createLiveFigure';
import { createPortraitRenderer } from './createPortraitRenderer';

export function createAvatarApi(engine: EngineContext): AvatarApi {
  const { loadPortrait } = createPortraitRenderer();
  const liveFigure = createLiveFigure();

  return {
    showAvatar({ portrait, backgroundColor }) {
      document.body.style.backgroundColor = backgroundColor;
      return liveFigure.showPortrait(portrait, (sports) =>
        loadPortrait(portrait, sports, engine.getAssets()),
      );
    },
    turnAvatar: liveFigure.turnBy,
    async renderAvatarPicture({ portrait, sizePx }) {
      const { action, sport, framing } = portrait;
      const loaded = await loadPortrait(portrait, [sport], engine.getAssets());
      const context = createContext(sizePx, sizePx);
      loaded.drawPortrait(context, {
        clips: [{ action, sport, startS: 0 }],
        videoS: 0,
        yawDeg: PORTRAIT_YAW_DEG,
        closeness: framing === 'head' ? 1 : 0,
      });
      const base64 = encodeCanvas(context.canvas, 'image/png');
      loaded.dispose();
      releaseCanvas(context.canvas);
      return base64;
    },
  };
}
