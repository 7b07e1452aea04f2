import type { Box } from '../../basics/frameGeometry';
import { getAt, getFraction } from '../../basics/interpolation';
import type { LiveValues } from '../../stats/LiveValues';
import { getShownProfile } from '../../stats/stats';
import { createBox, getBottom, getRight, insetBox } from '../boxes';
import { addSlide, addWipe, groupDrawings, staggerDrawings, type Drawing } from '../Drawing';
import { createProfile } from '../createProfile';
import { layOutFigureRow, paintFigure } from '../figures';

import { createSlantedPlate } from '../createSlantedPlate';
import { getAccentStage, type Stage } from '../Stage';
import { layOutPanel, PLATE_PADDING_U, type PanelLayout, type PanelRow } from './layOutPanel';
import { listWidestValues } from './listWidestValues';
import { getPlateStage, paintPlate, PANEL_THEMES } from './panelThemes';

const MAX_FIGURE_GAP_U = 16;

function layOutCells(stage: Stage, { rows }: PanelLayout) {
  const { summary, units, panelTheme } = stage.spec;
  const widestValues = listWidestValues(summary, units);
  const layOutGrid = (gridStage: Stage, gridRows: readonly PanelRow[]) => {
    // Rows share their columns, so each column is as wide as its widest figure in any row.
    const columns = (gridRows[0]?.stats ?? []).map((_, index) =>
      gridRows.flatMap((row) => row.stats[index] ?? []),
    );
    const candidates = columns.map((stats) =>
      stats.flatMap((stat) => widestValues.map((live) => stat.readLive(live, stage, summary))),
    );
    return gridRows.flatMap(({ box, stats }) => {
      const cells = layOutFigureRow(gridStage, candidates, box, {
        isTabular: true,
        maxGapU: MAX_FIGURE_GAP_U,
      });
      return stats.map((stat, index) => ({ stat, cell: getAt(cells, index) }));
    });
  };
  const heroStage = PANEL_THEMES[panelTheme].hasAccentBlock ? getAccentStage(stage) : stage;
  return [...layOutGrid(heroStage, rows.slice(0, 1)), ...layOutGrid(stage, rows.slice(1))];
}

function createPlate(stage: Stage, panelBox: Box, heroBox: Box | undefined, contentRightU: number): Drawing {
  const rightU = Math.min(getRight(panelBox), contentRightU + 2 * PLATE_PADDING_U);
  const box = { ...panelBox, widthU: rightU - panelBox.xU };
  const plate: Drawing = (pen) => paintPlate(pen, stage, box);
  if (!heroBox || !PANEL_THEMES[stage.spec.panelTheme].hasAccentBlock) return addWipe(box, plate);

  const isOnlyLine = getBottom(box) - getBottom(heroBox) < 2 * PLATE_PADDING_U;
  const blockBottomU = isOnlyLine ? getBottom(box) : getBottom(heroBox) + 1.2;
  const blockBox = createBox(box.xU - 3, box.yU, getRight(heroBox) + 2 * PLATE_PADDING_U, blockBottomU);
  const block = createSlantedPlate(blockBox, stage.spec.accentColor);
  return addWipe(
    box,
    groupDrawings([plate, (pen, progress) => pen.withClip(box, 0, () => block(pen, progress))]),
  );
}

/** Returns the function that gives the stat panel for one frame's values. */
export function createPanel(pictureStage: Stage, widestLayout: PanelLayout): (live: LiveValues) => Drawing {
  const { spec } = pictureStage;
  const hasPlate = PANEL_THEMES[spec.panelTheme].backing === 'plate';
  const stage = hasPlate ? getPlateStage(pictureStage) : pictureStage;
  const heroWidthU = layOutCells(stage, widestLayout)[0]?.cell.box.widthU;
  const layout = layOutPanel(spec, heroWidthU) ?? widestLayout;
  const cells = layOutCells(stage, layout);
  const profileM = getShownProfile(spec);
  const profile =
    profileM &&
    layout.profileBox &&
    createProfile(profileM, insetBox(layout.profileBox, 0, 0.9), stage.palette);
  const contentRightU = profile
    ? getRight(layout.box)
    : Math.max(...cells.map(({ cell }) => getRight(cell.box)));
  const plate = hasPlate ? createPlate(stage, layout.box, cells[0]?.cell.box, contentRightU) : null;

  return (live) => {
    const fraction = getFraction(live.distanceM, 0, spec.summary.totals.distanceM);
    const drawProfile: Drawing = (pen) => {
      profile?.paintChart(pen, fraction);
      profile?.paintHead(pen, fraction);
    };
    const figures = cells.map(({ cell, stat }): Drawing => {
      return (pen) => paintFigure(pen, stat.readLive(live, stage, spec.summary), cell);
    });
    return staggerDrawings(
      [plate, staggerDrawings([...figures, drawProfile].map((part) => addSlide(0, 2, part)))],
      0.7,
    );
  };
}
