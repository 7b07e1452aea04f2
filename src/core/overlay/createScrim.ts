import type { Box } from '../basics/frameGeometry';
import type { HexColor } from '../basics/units';
import type { MapStyle } from '../maps/MapProvider';
import { getBottom, getRight } from './boxes';
import { addFade, type Drawing } from './Drawing';
import { NEAR_BLACK, setAlpha, WHITE } from './palettes';
import type { Scrim } from './Pen';
import type { Stage } from './Stage';

/**
 * With the text's own shadow, enough for white text over snow. Blue deepens the sky at the top, where black would
 * turn it grey. The light map takes dark text and a white scrim.
 */
const SHADES: Readonly<Record<MapStyle, { top: HexColor; other: HexColor; alpha: number }>> = {
  satellite: { top: '#021A44', other: '#030C1C', alpha: 0.46 },
  satLabels: { top: '#021A44', other: '#030C1C', alpha: 0.52 },
  standard: { top: WHITE, other: WHITE, alpha: 0.72 },
  dark: { top: NEAR_BLACK, other: NEAR_BLACK, alpha: 0.5 },
};
/** The fade starts this far inside the text, since its first part is almost solid. */
const OVERLAP_U = 5;

/** Shades the picture behind `textBox`, which lies on that `side` of the frame. Huge type needs less `strength`. */
export function createScrim(
  { mapStyle }: Stage,
  side: 'top' | 'bottom' | 'left',
  textBox: Box,
  strength = 1,
): Drawing {
  const bands: Record<typeof side, Omit<Scrim, 'color'>> = {
    top: { axis: 'y', fromU: textBox.yU + OVERLAP_U, toU: getBottom(textBox) - OVERLAP_U, fadeU: 22 },
    bottom: { axis: 'y', fromU: textBox.yU + OVERLAP_U, toU: getBottom(textBox) + 2, fadeU: 22 },
    left: { axis: 'x', fromU: 0, toU: getRight(textBox) - 3 * OVERLAP_U, fadeU: 50 },
  };
  const { top, other, alpha } = SHADES[mapStyle];
  const scrim = {
    ...bands[side],
    color: setAlpha(side === 'top' ? top : other, strength * alpha),
  };
  return addFade((pen) => pen.drawScrim(scrim));
}
