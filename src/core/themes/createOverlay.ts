import memoizeOne from 'memoize-one';
import { getFraction } from '../basics/interpolation';
import type { MapStyle } from '../maps/MapProvider';
import { createBrandingCard } from '../overlay/createBrandingCard';
import { createCredit } from '../overlay/createCredit';
import { createDecorationPainter } from '../overlay/createDecorationPainter';
import { createTravelOverlay, TRAVEL_TRANSITION_S, type Overlay } from '../overlay/createTravelOverlay';
import { createLegend } from '../overlay/legend';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import type { TextMeasurer } from '../overlay/Pen';
import { createStage } from './createStage';
import { THEMES } from './themes';

const INTRO_EXIT_S = 1.1;
/** Measured from the start of the outro. */
const OUTRO_ENTRANCE = { startS: 0.4, endS: 2.1 };
const BRANDING_ENTRANCE = { startS: 2, endS: 2.5 };

/** All the 2D graphics of one video. Each part is laid out once, when it first shows. */
export function createOverlay(spec: OverlaySpec, mapStyle: MapStyle, measurer: TextMeasurer): Overlay {
  const stage = createStage(spec, mapStyle, measurer);
  const { intro, outro } = THEMES[spec.themeId];
  const getIntro = memoizeOne(() => intro.createDrawing(stage, intro.layOut(spec)));
  const getOutro = memoizeOne(() => outro.createDrawing(stage, outro.layOut(spec)));
  const travel = createTravelOverlay(stage);
  const paintDecorations = createDecorationPainter(stage);
  const brandingCard = spec.hasBranding ? createBrandingCard(stage) : null;
  const legend = spec.legend && createLegend(stage, spec.legend);
  const credit = createCredit(stage);

  return {
    paintBelowMarkers: (pen, frame) => travel.paintBelowMarkers(pen, frame),
    paintAboveMarkers(pen, frame) {
      const { videoS, phases } = frame;
      const introEndS = phases.introS - TRAVEL_TRANSITION_S;
      const outroElapsedS = videoS - (phases.durationS - phases.outroS);
      const introProgress = 1 - getFraction(videoS, introEndS - INTRO_EXIT_S, introEndS);
      const outroProgress = getFraction(outroElapsedS, OUTRO_ENTRANCE.startS, OUTRO_ENTRANCE.endS);

      travel.paintAboveMarkers(pen, frame);
      if (introProgress > 0) getIntro()(pen, introProgress);
      if (outroProgress > 0) getOutro()(pen, outroProgress);
      paintDecorations(pen, videoS);
      brandingCard?.(pen, getFraction(outroElapsedS, BRANDING_ENTRANCE.startS, BRANDING_ENTRANCE.endS));
      legend?.(pen, 1);
      credit(pen, 1);
    },
  };
}
