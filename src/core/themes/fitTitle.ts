import type { Box } from '../basics/frameGeometry';
import { getShownTitle, preventDateWrap } from '../overlay/headings';
import { applyTitleCase, getTitleStyle, type Stage } from '../overlay/Stage';
import { fitText, type FitOptions, type TextBlock } from '../overlay/text/fitText';

const MAX_LINE_COUNT = 4;
const MIN_SIZE_U = 2.6;

/** The workout's title in the theme's typeface, as large as fits `area`, up to `maxCapHeightU`. */
export function fitTitle(
  stage: Stage,
  area: Box,
  maxCapHeightU: number,
  options: FitOptions = {},
): TextBlock {
  const text = applyTitleCase(stage, preventDateWrap(stage.spec, getShownTitle(stage.spec)));
  const style = getTitleStyle(stage, maxCapHeightU);
  return fitText(stage, text, area, style, {
    maxLineCount: MAX_LINE_COUNT,
    minSizeU: MIN_SIZE_U,
    ...options,
  });
}
