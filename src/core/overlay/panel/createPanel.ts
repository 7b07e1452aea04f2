import { getAt, getFraction } from '../../basics/interpolation';
import type { LiveValues } from '../../stats/LiveValues';
import { getShownProfile } from '../../stats/stats';
import { addSlide, staggerDrawings, type Drawing } from '../Drawing';
import { createProfile } from '../createProfile';
import { layOutFigureRow, paintFigure } from '../figures';

import { getAccentStage, type Stage } from '../Stage';
import { createPanelBacking } from './createPanelBacking';
import { layOutPanel, type PanelLayout, type PanelRow } from './layOutPanel';
import { listWidestValues } from './listWidestValues';
import { getPlateStage, PANEL_THEMES } from './panelThemes';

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

/** Returns the function that gives the stat panel for one frame's values. */
export function createPanel(pictureStage: Stage, widestLayout: PanelLayout): (live: LiveValues) => Drawing {
  const { spec } = pictureStage;
  const hasPlate = PANEL_THEMES[spec.panelTheme].backing === 'plate';
  const stage = hasPlate ? getPlateStage(pictureStage) : pictureStage;
  const heroWidthU = layOutCells(stage, widestLayout)[0]?.cell.box.widthU;
  const layout = layOutPanel(spec, heroWidthU) ?? widestLayout;
  const cells = layOutCells(stage, layout);
  const backing = createPanelBacking(
    stage,
    layout,
    cells.map(({ cell }) => cell.box),
  );
  const profileM = getShownProfile(spec);
  const profile =
    profileM && backing.profileBox && createProfile(profileM, backing.profileBox, backing.profilePalette);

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
      [backing.draw, staggerDrawings([...figures, drawProfile].map((part) => addSlide(0, 2, part)))],
      0.7,
    );
  };
}
