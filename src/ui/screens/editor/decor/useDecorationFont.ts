import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { BarlowCondensed_800ExtraBold_Italic } from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { DMSerifDisplay_400Regular_Italic } from '@expo-google-fonts/dm-serif-display/400Regular_Italic';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { useFonts } from 'expo-font';
import type { DecorationStyle } from '../../../../core/overlay/Decoration';

/** The files that `DECORATION_LOOKS` draws with. */
const FONT_SOURCES = {
  'decoration-bold': BarlowCondensed_800ExtraBold_Italic,
  'decoration-label': Barlow_600SemiBold,
  'decoration-outline': Anton_400Regular,
  'decoration-neon': Jost_400Regular,
  'decoration-handwritten': Caveat_700Bold,
  'decoration-serif': DMSerifDisplay_400Regular_Italic,
} satisfies Record<`decoration-${DecorationStyle}`, unknown>;

/** The font family of `style`; undefined, which is the system font, until it has loaded. */
export function useDecorationFont(style: DecorationStyle): string | undefined {
  const [isLoaded] = useFonts(FONT_SOURCES);
  return isLoaded ? `decoration-${style}` : undefined;
}
