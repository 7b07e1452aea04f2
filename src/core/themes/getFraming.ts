import type { Framing } from '../overlay/Framing';
import { layOutTravel } from '../overlay/layOutTravel';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import { THEMES } from './themes';

export function getFraming(spec: OverlaySpec, markerHeightU: number): Framing {
  const { intro, outro } = THEMES[spec.themeId];
  return {
    introRoute: intro.layOut(spec).route,
    athlete: layOutTravel(spec).athlete,
    outroRoute: outro.layOut(spec).route,
    markerHeightU,
  };
}
