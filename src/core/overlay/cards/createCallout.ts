import { getCenter, getRight, insetBox, splitRows } from '../boxes';
import { addPop, addSlide, createBoxDrawing, groupDrawings, staggerDrawings } from '../Drawing';
import { createFigureRow } from '../figures';
import { pickTextColor } from '../palettes';
import { PANEL_THEMES } from '../panel/panelThemes';
import { paintSportPictogram } from '../paintSportPictogram';
import type { Pen } from '../Pen';
import { getBodyStyle, getFigureStyle, type Stage } from '../Stage';
import { fitText } from '../text/fitText';
import type { CardFace } from './CardFace';
import { describeCard, formatCallout, listMergedCallouts, type CalloutContent } from './describeCard';

const PADDING_U = 1.4;
const FIGURE_HEIGHT_U = 9.4;
const DETAIL_HEIGHT_U = 3.2;
const MAX_TEXT_WIDTH_U = 42;

const TRANSITION_ICON = 'M-2.3 -1.1H2.3M1.1 -2.3L2.3 -1.1L1.1 0.1M2.3 1.3H-2.3M-1.1 0.1L-2.3 1.3L-1.1 2.5';
/** Strokes around the origin, about 5 U across. */
const ICON_PATHS: Readonly<Record<Exclude<CalloutContent['kind'], 'km' | 'leg'>, string>> = {
  rest: 'M-2.2 -0.6H1.2V1A1.4 1.4 0 0 1 -0.2 2.4H-0.8A1.4 1.4 0 0 1 -2.2 1ZM1.2 -0.3H1.7A0.85 0.85 0 0 1 1.7 1.4H1.2M-1.2 -2.5V-1.7M0.2 -2.5V-1.7',
  T1: TRANSITION_ICON,
  T2: TRANSITION_ICON,

  maxSpeed: 'M0.7 -2.7L-1.9 0.5H-0.2L-0.7 2.7L1.9 -0.5H0.2Z',
  peak: 'M-2.7 2L-0.7 -2.2L0.6 0.3L1.4 -0.7L2.7 2Z',
  hrMax: 'M0 2.3L-2.1 0.2A1.45 1.45 0 0 1 0 -1.6A1.45 1.45 0 0 1 2.1 0.2Z',
  climb: 'M-2.5 2.2H2.5V-0.8ZM-2.2 -0.2L0.8 -2M-0.7 -2.4L0.8 -2L0.4 -0.9',
};

const PICTOGRAM_RADIUS_U = 4.2;

function paintIcon(pen: Pen, card: Exclude<CalloutContent, { kind: 'km' }>, color: string): void {
  if (card.kind !== 'leg') pen.drawPath(ICON_PATHS[card.kind], { stroke: color, strokeWidthU: 0.55 });
  else if (card.leg.sport) paintSportPictogram(pen, card.leg.sport, PICTOGRAM_RADIUS_U, color);
}

function createDistanceMark(stage: Stage, card: CalloutContent): CardFace {
  const area = { xU: 2, yU: 0, widthU: MAX_TEXT_WIDTH_U, heightU: 6 };
  const text = fitText(stage, formatCallout(card, stage), area, getFigureStyle(stage, 3));
  return { size: { widthU: getRight(text.box) + area.xU, heightU: area.heightU }, draw: text.draw };
}

/** An icon, one figure and any further lines. */
export function createCallout(stage: Stage, card: CalloutContent): CardFace {
  if (card.kind === 'km') return createDistanceMark(stage, card);

  const { accentColor, panelTheme } = stage.spec;
  const description = describeCard(card, stage);
  const details = [
    description.detail ?? [],
    listMergedCallouts(card).map((other) => formatCallout(other, stage)),
  ].flat();
  const heightU = FIGURE_HEIGHT_U + details.length * DETAIL_HEIGHT_U;
  const iconBox = { xU: PADDING_U, yU: PADDING_U, widthU: FIGURE_HEIGHT_U, heightU };
  const figureArea = {
    ...iconBox,
    xU: getRight(iconBox) + 2,
    widthU: MAX_TEXT_WIDTH_U,
    heightU: FIGURE_HEIGHT_U,
  };
  const detailArea = {
    ...figureArea,
    yU: PADDING_U + FIGURE_HEIGHT_U + 0.4,
    heightU: details.length * DETAIL_HEIGHT_U,
  };
  const blocks = [
    ...createFigureRow(stage, [description], insetBox(figureArea, 0, 0.2)),
    ...splitRows(detailArea, details.length).map((row, index) =>
      fitText(stage, details[index] ?? '', row, getBodyStyle(stage, 2.5)),
    ),
  ];

  const fill = card.kind === 'leg' ? card.leg.color : accentColor;
  const iconColor = pickTextColor(fill);
  const icon = groupDrawings([
    createBoxDrawing(iconBox, { fill }, 0.6 * PANEL_THEMES[panelTheme].radiusU),
    (pen) => pen.withTransform({ origin: getCenter(iconBox) }, () => paintIcon(pen, card, iconColor)),
  ]);
  return {
    size: {
      widthU: Math.max(...blocks.map((block) => getRight(block.box))) + 2 * PADDING_U,
      heightU: heightU + 2 * PADDING_U,
    },
    draw: staggerDrawings(
      [addPop(getCenter(iconBox), icon), ...blocks.map((block) => addSlide(-2, 0, block.draw))],
      0.75,
    ),
  };
}
