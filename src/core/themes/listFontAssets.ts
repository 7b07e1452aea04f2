import type { BundledAssetId } from '../basics/AssetId';
import { DECORATION_LOOKS } from '../overlay/decorationLooks';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import { FONTS, type FontId } from '../overlay/text/fonts';
import { THEMES } from './themes';

/** Only the fonts that this video draws with. */
export function listFontIds({ themeId, decorations, hasBranding }: OverlaySpec): FontId[] {
  const { titleFont, figureFont, labelFont } = THEMES[themeId].typography;
  const fontIds = new Set<FontId>(['label', titleFont, figureFont, labelFont]);
  if (hasBranding) fontIds.add('sportTitle');
  for (const { style } of decorations) fontIds.add(DECORATION_LOOKS[style].font);
  return [...fontIds];
}

export function listFontAssets(spec: OverlaySpec): BundledAssetId[] {
  return listFontIds(spec).map((fontId) => FONTS[fontId].assetId);
}
