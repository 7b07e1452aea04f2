import type { Box } from '../basics/frameGeometry';
import type { MapStyle } from '../maps/MapProvider';
import { getBottom, getRight } from './boxes';
import { addFade, type Drawing } from './Drawing';
import { setAlpha } from './palettes';
import type { Scrim } from './Pen';
import type { Stage } from './Stage';

/** Together with the text's own shadow, enough for white text over snow and over the light map. */
export const SCRIM_ALPHAS: Readonly<Record<MapStyle, number>> = {
  satellite: 0.46,
  satLabels: 0.52,
  standard: 0.68,
  dark: 0.4,
};

/** Blue deepens the sky, where black would turn it grey. */
const SKY_SHADE = '#021A44';
export const GROUND_SHADE = '#030C1C';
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
  const scrim = {
    ...bands[side],
    color: setAlpha(side === 'top' ? SKY_SHADE : GROUND_SHADE, strength * SCRIM_ALPHAS[mapStyle]),
  };
  return addFade((pen) => pen.drawScrim(scrim));
}
