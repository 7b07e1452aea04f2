import type { BundledAssetId } from '../../basics/AssetId';

export interface Font {
  readonly assetId: BundledAssetId;
  readonly capHeightEm: number;
  /** The system font that draws the scripts which this font lacks. */
  readonly fallback: { readonly family: 'sans-serif' | 'serif'; readonly weight: number };
}

const FONT_DIRECTORY = 'bundled:node_modules/@expo-google-fonts';

export const FONTS = {
  sportTitle: {
    assetId: `${FONT_DIRECTORY}/barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic.ttf`,
    capHeightEm: 0.7,
    fallback: { family: 'sans-serif', weight: 800 },
  },
  sportFigure: {
    assetId: `${FONT_DIRECTORY}/barlow-condensed/700Bold_Italic/BarlowCondensed_700Bold_Italic.ttf`,
    capHeightEm: 0.7,
    fallback: { family: 'sans-serif', weight: 700 },
  },
  label: {
    assetId: `${FONT_DIRECTORY}/barlow/600SemiBold/Barlow_600SemiBold.ttf`,
    capHeightEm: 0.7,
    fallback: { family: 'sans-serif', weight: 600 },
  },
  geometricLight: {
    assetId: `${FONT_DIRECTORY}/jost/300Light/Jost_300Light.ttf`,
    capHeightEm: 0.7,
    fallback: { family: 'sans-serif', weight: 300 },
  },
  geometric: {
    assetId: `${FONT_DIRECTORY}/jost/400Regular/Jost_400Regular.ttf`,
    capHeightEm: 0.7,
    fallback: { family: 'sans-serif', weight: 400 },
  },
  poster: {
    assetId: `${FONT_DIRECTORY}/anton/400Regular/Anton_400Regular.ttf`,
    capHeightEm: 0.86,
    fallback: { family: 'sans-serif', weight: 800 },
  },
  race: {
    assetId: `${FONT_DIRECTORY}/chakra-petch/700Bold/ChakraPetch_700Bold.ttf`,
    capHeightEm: 0.7,
    fallback: { family: 'sans-serif', weight: 700 },
  },
  inscription: {
    assetId: `${FONT_DIRECTORY}/cinzel/600SemiBold/Cinzel_600SemiBold.ttf`,
    capHeightEm: 0.7,
    fallback: { family: 'serif', weight: 600 },
  },
  serif: {
    assetId: `${FONT_DIRECTORY}/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf`,
    capHeightEm: 0.66,
    fallback: { family: 'serif', weight: 700 },
  },
  serifItalic: {
    assetId: `${FONT_DIRECTORY}/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf`,
    capHeightEm: 0.66,
    fallback: { family: 'serif', weight: 700 },
  },
  handwriting: {
    assetId: `${FONT_DIRECTORY}/caveat/700Bold/Caveat_700Bold.ttf`,
    capHeightEm: 0.61,
    fallback: { family: 'sans-serif', weight: 500 },
  },
} as const satisfies Record<string, Font>;

export type FontId = keyof typeof FONTS;
