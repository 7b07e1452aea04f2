import sportTitle from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic.ttf';
import sportFigure from '@expo-google-fonts/barlow-condensed/700Bold_Italic/BarlowCondensed_700Bold_Italic.ttf';
import label from '@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf';
import geometricLight from '@expo-google-fonts/jost/300Light/Jost_300Light.ttf';
import geometric from '@expo-google-fonts/jost/400Regular/Jost_400Regular.ttf';
import poster from '@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf';
import race from '@expo-google-fonts/chakra-petch/700Bold/ChakraPetch_700Bold.ttf';
import inscription from '@expo-google-fonts/cinzel/600SemiBold/Cinzel_600SemiBold.ttf';
import serif from '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf';
import serifItalic from '@expo-google-fonts/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf';
import handwriting from '@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf';
import type { BundledAssetId } from '../../core/basics/AssetId';
import { FONTS, type FontId } from '../../core/overlay/text/fonts';

export const FONT_MODULES: Readonly<Record<BundledAssetId, number>> = {
  [FONTS.sportTitle.assetId]: sportTitle,
  [FONTS.sportFigure.assetId]: sportFigure,
  [FONTS.label.assetId]: label,
  [FONTS.geometricLight.assetId]: geometricLight,
  [FONTS.geometric.assetId]: geometric,
  [FONTS.poster.assetId]: poster,
  [FONTS.race.assetId]: race,
  [FONTS.inscription.assetId]: inscription,
  [FONTS.serif.assetId]: serif,
  [FONTS.serifItalic.assetId]: serifItalic,
  [FONTS.handwriting.assetId]: handwriting,
} satisfies Record<(typeof FONTS)[FontId]['assetId'], number>;
