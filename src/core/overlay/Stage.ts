import type { Box } from '../basics/frameGeometry';
import type { MapStyle } from '../maps/MapProvider';
import type { StatContext } from '../stats/Stat';
import type { StatId } from '../stats/StatId';
import type { OverlaySpec } from './OverlaySpec';
import { createPlatePalette, type Palette } from './palettes';
import type { TextMeasurer, TextStyle } from './Pen';
import { FONTS, type FontId } from './text/fonts';

/** A theme's typefaces. The panel and the cards use them too. */
export interface Typography {
  readonly titleFont: FontId;
  readonly figureFont: FontId;
  readonly labelFont: FontId;
  readonly isTitleUppercase: boolean;
  readonly titleTrackingEm: number;
}

/** What every layout starts from. To lay out on a plate, pass a copy with that plate's palette. */
export interface Stage extends StatContext {
  readonly spec: OverlaySpec;
  readonly mapStyle: MapStyle;
  readonly frame: Box;
  readonly measurer: TextMeasurer;
  readonly typography: Typography;
  readonly palette: Palette;
}

/** `stage` for text on a block of the accent colour, where muted text would lack contrast. */
export function getAccentStage(stage: Stage): Stage {
  const palette = createPlatePalette(stage.spec.accentColor, stage.spec.accentColor);
  return { ...stage, palette: { ...palette, mutedText: palette.text } };
}

/** For the parts of a theme that must not repeat a stat which it shows elsewhere. */
export function omitStat(stage: Stage, omittedId: StatId): Stage {
  const statIds = stage.spec.statIds.filter((statId) => statId !== omittedId);
  return { ...stage, spec: { ...stage.spec, statIds } };
}

export function applyTitleCase({ typography }: Stage, text: string): string {
  return typography.isTitleUppercase ? text.toUpperCase() : text;
}

/** Title and figure sizes are cap heights, so that one layout suits every typeface. */
export function getTitleStyle({ typography, palette }: Stage, capHeightU: number): TextStyle {
  const font = typography.titleFont;
  const sizeU = capHeightU / FONTS[font].capHeightEm;
  return { font, sizeU, color: palette.text, shadow: palette.shadow, trackingEm: typography.titleTrackingEm };
}

export function getFigureStyle({ typography, palette }: Stage, capHeightU: number): TextStyle {
  const font = typography.figureFont;
  return { font, sizeU: capHeightU / FONTS[font].capHeightEm, color: palette.text, shadow: palette.shadow };
}

/** For names and other small text in its own case. */
export function getBodyStyle({ typography, palette }: Stage, sizeU: number): TextStyle {
  return { font: typography.labelFont, sizeU, color: palette.text, shadow: palette.shadow };
}

/** For small text in capitals. */
export function getLabelStyle(stage: Stage, sizeU: number): TextStyle {
  return { ...getBodyStyle(stage, sizeU), color: stage.palette.mutedText, trackingEm: 0.08 };
}
