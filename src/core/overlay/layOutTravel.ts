import type { Aspect, Box } from '../basics/frameGeometry';
import { alignBox, createBox, getBottom, getRight } from './boxes';
import { OWNER_TAB_HEIGHT_U } from './crew/createOwnerTab';
import { getStandingsSize } from './crew/createStandings';
import type { OverlaySpec } from './OverlaySpec';
import { HEADER_HEIGHT_U } from './panel/createHeader';
import { layOutPanel, type PanelLayout } from './panel/layOutPanel';
import { getContentArea } from './safeArea';

export interface TravelLayout {
  readonly header: Box;
  readonly standings: Box | null;
  readonly panel: PanelLayout | null;
  /** Where cards may stand. The header and the standings give way to a card that needs their room. */
  readonly cardArea: Box;
  /** Holds the followed athlete's ground point. */
  readonly athlete: Box;
}

const MAX_HEADER_WIDTH_U = 80;
const GAP_U = 2;
/** Between the athlete's ground point and the panel. */
const BOTTOM_CLEARANCE_U = 6;
/** Above the athlete's ground point, for the tallest marker. */
const TOP_CLEARANCE_U = 17;

const ATHLETE_LIMITS: Readonly<Record<Aspect, Box>> = {
  '9:16': createBox(13, 60, 87, 122),
  '4:5': createBox(12, 36, 88, 100),
  '1:1': createBox(12, 34, 88, 80),
  '16:9': createBox(42, 34, 136, 80),
};

const SQUARE_CREW_LIMITS = createBox(12, 34, 54, 80);

/** Divides the frame for the travel phase. It needs no font metrics, so the app can compute it too. */
export function layOutTravel(spec: OverlaySpec): TravelLayout {
  const area = getContentArea(spec);
  const panel = layOutPanel(spec);
  const standings = spec.crew.length > 1 ? alignBox(getStandingsSize(spec), area, 'end', 'start') : null;
  const headerWidthU = Math.min(MAX_HEADER_WIDTH_U, area.widthU - (standings ? standings.widthU + GAP_U : 0));
  const openBottomU = panel ? panel.box.yU - (standings ? OWNER_TAB_HEIGHT_U : 0) : getBottom(area);

  // A square frame has no room under the standings, so there the athlete keeps to their left.
  const limits = standings && spec.aspect === '1:1' ? SQUARE_CREW_LIMITS : ATHLETE_LIMITS[spec.aspect];
  const isUnderStandings = standings !== null && standings.xU < getRight(limits);
  const athleteTopU = Math.max(limits.yU, isUnderStandings ? getBottom(standings) + TOP_CLEARANCE_U : 0);
  const athleteBottomU = Math.min(getBottom(limits), openBottomU - BOTTOM_CLEARANCE_U);

  return {
    header: { ...area, widthU: headerWidthU, heightU: HEADER_HEIGHT_U },
    standings,
    panel,
    cardArea: createBox(area.xU, area.yU, getRight(area), openBottomU - GAP_U),
    athlete: createBox(limits.xU, athleteTopU, getRight(limits), athleteBottomU),
  };
}
