import { fromBase64 } from '@exodus/bytes/base64.js';
import { getBottom, getBounds, getRight, measureGapU, measureMarginU } from '../../../src/core/overlay/boxes';
import { getMarkerBox } from '../../../src/core/overlay/getMarkerBox';
import type { OverlayFrame } from '../../../src/core/overlay/OverlayFrame';
import type { OverlaySpec } from '../../../src/core/overlay/OverlaySpec';
import { getSafeArea } from '../../../src/core/overlay/safeArea';
import { FONTS } from '../../../src/core/overlay/text/fonts';
import { createOverlay } from '../../../src/core/themes/createOverlay';
import { listFontIds } from '../../../src/core/themes/listFontAssets';
import { createContext } from '../../../src/engine/canvas/createContext';
import { createTypesetter } from '../../../src/engine/canvas/createTypesetter';
import { loadFonts } from '../../../src/engine/canvas/loadFonts';
import { paintWithPen } from '../../../src/engine/canvas/paintWithPen';
import { recordTexts, type Outline } from './recordTexts';

/** The separating axis test. */
function areOverlapping(first: Outline, second: Outline): boolean {
  if (measureGapU(getBounds(first.corners), getBounds(second.corners)) >= 0) return false;
  return [first, second].every(({ corners }) =>
    corners.every((corner, index) => {
      const next = corners[(index + 1) % corners.length];
      const project = (point) => point.xU * (next.yU - corner.yU) - point.yU * (next.xU - corner.xU);
      const [firstRange, secondRange] = [first, second].map((outline) => outline.corners.map(project));
      return (
        Math.max(...firstRange) > Math.min(...secondRange) &&
        Math.max(...secondRange) > Math.min(...firstRange)
      );
    }),
  );
}

function listMarkerOutlines({ athletePoints, markerHeightsU, followedIndex }: OverlayFrame): Outline[] {
  if (!athletePoints[followedIndex]) return [];
  const box = getMarkerBox([athletePoints[followedIndex]], markerHeightsU[followedIndex]);
  const corners = [
    box,
    { ...box, xU: getRight(box) },
    { xU: getRight(box), yU: getBottom(box) },
    { ...box, yU: getBottom(box) },
  ];
  return [{ name: 'the athlete', corners }];
}

function inspectLayout(spec: OverlaySpec, frames: Record<string, OverlayFrame>) {
  const faults: string[] = [];
  const texts: Record<string, string[]> = {};
  const typesetter = createTypesetter(spec.language);
  const overlay = createOverlay(spec, 'satellite', typesetter);
  const fontIds = listFontIds(spec);
  const setLine = (text, style) => {
    if (!fontIds.includes(style.font))
      faults.push(`"${text}" uses the font "${style.font}", which is not sent`);
    return typesetter.setLine(text, style);
  };

  for (const [frameName, frame] of Object.entries(frames)) {
    const outlines = recordTexts({ ...typesetter, setLine }, (pen) => {
      overlay.paintBelowMarkers(pen, frame);
      overlay.paintAboveMarkers(pen, frame);
    });
    texts[frameName] = outlines.map(({ name }) => name);
    outlines.forEach((outline, index) => {
      const marginU = measureMarginU(getBounds(outline.corners), getSafeArea(spec.aspect));
      if (!(marginU >= 0))
        faults.push(`${frameName}: "${outline.name}" leaves the safe area by ${(-marginU).toFixed(2)} U`);
      for (const other of [...outlines.slice(index + 1), ...listMarkerOutlines(frame)]) {
        if (areOverlapping(outline, other))
          faults.push(`${frameName}: "${outline.name}" overlaps "${other.name}"`);
      }
    });
  }
  return { faults, texts };
}

/** Paints the overlay over two colours, so that a blur has an edge to work on, and returns a PNG data URL. */
function paintOverlay(spec: OverlaySpec, frame: OverlayFrame): string {
  const context = createContext(180, 320);
  const typesetter = createTypesetter(spec.language);
  const overlay = createOverlay(spec, 'satellite', typesetter);
  paintWithPen({ context, pxPerU: 1.8 }, { typesetter, images: { getImage: () => undefined } }, (pen) => {
    pen.drawBox({ xU: 0, yU: 0, widthU: 100, heightU: 180 }, { fill: '#FFFFFF' });
    pen.drawBox({ xU: 0, yU: 0, widthU: 30 + frame.videoS, heightU: 180 }, { fill: '#204020' });
    overlay.paintBelowMarkers(pen, frame);
    overlay.paintAboveMarkers(pen, frame);
  });
  return context.canvas.toDataURL();
}

// JSON strings cross into the page many times faster than Playwright's own serialization.
Object.assign(window, {
  paintOverlay,
  measureText: createTypesetter('en').measureText,
  loadFonts: (base64ByAssetId) =>
    loadFonts(Object.keys(FONTS), {
      getBlob: (assetId) => new Blob([fromBase64(base64ByAssetId[assetId])]),
    }),
  inspectLayouts: (json) =>
    JSON.stringify(JSON.parse(json).map(({ spec, frames }) => inspectLayout(spec, frames))),
});
