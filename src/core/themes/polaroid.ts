import type { Aspect, Box, Size } from '../basics/frameGeometry';
import { getFraction, lerp, smoothstep } from '../basics/interpolation';
import { joinQuantity } from '../language/formatQuantity';
import {
  alignBox,
  centerBox,
  createBox,
  getBottom,
  getCenter,
  getRight,
  insetBox,
  lerpBox,
  splitBottom,
  splitRight,
} from '../overlay/boxes';
import {
  addSlide,
  addWipe,
  easeOut,
  groupDrawings,
  paintAboutPivot,
  staggerDrawings,
  type Drawing,
} from '../overlay/Drawing';
import { getShownDate, joinWithDots } from '../overlay/headings';
import { NEAR_BLACK, setAlpha, type Palette } from '../overlay/palettes';
import type { Pen } from '../overlay/Pen';
import { getContentArea, getFrameBox, getOutroArea } from '../overlay/safeArea';
import { getFigureStyle, type Stage } from '../overlay/Stage';
import type { ChartStyle } from '../overlay/summary/createSplitBars';
import { createSummary, getSummaryHeight } from '../overlay/summary/createSummary';
import { fitText } from '../overlay/text/fitText';
import { listTotals } from '../stats/stats';
import { fitTitle } from './fitTitle';
import { centerArea, type Regions } from './regions';
import type { Theme } from './Theme';

const INTRO_PRINT_SIZES: Readonly<Record<Aspect, Size>> = {
  '9:16': { widthU: 82, heightU: 102 },
  '4:5': { widthU: 80, heightU: 98 },
  '1:1': { widthU: 72, heightU: 80 },
  '16:9': { widthU: 108, heightU: 80 },
};
const BORDER_U = 3.4;
const NOTE_PADDING_U = 3;
const PRINT_TILT_DEG = -3.5;
const NOTE_TILT_DEG = 1.5;
/** Of the transition, the part before the handwriting starts. */
const WRITING_START = 0.6;
const TABLE_TINT = 'rgba(214, 176, 132, 0.66)';
const SHADOW = { color: setAlpha(NEAR_BLACK, 0.5), blurU: 3, radiusU: 0.6 };
const INK: Palette = {
  text: '#1F2F5C',
  mutedText: '#4A5578',
  faint: 'rgba(31, 47, 92, 0.18)',
  accent: '#C8372D',
  accentText: '#C8372D',
};

/** Bars that are outlined and hatched with a pen. */
const CHART_STYLE: ChartStyle = {
  paintBar(pen, column, stroke) {
    const box = insetBox(column, 0.14 * column.widthU, 0);
    const zigzag = Array.from({ length: Math.floor(box.heightU / 0.5) + 1 }, (_, index) => ({
      xU: index % 2 === 0 ? box.xU + 0.2 : getRight(box) - 0.2,
      yU: getBottom(box) - 0.5 * index,
    }));
    pen.drawPolyline(zigzag, { stroke, strokeWidthU: 0.16 });
    pen.drawBox(box, { stroke, strokeWidthU: 0.28 }, 0.35);
  },
};

function splitPrint(print: Box): [photo: Box, caption: Box] {
  const inner = createBox(
    print.xU + BORDER_U,
    print.yU + BORDER_U,
    getRight(print) - BORDER_U,
    getBottom(print) - 1.5,
  );
  return splitBottom(inner, Math.max(10.5, 0.185 * print.heightU), 0.8);
}

/** How far the frame shrinks while it still covers `photo`. */
function getPictureScale(frame: Box, photo: Box): number {
  return Math.max(photo.widthU / frame.widthU, photo.heightU / frame.heightU);
}

/** The print shows the middle of the frame, so that is where the route belongs, wherever the print lies. */
function createRegions(aspect: Aspect, print: Box, note: Box): Regions {
  const frame = getFrameBox(aspect);
  const [photo] = splitPrint(print);
  const scale = getPictureScale(frame, photo);
  const route = centerBox(getCenter(frame), {
    widthU: (0.9 * photo.widthU) / scale,
    heightU: (0.86 * photo.heightU) / scale,
  });
  return { arrangement: 'split', head: print, foot: note, route };
}

function paintStickyTape(pen: Pen, sheet: Box, accentColor: string): void {
  const center = { xU: getCenter(sheet).xU, yU: sheet.yU };
  pen.withTransform({ origin: center, rotationDeg: 4 }, () =>
    pen.drawPath('M-11 -2.6H11l-0.7 1.3l0.7 1.3l-0.7 1.3l0.7 1.3H-11l0.7 -1.3l-0.7 -1.3l0.7 -1.3Z', {
      fill: setAlpha(accentColor, 0.82),
    }),
  );
}

/** The whole picture shrinks into a tilted print, and its caption is then written. */
function createPrint(stage: Stage, print: Box, detail: string): Drawing {
  const { frame, spec } = stage;
  const [photo, captionBox] = splitPrint(print);
  const [titleBox, detailBox] = splitBottom(insetBox(captionBox, 4, 0), 0.3 * captionBox.heightU, 0.5);
  const title = fitTitle(stage, titleBox, 7.5, { leadingEm: 0.42, alignX: 'center' });
  const detailLine = fitText(
    stage,
    detail,
    detailBox,
    { ...getFigureStyle(stage, 3.2), color: INK.accent },
    { alignX: 'center' },
  );
  const caption = staggerDrawings(
    [...title.lines, detailLine].map((line) => addWipe(line.box, line.draw)),
    0.7,
  );
  const fullBleedPrint = createBox(
    -BORDER_U,
    -BORDER_U,
    frame.widthU + BORDER_U,
    frame.heightU + captionBox.heightU,
  );

  return (pen, progress) => {
    const shrink = smoothstep(0, WRITING_START + 0.15, progress);
    const photoBox = lerpBox(frame, photo, shrink);
    const scale = lerp(1, getPictureScale(frame, photo), shrink);
    const picture = centerBox(getCenter(photoBox), {
      widthU: frame.widthU * scale,
      heightU: frame.heightU * scale,
    });
    const writing = getFraction(progress, WRITING_START, 1);
    const drawPicture = pen.captureFrame();

    pen.drawBlurredBackdrop(frame);
    pen.drawBox(insetBox(frame, -1), { fill: TABLE_TINT });
    paintAboutPivot(pen, { origin: getCenter(print), rotationDeg: PRINT_TILT_DEG * shrink }, () => {
      pen.withOpacity(easeOut(writing), () => pen.drawShadow({ ...print, yU: print.yU + 1 }, SHADOW));
      pen.drawBox(lerpBox(fullBleedPrint, print, shrink), { fill: '#FBF9F3' }, SHADOW.radiusU);
      pen.withClip(photoBox, 0, () => pen.withTransform({ origin: picture, scale }, drawPicture));
      pen.withOpacity(easeOut(writing), () => paintStickyTape(pen, print, spec.accentColor));
      caption(pen, writing);
    });
  };
}

function createNote(stage: Stage, note: Box): Drawing {
  const summary = createSummary(stage, insetBox(note, NOTE_PADDING_U), CHART_STYLE);
  return addSlide(0, 20, (pen, progress) =>
    paintAboutPivot(pen, { origin: getCenter(note), rotationDeg: NOTE_TILT_DEG }, () => {
      pen.drawShadow({ ...note, yU: note.yU + 0.6 }, SHADOW);
      pen.drawBox(note, { fill: '#FCF1C9' }, SHADOW.radiusU);
      summary(pen, progress);
    }),
  );
}

/** The picture becomes a tilted instant print with handwriting. `head` is the print and `foot` the note. */
export const polaroid: Theme = {
  typography: {
    titleFont: 'handwriting',
    figureFont: 'handwriting',
    labelFont: 'label',
    isTitleUppercase: false,
    titleTrackingEm: 0,
  },
  intro: {
    layOut(spec) {
      const area = centerArea(getContentArea(spec), spec.aspect);
      const print = alignBox(INTRO_PRINT_SIZES[spec.aspect], area, 'center', 'center');
      return createRegions(spec.aspect, print, print);
    },
    createDrawing(pictureStage, { head }) {
      const stage = { ...pictureStage, palette: INK };
      const totals = listTotals(stage.spec, stage).slice(0, 2).map(joinQuantity);
      return createPrint(stage, head, joinWithDots([...totals, getShownDate(stage.spec)]));
    },
  },
  outro: {
    layOut(spec) {
      const area = centerArea(getOutroArea(spec), spec.aspect);
      const noteSize = { widthU: 76, heightU: getSummaryHeight(spec) + 2 * NOTE_PADDING_U };
      if (spec.aspect === '16:9') {
        const [printArea, noteArea] = splitRight(area, noteSize.widthU, 3);
        return createRegions(
          spec.aspect,
          insetBox(printArea, 3),
          alignBox(noteSize, noteArea, 'center', 'center'),
        );
      }
      const note = alignBox(noteSize, insetBox(area, 0.5), 'center', 'end');
      // Only its caption must be in the safe area, so the print may start above it.
      const print = createBox(note.xU - 1, Math.min(14, area.yU + 1), getRight(note) + 1, note.yU - 2);
      return createRegions(spec.aspect, print, note);
    },
    createDrawing(pictureStage, { head, foot }) {
      const stage = { ...pictureStage, palette: INK };
      const note = getSummaryHeight(stage.spec) > 0 ? createNote(stage, foot) : null;
      return groupDrawings([
        createPrint(stage, head, getShownDate(stage.spec)),
        (pen, progress) => note?.(pen, getFraction(progress, 0.45, 1)),
      ]);
    },
  },
};
