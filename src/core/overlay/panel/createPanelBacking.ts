import type { Box } from '../../basics/frameGeometry';
import { createBox, getBottom, getRight, insetBox } from '../boxes';
import { createSlantedPlate } from '../createSlantedPlate';
import { addWipe, groupDrawings, type Drawing } from '../Drawing';
import { setAlpha, type Palette } from '../palettes';
import type { Stage } from '../Stage';
import { PLATE_PADDING_U, type PanelLayout } from './layOutPanel';
import { paintPlate, PANEL_THEMES } from './panelThemes';

/** What lies behind the figures, and where and in which colours the profile goes with it. */
interface PanelBacking {
  readonly draw: Drawing | null;
  readonly profileBox: Box | null;
  readonly profilePalette: Palette;
}

/** Keeps the profile's head inside the panel. */
const PROFILE_INSET_U = 0.9;
const SIDE_PADDING_U = 2 * PLATE_PADDING_U;

/** Upright on the left and slanted on the right. */
function createAccentBlock(box: Box, color: string): Drawing {
  const plate = createSlantedPlate(createBox(box.xU - 3, box.yU, getRight(box), getBottom(box)), color);
  return (pen, progress) => pen.withClip(box, 0, () => plate(pen, progress));
}

/** `cellBoxes` are those of the figures, the strong one first. Without a profile the plate ends after the last. */
export function createPanelBacking(
  stage: Stage,
  layout: PanelLayout,
  cellBoxes: readonly Box[],
): PanelBacking {
  const { palette, spec } = stage;
  const theme = PANEL_THEMES[spec.panelTheme];
  const profile = {
    profileBox: layout.profileBox && insetBox(layout.profileBox, 0, PROFILE_INSET_U),
    profilePalette: palette,
  };
  if (theme.backing === 'scrim') return { ...profile, draw: null };

  const contentRightU = layout.profileBox ? Infinity : Math.max(...cellBoxes.map(getRight)) + SIDE_PADDING_U;
  const box = { ...layout.box, widthU: Math.min(layout.box.widthU, contentRightU - layout.box.xU) };
  const createDrawing = (plateBox: Box, blockBox: Box | null) =>
    addWipe(
      box,
      groupDrawings([
        (pen) => paintPlate(pen, stage, plateBox),
        blockBox && createAccentBlock(blockBox, spec.accentColor),
      ]),
    );
  const [heroBox] = cellBoxes;
  if (!heroBox || !theme.hasAccentBlock) return { ...profile, draw: createDrawing(box, null) };

  const blockRightU = getRight(heroBox) + SIDE_PADDING_U;
  const hasLowerRows = cellBoxes.some((cellBox) => cellBox.yU > getBottom(heroBox));
  if (!hasLowerRows)
    return { ...profile, draw: createDrawing(box, { ...box, widthU: blockRightU - box.xU }) };

  // Only the lower rows get a plate. The block and the profile stand on it, with the landscape around them.
  const plateTopU = getBottom(heroBox) + 1.2;
  return {
    draw: createDrawing(
      createBox(box.xU, plateTopU, getRight(box), getBottom(box)),
      createBox(box.xU, box.yU, blockRightU, plateTopU),
    ),
    profileBox:
      layout.profileBox && createBox(blockRightU, heroBox.yU + PROFILE_INSET_U, getRight(box), plateTopU),
    profilePalette: { ...palette, faint: setAlpha(theme.plateColor, 0.5) },
  };
}
