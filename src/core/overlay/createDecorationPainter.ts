import type { VideoS } from '../basics/units';
import { centerBox, clampBox, insetBox, ORIGIN } from './boxes';
import type { Decoration } from './Decoration';
import { DECORATION_LOOKS } from './decorationLooks';
import { getPresence, type Drawing } from './Drawing';
import type { Pen } from './Pen';
import type { Stage } from './Stage';
import { fitText } from './text/fitText';

/** A decoration wraps at this width, and shrinks to this height. */
export const MAX_DECORATION_SIZE = { widthU: 76, heightU: 76 };
export const FRAME_MARGIN_U = 3;
const TRANSITION_S = 0.35;

function createDecoration(stage: Stage, { content, style, sizeU, x, y }: Decoration): Drawing {
  const look = DECORATION_LOOKS[style];
  const { accentColor } = stage.spec;
  const textStyle = { font: look.font, sizeU, ...look.getInk(accentColor) };
  const text = fitText(stage, content, centerBox(ORIGIN, MAX_DECORATION_SIZE), textStyle, {
    maxLineCount: Infinity,
    minSizeU: Math.min(sizeU, 4),
    leadingEm: look.leadingEm,
    alignX: 'center',
  });
  const center = { xU: x * stage.frame.widthU, yU: y * stage.frame.heightU };
  const box = clampBox(centerBox(center, text.box), insetBox(stage.frame, FRAME_MARGIN_U));
  const origin = { xU: box.xU - text.box.xU, yU: box.yU - text.box.yU };
  const drawing = look.animate(text, accentColor);
  return (pen, progress) =>
    pen.withTransform({ origin, rotationDeg: look.rotationDeg }, () => drawing(pen, progress));
}

/** Returns the painter of the user's text and emoji. Each is laid out when it first shows. */
export function createDecorationPainter(stage: Stage): (pen: Pen, videoS: VideoS) => void {
  const drawings = new Map<Decoration, Drawing>();
  return (pen, videoS) => {
    for (const decoration of stage.spec.decorations) {
      // A decoration at the very start belongs to the poster, so it does not animate in.
      const startS = decoration.startS === 0 ? -TRANSITION_S : decoration.startS;
      const progress = getPresence(videoS, startS, decoration.startS + decoration.durationS, TRANSITION_S);
      if (progress === 0) continue;
      const drawing = drawings.get(decoration) ?? createDecoration(stage, decoration);
      drawings.set(decoration, drawing);
      drawing(pen, progress);
    }
  };
}
