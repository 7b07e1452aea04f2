import { getAt } from '../basics/interpolation';
import { parseHexColor } from '../basics/Rgb';
import type { HexColor } from '../basics/units';

export const WATER_COLOR = '#2EC5FF';

/** Bright enough for any map. The first ones differ most from each other and from the default route colour. */
export const LINE_COLORS: readonly HexColor[] = [
  WATER_COLOR,
  '#FFD21F',
  '#FF5CC8',
  '#4BE37A',
  '#A78BFF',
  '#FFFFFF',
  '#19E3CF',
  '#FF9F9F',
  '#4D7CFF',
  '#C6F432',
  '#FFA62B',
  '#D94DFF',
  '#A5E8FF',
  '#FF3355',
  '#FFF0A0',
  '#14A877',
  '#E5C2FF',
  '#C98B4B',
  '#B4FFCF',
  '#9AA7B8',
];

/** In RGB with channels of 0..1. Two lines whose colours are closer are hard to tell apart. */
const MIN_COLOR_DISTANCE = 0.3;

function getColorDistance(color: HexColor, other: HexColor): number {
  const otherChannels = parseHexColor(other);
  return Math.hypot(...parseHexColor(color).map((channel, index) => channel - getAt(otherChannels, index)));
}

/** The first colour that is unlike all of `usedColors`, or else the first that is unused. */
export function pickLineColor(usedColors: readonly HexColor[]): HexColor {
  const isDistinct = (color: HexColor) =>
    usedColors.every((used) => getColorDistance(color, used) >= MIN_COLOR_DISTANCE);
  return (
    LINE_COLORS.find(isDistinct) ?? LINE_COLORS.find((color) => !usedColors.includes(color)) ?? WATER_COLOR
  );
}
