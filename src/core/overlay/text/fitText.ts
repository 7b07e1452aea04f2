import type { Box } from '../../basics/frameGeometry';
import { getAt } from '../../basics/interpolation';
import { alignBox, type Align } from '../boxes';
import { groupDrawings, type Drawing } from '../Drawing';
import type { TextStyle } from '../Pen';
import type { Stage } from '../Stage';
import { FONTS } from './fonts';
import { addEllipsis, splitWords, wrapWords, wrapWordsEvenly } from './wrapText';

export interface FitOptions {
  /** 1 by default. */
  readonly maxLineCount?: number;
  /** Below this size the text is truncated instead. 60% of the style's size by default. */
  readonly minSizeU?: number;
  /** The gap between one baseline and the capitals below it. It is widened for accents and other scripts. */
  readonly leadingEm?: number;
  readonly alignX?: Align;
  readonly alignY?: Align;
}

/** A drawing and the box that it occupies. */
export interface Block {
  readonly box: Box;
  readonly draw: Drawing;
}

export interface TextBlock extends Block {
  readonly lines: readonly Block[];
}

/** Clears descenders, accents, emoji and Han characters in every bundled font. */
const SAFE_LEADING_EM = 0.5;
const SHRINK_FACTOR = 0.96;
const UNACCENTED_PATTERN = /^[ -~\u00A0]*$/;

/** Lays `text` out inside `area` at the largest size, up to the style's, at which it fits. */
export function fitText(
  { measurer }: Pick<Stage, 'measurer'>,
  text: string,
  area: Box,
  maxStyle: TextStyle,
  options: FitOptions = {},
): TextBlock {
  const { maxLineCount = 1, leadingEm = SAFE_LEADING_EM, alignX = 'start', alignY = 'center' } = options;
  const { capHeightEm } = FONTS[maxStyle.font];
  const lineHeightEm =
    capHeightEm + (UNACCENTED_PATTERN.test(text) ? leadingEm : Math.max(leadingEm, SAFE_LEADING_EM));
  const unitStyle = { ...maxStyle, sizeU: 1 };
  const measureEm = (line: string) => measurer.measureText(line, unitStyle);
  const paragraphs = text
    .trim()
    .split(/\s*\n\s*/)
    .map(splitWords);
  const widestWordEm = Math.max(0, ...paragraphs.flat().map((word) => measureEm(word.trimEnd())));

  const countAvailableLines = (sizeU: number) =>
    Math.min(maxLineCount, Math.max(1, Math.floor(area.heightU / (sizeU * lineHeightEm))));
  const canFit = (sizeU: number) =>
    widestWordEm * sizeU <= area.widthU &&
    paragraphs.flatMap((words) => wrapWords(words, area.widthU / sizeU, measureEm)).length <=
      countAvailableLines(sizeU);

  const minSizeU = options.minSizeU ?? 0.6 * maxStyle.sizeU;
  let sizeU = Math.min(maxStyle.sizeU, area.heightU / lineHeightEm);
  while (sizeU > minSizeU && !canFit(sizeU)) sizeU *= SHRINK_FACTOR;

  const maxWidthEm = area.widthU / sizeU;
  const allLines = paragraphs.flatMap((words) => wrapWordsEvenly(words, maxWidthEm, measureEm));
  const lineCount = Math.min(allLines.length, countAvailableLines(sizeU));
  const lineTexts = allLines.slice(0, lineCount).map((line, index) => {
    const isTruncated = index === lineCount - 1 && lineCount < allLines.length;
    return isTruncated ? addEllipsis(line + getAt(allLines, lineCount), maxWidthEm, measureEm) : line.trim();
  });

  const style = { ...maxStyle, sizeU };
  const lineHeightU = lineHeightEm * sizeU;
  const widthU = Math.max(0, ...lineTexts.map(measureEm)) * sizeU;
  const box = alignBox({ widthU, heightU: lineCount * lineHeightU }, area, alignX, alignY);
  const lines = lineTexts.map((line, index): Block => {
    const lineSize = { widthU: measureEm(line) * sizeU, heightU: lineHeightU };
    const lineBox = alignBox(lineSize, { ...box, yU: box.yU + index * lineHeightU }, alignX, 'start');
    const origin = { xU: lineBox.xU, yU: lineBox.yU + (lineHeightU + capHeightEm * sizeU) / 2 };
    return { box: lineBox, draw: (pen) => pen.drawText(line, origin, style) };
  });
  return { box, lines, draw: groupDrawings(lines.map((line) => line.draw)) };
}
