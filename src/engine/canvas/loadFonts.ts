import { FONTS, type FontId } from '../../core/overlay/text/fonts';
import type { Assets } from '../EngineContext';

const fontLoads = new Map<FontId, Promise<void>>();

export function getFontFamily(fontId: FontId): string {
  return `video-${fontId}`;
}

async function loadFont(fontId: FontId, blob: Blob): Promise<void> {
  // Declared at the fallback's weight, so that one CSS font selects both and neither is emboldened synthetically.
  const descriptors = { weight: String(FONTS[fontId].fallback.weight) };
  const face = new FontFace(getFontFamily(fontId), await blob.arrayBuffer(), descriptors);
  document.fonts.add(await face.load());
}

/** Each font is parsed once and stays loaded for the life of the page. */
export async function loadFonts(fontIds: readonly FontId[], assets: Assets): Promise<void> {
  await Promise.all(
    fontIds.map((fontId) => {
      const load = fontLoads.get(fontId) ?? loadFont(fontId, assets.getBlob(FONTS[fontId].assetId));
      fontLoads.set(fontId, load);
      return load;
    }),
  );
}
