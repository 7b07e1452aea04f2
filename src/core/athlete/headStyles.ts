import type { HexColor } from '../basics/units';
import type { Head } from './Avatar';

interface HeadStyle {
  /** Fur or metal, which replaces the chosen skin colour on the whole body. */
  readonly skinColor?: HexColor;
  /** The right eye, relative to the head's centre. */
  readonly eyeOutwardM: number;
  readonly eyeHeightM: number;
}

/** What the 3D and the 2D avatar share of each head. */
export const HEAD_STYLES: Readonly<Record<Head, HeadStyle>> = {
  human: { eyeOutwardM: 0.05, eyeHeightM: -0.012 },
  rabbit: { skinColor: '#EFE9E4', eyeOutwardM: 0.054, eyeHeightM: -0.004 },
  shark: { skinColor: '#5C8FBF', eyeOutwardM: 0.08, eyeHeightM: 0.018 },
  cat: { skinColor: '#9AA1AE', eyeOutwardM: 0.055, eyeHeightM: -0.004 },
  bear: { skinColor: '#93603A', eyeOutwardM: 0.055, eyeHeightM: 0.004 },
  fox: { skinColor: '#F2782A', eyeOutwardM: 0.057, eyeHeightM: 0.004 },
  robot: { skinColor: '#B9C3CF', eyeOutwardM: 0.048, eyeHeightM: -0.008 },
};
