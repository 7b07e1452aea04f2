import type { Box } from '../../basics/frameGeometry';
import type { HexColor } from '../../basics/units';
import { splitBottom } from '../boxes';
import type { PanelThemeId } from '../OverlaySpec';
import { createPlatePalette, NAVY, NEAR_BLACK, PAPER, setAlpha, WHITE } from '../palettes';
import type { Pen } from '../Pen';
import type { Stage } from '../Stage';

/** The material of the stat panel, the title, the cards and the standings. */
interface PanelTheme {
  /** `scrim` sets the panel straight on the picture; the title and the cards always have a plate. */
  readonly backing: 'scrim' | 'plate';
  /** The plate's approximate colour, which decides the colours on it. */
  readonly plateColor: HexColor;
  readonly radiusU: number;
  /** Sets the first figure on a block of the accent colour. */
  readonly hasAccentBlock: boolean;
  paintPlate(pen: Pen, box: Box, accentColor: HexColor): void;
}

export const PANEL_THEMES: Readonly<Record<PanelThemeId, PanelTheme>> = {
  clean: {
    backing: 'scrim',
    plateColor: NEAR_BLACK,
    radiusU: 1.2,
    hasAccentBlock: false,
    paintPlate(pen, box) {
      pen.drawBox(box, { fill: setAlpha(this.plateColor, 0.68) }, this.radiusU);
    },
  },
  broadcast: {
    backing: 'plate',
    plateColor: NAVY,
    radiusU: 0,
    hasAccentBlock: true,
    paintPlate(pen, box, accentColor) {
      pen.drawBox(box, { fill: setAlpha(this.plateColor, 0.88) });
      pen.drawBox(splitBottom(box, 0.35)[1], { fill: accentColor });
    },
  },
  glass: {
    backing: 'plate',
    plateColor: '#39414B',
    radiusU: 3,
    hasAccentBlock: false,
    paintPlate(pen, box) {
      pen.withClip(box, this.radiusU, () => pen.drawBlurredBackdrop(box));
      const tint = { fill: setAlpha('#101826', 0.6), stroke: setAlpha(WHITE, 0.35), strokeWidthU: 0.15 };
      pen.drawBox(box, tint, this.radiusU);
    },
  },
  paper: {
    backing: 'plate',
    plateColor: PAPER,
    radiusU: 0.6,
    hasAccentBlock: false,
    paintPlate(pen, box) {
      const shadow = { color: setAlpha(NEAR_BLACK, 0.4), blurU: 1.6, radiusU: this.radiusU };
      pen.drawShadow({ ...box, yU: box.yU + 0.5 }, shadow);
      pen.drawBox(box, { fill: this.plateColor }, this.radiusU);
    },
  },
};

/** `stage` with the palette of its panel theme's plates. */
export function getPlateStage(stage: Stage): Stage {
  const { panelTheme, accentColor } = stage.spec;
  return { ...stage, palette: createPlatePalette(PANEL_THEMES[panelTheme].plateColor, accentColor) };
}

export function paintPlate(pen: Pen, { spec }: Stage, box: Box): void {
  PANEL_THEMES[spec.panelTheme].paintPlate(pen, box, spec.accentColor);
}
