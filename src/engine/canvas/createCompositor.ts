import { paintMarkers } from '../../core/athlete/paintMarkers';
import { SHORT_SIDE_U } from '../../core/basics/frameGeometry';
import { listVisiblePhotos } from '../../core/overlay/cards/photoPins';
import type { Frame } from '../../core/storyboard/Frame';
import { createOverlay } from '../../core/themes/createOverlay';
import { listFontIds } from '../../core/themes/listFontAssets';
import type { Content } from '../EngineContext';
import { createImageStore } from './createImageStore';
import { createTypesetter } from './createTypesetter';
import { loadFonts } from './loadFonts';
import { paintWithPen } from './paintWithPen';

/** Paints the 2D markers and the overlay over the 3D picture. */
export interface Compositor {
  /** Decodes the images that `frame` shows, and releases the full-size ones that it does not. */
  prepareFrame(frame: Frame): Promise<void>;
  /** `target` already holds the 3D picture. An image that is not prepared is left out. */
  paintFrame(target: CanvasRenderingContext2D, frame: Frame): void;
  dispose(): void;
}

/** Resolves once the fonts are loaded. It is called after every edit, so it must be cheap. */
export async function createCompositor({ storyboard, assets }: Content): Promise<Compositor> {
  await loadFonts(listFontIds(storyboard.overlay), assets);
  const typesetter = createTypesetter(storyboard.overlay.language);
  const images = createImageStore(assets);
  const overlay = createOverlay(storyboard.overlay, storyboard.map.style, typesetter);
  const badgeAssetIds = storyboard.athletes.flatMap(({ marker }) => marker.badgeAssetId ?? []);

  return {
    prepareFrame(frame) {
      const photos = listVisiblePhotos(frame.overlay);
      return images.prepareImages({ ...photos, full: [...badgeAssetIds, ...photos.full] });
    },
    paintFrame(target, frame) {
      const { width, height } = target.canvas;
      const surface = { context: target, pxPerU: Math.min(width, height) / SHORT_SIDE_U };
      paintWithPen(surface, { typesetter, images }, (pen) => {
        overlay.paintBelowMarkers(pen, frame.overlay);
        paintMarkers(pen, frame.athletes, frame.videoS);
        overlay.paintAboveMarkers(pen, frame.overlay);
      });
    },
    dispose: () => images.dispose(),
  };
}
