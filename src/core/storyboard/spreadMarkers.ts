import type { AthleteFrame } from '../athlete/AthleteFrame';
import { smoothstep } from '../basics/interpolation';

const DOT_SPACING_U = 4.2;
const FIGURE_SPACING_U = 6.5;
/** In spacings: markers count fully as one group when this close, and not at all when this far apart. */
const GROUP_DISTANCE = { together: 0.4, apart: 1.6 };
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/**
 * Moves markers that would cover each other apart on screen, since a group that rides together is one point from the
 * air. Each athlete has a fixed direction on a sunflower spiral, and moves further out the more of the earlier
 * athletes are near. So the owner stays on the line, and no marker jumps when the group changes.
 */
export function spreadMarkers(athletes: readonly AthleteFrame[]): AthleteFrame[] {
  return athletes.map((athlete, index) => {
    const { point, marker, scale, athleteIndex } = athlete;
    const spacingU = (marker.kind === 'dot' ? DOT_SPACING_U : FIGURE_SPACING_U) * scale;
    const nearCount = athletes.slice(0, index).reduce((sum, other) => {
      const distance = Math.hypot(other.point.xU - point.xU, other.point.yU - point.yU) / spacingU;
      return sum + other.opacity * (1 - smoothstep(GROUP_DISTANCE.together, GROUP_DISTANCE.apart, distance));
    }, 0);
    if (nearCount === 0) return athlete;

    const radiusU = spacingU * (nearCount < 1 ? nearCount : Math.sqrt((nearCount + 1) / 2));
    // The first member moves left, which is the side of their name tag.
    const angleRad = Math.PI + (athleteIndex - 1) * GOLDEN_ANGLE_RAD;
    const downU = radiusU * Math.sin(angleRad);
    // A marker that moves down the screen comes nearer, and is painted over those above it.
    const depthM = point.depthM * (1 - downU / 100);
    return {
      ...athlete,
      point: { xU: point.xU + radiusU * Math.cos(angleRad), yU: point.yU + downU, depthM },
    };
  });
}
