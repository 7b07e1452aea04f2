import type { Aspect, Box } from '../../basics/frameGeometry';
import type { StatFigures } from '../../stats/Stat';
import { isStatShown, listShownStatFigures } from '../../stats/stats';
import { insetBox, splitBottom, splitLeft, splitRight, splitRows, splitTop } from '../boxes';
import type { OverlaySpec } from '../OverlaySpec';
import { getContentArea } from '../safeArea';
import { PANEL_THEMES } from './panelThemes';

export interface PanelRow {
  readonly box: Box;
  readonly stats: readonly StatFigures[];
}

export interface PanelLayout {
  readonly box: Box;
  /** The first row holds the one strong figure. */
  readonly rows: readonly PanelRow[];
  readonly profileBox: Box | null;
}

export const PLATE_PADDING_U = 1.5;
const ROW_GAP_U = 1.7;
const COLUMN_GAP_U = 4.5;
const MAX_HERO_WIDTH_U = 33;
const MAX_ROW_LENGTH = 5;
const FIGURE_PITCH_U = 21;
/** In a one-line panel, the profile's least share of the width beside the strong figure. */
const MIN_PROFILE_FRACTION = 0.21;

const ROW_HEIGHTS_U: Readonly<Record<Aspect, { hero: number; small: number }>> = {
  '9:16': { hero: 9.8, small: 7.2 },
  '4:5': { hero: 10, small: 7 },
  '1:1': { hero: 9.5, small: 6.5 },
  '16:9': { hero: 11.5, small: 8.2 },
};

function getPlatePadding(spec: OverlaySpec): number {
  return PANEL_THEMES[spec.panelTheme].backing === 'plate' ? PLATE_PADDING_U : 0;
}

/** Splits into the fewest rows, of equal length as far as possible. */
function splitIntoRows<Item>(items: readonly Item[], maxRowLength: number): Item[][] {
  const rowCount = Math.ceil(items.length / maxRowLength);
  const rowLength = Math.ceil(items.length / rowCount);
  return Array.from({ length: rowCount }, (_, index) =>
    items.slice(index * rowLength, (index + 1) * rowLength),
  );
}

/**
 * Arranges whichever stats are shown: in one line where they fit, else with the small figures in rows under the
 * strong figure and the profile. Its outer box does not depend on `heroWidthU`, so the app can compute it without font
 * metrics. Null when there is nothing to show.
 */
export function layOutPanel(spec: OverlaySpec, heroWidthU = MAX_HERO_WIDTH_U): PanelLayout | null {
  const [hero, ...others] = listShownStatFigures(spec);
  const hasProfile = isStatShown(spec, 'profile');
  if (!hero && !hasProfile) return null;

  const heightsU = ROW_HEIGHTS_U[spec.aspect];
  const isOneLine = spec.aspect === '16:9' || others.length <= (hasProfile ? 1 : 2);
  const lowerRows = isOneLine ? [] : splitIntoRows(others, MAX_ROW_LENGTH);
  const paddingU = getPlatePadding(spec);
  const heroGapU = ROW_GAP_U + (PANEL_THEMES[spec.panelTheme].hasAccentBlock ? 1 : 0);
  const lowerHeightU = isOneLine ? 0 : heroGapU - ROW_GAP_U + lowerRows.length * (ROW_GAP_U + heightsU.small);
  const [, box] = splitBottom(getContentArea(spec), heightsU.hero + lowerHeightU + 2 * paddingU);
  const [topLine, lowerBox] = splitTop(insetBox(box, 1.4 * paddingU, paddingU), heightsU.hero, heroGapU);
  if (!hero) return { box, rows: [], profileBox: topLine };

  const [heroBox, besideHero] = splitLeft(topLine, heroWidthU, COLUMN_GAP_U + paddingU);
  const heroRow = { box: heroBox, stats: [hero] };
  if (!isOneLine || others.length === 0) {
    const lowerBoxes = splitRows(lowerBox, lowerRows.length, ROW_GAP_U);
    const rows = lowerBoxes.map((rowBox, index) => ({ box: rowBox, stats: lowerRows[index] ?? [] }));
    return { box, rows: [heroRow, ...rows], profileBox: hasProfile ? besideHero : null };
  }

  const profileWidthU = Math.max(
    MIN_PROFILE_FRACTION * besideHero.widthU,
    besideHero.widthU - others.length * FIGURE_PITCH_U,
  );
  const [figuresBox, profileBox] = hasProfile
    ? splitRight(besideHero, profileWidthU, COLUMN_GAP_U)
    : [besideHero, null];
  return {
    box,
    rows: [heroRow, { box: splitBottom(figuresBox, heightsU.small)[1], stats: others }],
    profileBox,
  };
}
