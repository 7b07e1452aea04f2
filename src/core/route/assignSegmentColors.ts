import { getDurationS } from '../basics/intervals';
import type { HexColor } from '../basics/units';
import type { Segment } from '../workout/Workout';
import { pickLineColor, WATER_COLOR } from './lineColors';

const TRANSITION_COLOR = '#FFFFFF';

/** One for each of `segments`. The first swim is blue, and the longest leg on land has the user's route colour. */
export function assignSegmentColors(segments: readonly Segment[], routeColor: HexColor): HexColor[] {
  const firstSwim = segments.find(({ sport }) => sport === 'swim');
  const [mainLeg] = segments
    .filter((segment) => segment.kind === 'leg' && segment !== firstSwim)
    .sort((a, b) => getDurationS(b) - getDurationS(a));
  const usedColors = [TRANSITION_COLOR, routeColor];
  return segments.map((segment) => {
    if (segment.kind !== 'leg') return TRANSITION_COLOR;
    if (segment === mainLeg) return routeColor;
    const color = pickLineColor(
      firstSwim && segment !== firstSwim ? [...usedColors, WATER_COLOR] : usedColors,
    );
    usedColors.push(color);
    return color;
  });
}
