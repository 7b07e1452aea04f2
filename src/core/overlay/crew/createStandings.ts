import type { Aspect, Box, Size } from '../../basics/frameGeometry';
import { getAt } from '../../basics/interpolation';
import { METRES_PER_FOOT, METRES_PER_UNIT } from '../../basics/units';
import { formatNumber } from '../../language/formatNumber';
import { formatHeight, joinQuantity } from '../../language/formatQuantity';
import type { StatContext } from '../../stats/Stat';
import { getRight, insetBox, splitLeft, splitRight } from '../boxes';
import { addWipe, type Drawing } from '../Drawing';
import type { CrewFrame, CrewSample, Standing } from '../OverlayFrame';
import type { OverlaySpec } from '../OverlaySpec';
import { getPlateStage, paintPlate } from '../panel/panelThemes';
import type { Pen } from '../Pen';
import { getBodyStyle, getLabelStyle, type Stage } from '../Stage';
import { fitText } from '../text/fitText';
import { blendRows } from './blendRows';

const WIDTH_U = 32;
const ROW_HEIGHT_U = 3.7;
const PADDING_U = 1.1;
const TEXT_SIZE_U = 2.4;
/** Gaps are rounded to this many metres or feet, so that they can be read while they change. */
const GAP_STEP = 10;
/** A smaller gap is GPS noise. */
const MIN_GAP_M = 15;
const MAX_ROW_COUNTS: Readonly<Record<Aspect, number>> = { '9:16': 6, '4:5': 5, '1:1': 4, '16:9': 10 };

export function getStandingsSize({ aspect, crew }: OverlaySpec): Size {
  return {
    widthU: WIDTH_U,
    heightU: Math.min(crew.length, MAX_ROW_COUNTS[aspect]) * ROW_HEIGHT_U + 2 * PADDING_U,
  };
}

export function formatGap(gapM: number, { t, units }: StatContext): string {
  if (gapM < MIN_GAP_M) return '=';
  const stepM = GAP_STEP * (units === 'km' ? 1 : METRES_PER_FOOT);
  const stepCount = Math.round(gapM / stepM);
  if (stepCount * GAP_STEP < 1000) return `+${joinQuantity(formatHeight(stepCount * stepM, units, t))}`;
  const distance = gapM / METRES_PER_UNIT[units];
  return `+${formatNumber(distance, t.language, distance < 10 ? 1 : 0)} ${t(`unit.${units}`)}`;
}

/** The leading athletes with their ranks. The owner and the followed athlete are listed wherever they stand. */
export function selectStandings(standings: readonly Standing[], followedIndex: number, maxRowCount: number) {
  const ranked = standings.map((standing, index) => ({ ...standing, rank: index + 1 }));
  const isKept = ({ athleteIndex }: Standing) => athleteIndex === 0 || athleteIndex === followedIndex;
  return [...ranked.filter(isKept), ...ranked.filter((standing) => !isKept(standing))]
    .slice(0, maxRowCount)
    .sort((first, second) => first.rank - second.rank);
}

/** Returns the function that gives the live order, with gaps to the leader, for one frame. */
export function createStandings(pictureStage: Stage, box: Box): (crew: CrewFrame) => Drawing {
  const stage = getPlateStage(pictureStage);
  const { spec, palette, t } = stage;
  // Every row is laid out in the position of the first, and moved down when it is drawn.
  const row = { ...insetBox(box, 1.5, PADDING_U), heightU: ROW_HEIGHT_U };
  const [rankBox, afterRank] = splitLeft(row, 2.6, 0.8);
  const [colorBox, afterColor] = splitLeft(afterRank, 0.7, 0.9);
  const [nameBox, gapBox] = splitRight(afterColor, 9, 0.4);
  const nameStyle = getBodyStyle(stage, TEXT_SIZE_U);
  const rankStyle = { ...nameStyle, color: palette.mutedText };
  const gapStyle = { ...rankStyle, sizeU: 2.2, isTabular: true };
  const leaderStyle = { ...getLabelStyle(stage, 1.9), color: palette.accentText };
  const leaderLabel = fitText(stage, t('video.leader').toUpperCase(), gapBox, leaderStyle, { alignX: 'end' });
  const names = spec.crew.map(({ name }) => fitText(stage, name, nameBox, nameStyle, { minSizeU: 2 }));
  const ranks = spec.crew.map((_, index) =>
    fitText(stage, String(index + 1), rankBox, rankStyle, { alignX: 'end' }),
  );
  const baselineU = row.yU + (ROW_HEIGHT_U + 0.7 * TEXT_SIZE_U) / 2;

  const listStandings = ({ standings, followedIndex }: CrewSample) =>
    selectStandings(standings, followedIndex, MAX_ROW_COUNTS[spec.aspect]).map((standing, rowIndex) => ({
      ...standing,
      yU: rowIndex * ROW_HEIGHT_U,
    }));

  function paintRankAndGap(pen: Pen, rank: number, gapM: number): void {
    getAt(ranks, rank - 1).draw(pen, 1);
    if (rank === 1) return leaderLabel.draw(pen, 1);
    const gap = formatGap(gapM, stage);
    pen.drawText(gap, { xU: getRight(gapBox) - pen.measureText(gap, gapStyle), yU: baselineU }, gapStyle);
  }

  function paintName(pen: Pen, athleteIndex: number): void {
    pen.drawBox(insetBox(colorBox, 0, 0.6), { fill: getAt(spec.crew, athleteIndex).color });
    getAt(names, athleteIndex).draw(pen, 1);
  }

  return (crew) =>
    addWipe(box, (pen) => {
      paintPlate(pen, stage, box);
      for (const { rank, gapM, yU } of listStandings(crew.current)) {
        pen.withTransform({ origin: { xU: 0, yU } }, () => paintRankAndGap(pen, rank, gapM));
      }
      // An overtaken name dims while the other passes over it.
      const overtakenOpacity = Math.abs(2 * crew.progress - 1);
      for (const { athleteIndex, yU, opacity, isMovingDown } of blendRows(crew, listStandings)) {
        pen.withOpacity(isMovingDown ? overtakenOpacity : opacity, () =>
          pen.withTransform({ origin: { xU: 0, yU } }, () => paintName(pen, athleteIndex)),
        );
      }
    });
}
