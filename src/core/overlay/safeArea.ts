import { getFrameSize, type Aspect, type Box } from '../basics/frameGeometry';
import { alignBox, createBox, insetBox, ORIGIN, splitBottom } from './boxes';
import type { OverlaySpec } from './OverlaySpec';

const PX_PER_U_AT_1080 = 10.8;
const BRANDING_SIZE = { widthU: 24, heightU: 7 };
const LEGEND_HEIGHT_U = 3.4;
const LEGEND_GAP_U = 0.4;
export const FOOTER_GAP_U = 1.8;

export const CREDIT_SIZE_U = 1.7;
const CREDIT_LINE_HEIGHT_U = 2.4;
/** A generous mean, since the framing is computed in the app, where no font can be measured. */
const CREDIT_CHARACTER_WIDTH_U = 0.52 * CREDIT_SIZE_U;

export function getFrameBox(aspect: Aspect): Box {
  return { ...ORIGIN, ...getFrameSize(aspect) };
}

/** The box that holds all text. In 9:16 it clears the buttons and captions of Instagram and YouTube. */
export function getSafeArea(aspect: Aspect): Box {
  if (aspect !== '9:16') return insetBox(getFrameBox(aspect), aspect === '16:9' ? 6 : 4.5, 4);
  const toU = (lengthPx: number) => lengthPx / PX_PER_U_AT_1080;
  return createBox(toU(65), toU(250), toU(950), toU(1480));
}

/** The safe area less room for glyphs that overhang their advance width. */
function getLayoutArea(aspect: Aspect): Box {
  return insetBox(getSafeArea(aspect), 1, 0.5);
}

export function getCreditArea({ aspect, mapCredit, hasBranding }: OverlaySpec): Box {
  const area = getLayoutArea(aspect);
  const widthU = area.widthU - (hasBranding ? BRANDING_SIZE.widthU + FOOTER_GAP_U : 0);
  const lineCount = Math.max(1, Math.ceil((mapCredit.length * CREDIT_CHARACTER_WIDTH_U) / widthU));
  return alignBox({ widthU, heightU: lineCount * CREDIT_LINE_HEIGHT_U }, area, 'start', 'end');
}

export function getBrandingBox(aspect: Aspect): Box {
  return alignBox(BRANDING_SIZE, getLayoutArea(aspect), 'end', 'end');
}

export function getLegendArea(spec: OverlaySpec): Box {
  const credit = getCreditArea(spec);
  return { ...credit, yU: credit.yU - LEGEND_GAP_U - LEGEND_HEIGHT_U, heightU: LEGEND_HEIGHT_U };
}

function getFooterHeightU(spec: OverlaySpec): number {
  return getCreditArea(spec).heightU + (spec.legend ? LEGEND_HEIGHT_U + LEGEND_GAP_U : 0);
}

/** What the map credit and the legend leave for the intro and the travel phase. */
export function getContentArea(spec: OverlaySpec): Box {
  return splitBottom(getLayoutArea(spec.aspect), getFooterHeightU(spec), FOOTER_GAP_U)[0];
}

/** What the map credit, the legend and the branding card leave for the outro. */
export function getOutroArea(spec: OverlaySpec): Box {
  const footerHeightU = Math.max(getFooterHeightU(spec), spec.hasBranding ? BRANDING_SIZE.heightU : 0);
  return splitBottom(getLayoutArea(spec.aspect), footerHeightU, FOOTER_GAP_U)[0];
}
