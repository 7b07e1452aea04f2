import { getAt } from '../basics/interpolation';
import { mixRgb, parseHexColor, type Rgb } from '../basics/Rgb';
import type { HexColor } from '../basics/units';
import type { MapStyle } from '../maps/MapProvider';
import type { TextShadow } from './Pen';

export const WHITE = '#FFFFFF';
export const NEAR_BLACK = '#0B0F16';
export const NAVY = '#0C1A38';
export const PAPER = '#F8F4EA';

/** The colours of text and charts on one kind of background. */
export interface Palette {
  readonly text: string;
  readonly mutedText: string;
  /** Rules, and the unfilled part of a chart. */
  readonly faint: string;
  readonly accent: HexColor;
  /** For emphasis in all but the largest text. On the picture it is white, since no colour reads over snow. */
  readonly accentText: HexColor;
  readonly shadow?: TextShadow;
}

/** WCAG's minimum for large text and graphics. */
const MIN_ACCENT_CONTRAST = 3;
const MIN_SMALL_TEXT_CONTRAST = 4.5;
/** The picture under a scrim, which is lighter than a solid dark plate. */
const SHADED_PICTURE = '#444B50';

const TEXT_SHADOW: TextShadow = { color: 'rgba(4, 8, 14, 0.7)', blurEm: 0.2, offsetYEm: 0.03 };

const toBytes = (rgb: Rgb) => rgb.map((channel) => Math.round(255 * channel));

export function setAlpha(color: HexColor, alpha: number): string {
  return `rgba(${toBytes(parseHexColor(color)).join(', ')}, ${alpha})`;
}

export function mixColors(from: HexColor, to: HexColor, fraction: number): HexColor {
  const bytes = toBytes(mixRgb(parseHexColor(from), parseHexColor(to), fraction));
  const value = bytes.reduce((sum, byte) => 256 * sum + byte);
  return `#${value.toString(16).padStart(6, '0')}`;
}

function computeLuminance(color: HexColor): number {
  const linear = parseHexColor(color).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * getAt(linear, 0) + 0.7152 * getAt(linear, 1) + 0.0722 * getAt(linear, 2);
}

/** The WCAG contrast ratio, from 1 to 21. */
export function computeContrast(first: HexColor, second: HexColor): number {
  const ratio = (computeLuminance(first) + 0.05) / (computeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function pickTextColor(background: HexColor): HexColor {
  return computeContrast(WHITE, background) >= MIN_ACCENT_CONTRAST ? WHITE : NEAR_BLACK;
}

/** Lightens or darkens `color` just enough to stand out on `background`. */
export function ensureContrast(
  color: HexColor,
  background: HexColor,
  minContrast = MIN_ACCENT_CONTRAST,
): HexColor {
  const textColor = pickTextColor(background);
  const shades = Array.from({ length: 10 }, (_, step) => mixColors(color, textColor, step / 10));
  return shades.find((shade) => computeContrast(shade, background) >= minContrast) ?? textColor;
}

/** For a plate of one solid colour. */
export function createPlatePalette(background: HexColor, accentColor: HexColor): Palette {
  const text = pickTextColor(background);
  return {
    text,
    mutedText: setAlpha(text, 0.8),
    faint: setAlpha(text, 0.2),
    accent: ensureContrast(accentColor, background),
    accentText: ensureContrast(accentColor, background, MIN_SMALL_TEXT_CONTRAST),
  };
}

/** For text that lies on the picture, over a scrim: dark on the light map, else white. */
export function createPicturePalette(accentColor: HexColor, mapStyle: MapStyle): Palette {
  if (mapStyle === 'standard') {
    const shadow = { color: WHITE, blurEm: 0.2, offsetYEm: 0 };
    return { ...createPlatePalette(PAPER, accentColor), shadow };
  }
  return {
    text: WHITE,
    mutedText: '#F1F4F7',
    faint: setAlpha(WHITE, 0.32),
    accent: ensureContrast(accentColor, SHADED_PICTURE),
    accentText: WHITE,
    shadow: TEXT_SHADOW,
  };
}
