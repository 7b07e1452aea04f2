import { getAt } from '../basics/interpolation';
import type { HexColor } from '../basics/units';

export const BODY_SHAPES = ['athletic', 'slim', 'curvy', 'sturdy'] as const;
export const HAIRSTYLES = ['short', 'spiky', 'curly', 'bob', 'long', 'ponytail', 'bun', 'bald'] as const;
export const HEADWEAR = [
  'auto',
  'none',
  'cap',
  'helmet',
  'visor',
  'headband',
  'beanie',
  'sunHat',
  'swimCap',
] as const;
export const HEADS = ['human', 'rabbit', 'shark', 'cat', 'bear', 'fox', 'robot'] as const;
export const FACES = ['auto', 'drawn', 'photo'] as const;
export const COLOR_SLOTS = ['skin', 'hair', 'top', 'bottom', 'shoes', 'headwear', 'bike'] as const;

export type BodyShape = (typeof BODY_SHAPES)[number];
export type Hairstyle = (typeof HAIRSTYLES)[number];
export type Headwear = (typeof HEADWEAR)[number];
export type Head = (typeof HEADS)[number];
export type Face = (typeof FACES)[number];
export type ColorSlot = (typeof COLOR_SLOTS)[number];

/** The choices from which both the 3D and the 2D avatar are built. */
export interface Avatar {
  readonly body: BodyShape;
  readonly head: Head;
  /** Only the human head has hair. */
  readonly hair: Hairstyle;
  /** `auto` is a helmet on the bike, a swim cap in the water and nothing on foot. */
  readonly headwear: Headwear;
  readonly sunglasses: boolean;
  readonly cheekPaint: boolean;
  /** `auto` is the photo badge if one is set, else drawn. */
  readonly face: Face;
  readonly colors: Readonly<Record<ColorSlot, HexColor>>;
}

const KIT_COLORS = [
  '#F7F7F4',
  '#23304F',
  '#19C6E6',
  '#D4FF3A',
  '#FF4D3D',
  '#FF9A1F',
  '#FFD52E',
  '#22C07A',
  '#2F6BFF',
  '#8B5CF6',
  '#FF6FB5',
  '#2A2C31',
];

/** The swatches that the builder offers. */
export const COLOR_CHOICES: Readonly<Record<ColorSlot, readonly HexColor[]>> = {
  skin: ['#FFDFC8', '#F5C5A0', '#E5A97C', '#C98A5B', '#A56A42', '#7D4C2E', '#553320'],
  hair: ['#211C1E', '#4B2E1E', '#86512A', '#C2521F', '#E8BE62', '#C9CBD1', '#FF6FB5', '#3D7BFF'],
  top: KIT_COLORS,
  bottom: KIT_COLORS,
  shoes: KIT_COLORS,
  headwear: KIT_COLORS,
  bike: KIT_COLORS,
};

export const DEFAULT_AVATAR: Avatar = {
  body: 'athletic',
  head: 'human',
  hair: 'short',
  headwear: 'auto',
  sunglasses: false,
  cheekPaint: false,
  face: 'auto',
  colors: {
    skin: '#E5A97C',
    hair: '#4B2E1E',
    top: '#19C6E6',
    bottom: '#23304F',
    shoes: '#D4FF3A',
    headwear: '#F7F7F4',
    bike: '#FF4D3D',
  },
};

const CREW_STYLES: readonly Pick<Avatar, 'body' | 'hair'>[] = [
  { body: 'slim', hair: 'spiky' },
  { body: 'athletic', hair: 'curly' },
  { body: 'slim', hair: 'bun' },
  { body: 'athletic', hair: 'short' },
];

/** A crew member's avatar wears `color`; its build and hair vary with `memberIndex`. */
export function createCrewAvatar(color: HexColor, memberIndex: number): Avatar {
  return {
    ...DEFAULT_AVATAR,
    ...getAt(CREW_STYLES, memberIndex % CREW_STYLES.length),
    face: 'drawn',
    colors: { ...DEFAULT_AVATAR.colors, top: color, headwear: color, bike: color, shoes: '#F7F7F4' },
  };
}
