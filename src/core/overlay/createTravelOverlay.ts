import type { Box } from '../basics/frameGeometry';
import { getFraction } from '../basics/interpolation';
import { getBottom, measureGapU } from './boxes';
import { createCardPresenter } from './cards/createCardPresenter';
import { paintPhotoPins } from './cards/photoPins';
import { createNameTags } from './crew/createNameTags';
import { createOwnerTab } from './crew/createOwnerTab';
import { createStandings } from './crew/createStandings';
import { getPresence } from './Drawing';
import { getFollowedMarkerBox } from './getMarkerBox';
import { layOutTravel } from './layOutTravel';
import type { OverlayFrame } from './OverlayFrame';
import { createHeader } from './panel/createHeader';
import { createPanel } from './panel/createPanel';
import { PANEL_THEMES } from './panel/panelThemes';
import type { Pen } from './Pen';
import { createScrim } from './createScrim';
import type { Stage } from './Stage';

/** The 2D graphics of a video, in the two layers between which the athletes' markers are painted. */
export interface Overlay {
  paintBelowMarkers(pen: Pen, frame: OverlayFrame): void;
  paintAboveMarkers(pen: Pen, frame: OverlayFrame): void;
}

/** The panel enters over this long before the travel phase, and leaves over this long after it. */
export const TRAVEL_TRANSITION_S = 0.5;
/** What a card displaces is gone by this point of the card's entrance. */
const YIELD_FRACTION = 0.3;
/** The travelled line passes behind the panel, and must not compete with its figures. */
const PANEL_SCRIM_STRENGTH = 1.3;

function getTravelProgress({ videoS, phases }: OverlayFrame): number {
  const endS = phases.durationS - phases.outroS;
  return getPresence(
    videoS,
    phases.introS - TRAVEL_TRANSITION_S,
    endS + TRAVEL_TRANSITION_S,
    TRAVEL_TRANSITION_S,
  );
}

/** Everything between the intro and the outro: panel, title, cards, pins and the crew's tags and standings. */
export function createTravelOverlay(stage: Stage): Overlay {
  const layout = layOutTravel(stage.spec);
  const hasScrim = PANEL_THEMES[stage.spec.panelTheme].backing === 'scrim';
  const scrim =
    hasScrim && layout.panel ? createScrim(stage, 'bottom', layout.panel.box, PANEL_SCRIM_STRENGTH) : null;
  const getPanel = layout.panel && createPanel(stage, layout.panel);
  const header = createHeader(stage, layout.header);
  const getStandings = layout.standings && createStandings(stage, layout.standings);
  const paintNameTags = layout.standings && createNameTags(stage, layout.cardArea);
  const ownerTab = layout.standings && layout.panel && createOwnerTab(stage, layout.panel.box);
  const presentCard = createCardPresenter(stage, layout);
  const pinArea = { ...stage.frame, heightU: getBottom(layout.cardArea) };

  return {
    paintBelowMarkers(pen, frame) {
      const progress = getTravelProgress(frame);
      if (progress === 0) return;
      scrim?.(pen, progress);
      pen.withOpacity(progress, () => paintPhotoPins(pen, frame, pinArea));
      // A 3D avatar is in the picture already, so a card's leader must leave it out.
      const card = presentCard(frame);
      const markerBox = card?.paintLeader && getFollowedMarkerBox(frame);
      if (markerBox) pen.withCutout(markerBox, () => card.paintLeader?.(pen));
      else card?.paintLeader?.(pen);
    },
    paintAboveMarkers(pen, frame) {
      const progress = getTravelProgress(frame);
      if (progress === 0) return;
      const card = presentCard(frame);
      const getYieldingProgress = (box: Box) =>
        card && measureGapU(box, card.box) < 1
          ? Math.min(progress, 1 - getFraction(card.progress, 0, YIELD_FRACTION))
          : progress;

      const obstacles = [header?.box, layout.standings, card?.box].flatMap((box) => box ?? []);
      pen.withOpacity(progress, () => paintNameTags?.(pen, frame, obstacles));
      header?.draw(pen, getYieldingProgress(header.box));
      if (layout.standings) getStandings?.(frame.crew)(pen, getYieldingProgress(layout.standings));
      getPanel?.(frame.live)(pen, progress);
      ownerTab?.(pen, progress);
      card?.paint(pen);
    },
  };
}
