import type { Ground } from '../../src/core/geo/Ground';
import { RELIEF_EXAGGERATION } from '../../src/core/geo/WorldSpace';

export const FLAT_GROUND: Ground = { getHeightM: () => 0 };

const GOLDEN_ANGLE_RAD = 2.399963;
const RIDGES = [
  { spacingM: 7000, heightM: 1300 },
  { spacingM: 3100, heightM: 480 },
  { spacingM: 1300, heightM: 150 },
  { spacingM: 470, heightM: 40 },
  { spacingM: 170, heightM: 9 },
];

/** Crossing sharp ridges with about 2,000 m of relief. Before exaggeration, slopes are typically 30° and reach 50°. */
export function buildMountains(seed: number): Ground {
  const ridges = RIDGES.map((ridge, index) => {
    const angleRad = seed + index * GOLDEN_ANGLE_RAD;
    return { ...ridge, east: Math.sin(angleRad), north: Math.cos(angleRad), phaseRad: seed * (index + 2) };
  });
  return {
    getHeightM(xM, yM) {
      let sumM = 0;
      for (const { spacingM, heightM, east, north, phaseRad } of ridges) {
        sumM +=
          heightM * (1 - Math.abs(Math.sin((Math.PI * (xM * east + yM * north)) / spacingM + phaseRad)));
      }
      return sumM * RELIEF_EXAGGERATION;
    },
  };
}
