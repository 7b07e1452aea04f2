import type { Box, Size } from '../../basics/frameGeometry';
import { clamp } from '../../basics/interpolation';
import { centerBox, clampBox, createBox, getBottom, getCenter, getRight, insetBox } from '../boxes';

const CLEARANCE_U = 2.5;
/** Where there is room, a card stands this much further off, so that the road ahead stays in view. */
const PREFERRED_LIFT_U = 9;

/**
 * Positions a card inside `area` and clear of `athleteBox`: above it if the card fits there, else to a side or below.
 * Where it fits nowhere, the card is scaled down to the largest region.
 */
export function placeCard(size: Size, athleteBox: Box, area: Box): Box {
  const obstacle = insetBox(athleteBox, -CLEARANCE_U);
  const [leftU, topU, rightU, bottomU] = [area.xU, area.yU, getRight(area), getBottom(area)];
  const regions = [
    createBox(leftU, topU, rightU, clamp(obstacle.yU, topU, bottomU)),
    createBox(clamp(getRight(obstacle), leftU, rightU), topU, rightU, bottomU),
    createBox(leftU, topU, clamp(obstacle.xU, leftU, rightU), bottomU),
    createBox(leftU, clamp(getBottom(obstacle), topU, bottomU), rightU, bottomU),
  ];
  const getScale = (region: Box) => Math.min(1, region.widthU / size.widthU, region.heightU / size.heightU);
  const region = regions.reduce((best, candidate) =>
    getScale(candidate) > getScale(best) ? candidate : best,
  );
  const scale = getScale(region);
  const scaledSize = { widthU: size.widthU * scale, heightU: size.heightU * scale };
  const center = { xU: getCenter(obstacle).xU, yU: obstacle.yU - PREFERRED_LIFT_U - scaledSize.heightU / 2 };
  return clampBox(centerBox(center, scaledSize), region);
}
