import type { Box } from '../basics/frameGeometry';
import { clamp } from '../basics/interpolation';
import { splitTop } from '../overlay/boxes';
import type { Framing } from '../overlay/Framing';
import { layOutTravel } from '../overlay/layOutTravel';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import { THEMES } from './themes';

/** The camera leaves this much above the route already. */
const BUILT_IN_HEADROOM_U = 2;
const MAX_HEADROOM_FRACTION = 0.3;

function addHeadroom(route: Box, markerHeightU: number): Box {
  return splitTop(
    route,
    clamp(markerHeightU - BUILT_IN_HEADROOM_U, 0, MAX_HEADROOM_FRACTION * route.heightU),
  )[1];
}

/** `markerHeightU` is that of the tallest marker. */
export function getFraming(spec: OverlaySpec, markerHeightU: number): Framing {
  const { intro, outro } = THEMES[spec.themeId];
  return {
    introRoute: addHeadroom(intro.layOut(spec).route, markerHeightU),
    athlete: layOutTravel(spec).athlete,
    outroRoute: addHeadroom(outro.layOut(spec).route, markerHeightU),
  };
}
