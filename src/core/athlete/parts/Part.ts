import type { HexColor } from '../../basics/units';
import type { Avatar, ColorSlot } from '../Avatar';
import type { Solid } from './solids';

/** One of the avatar's colours, or a fixed one. */
export type Tint = ColorSlot | `#${string}`;

export const WHITE = '#F7F7F4';
export const CHARCOAL = '#23252B';

/** Colours the surface inside `region`, and raises it by `reliefM` (negative to engrave). */
export interface Patch {
  readonly region: Solid;
  readonly tint: Tint;
  readonly reliefM?: number;
}

/** One mesh of the 3D avatar. It holds no chosen colour, so it is meshed once for all avatars. */
export interface Part {
  /** `body` is skinned, the others are rigid. A `head` part is modelled about the head's centre. */
  readonly attachment: 'body' | 'head' | 'pelvis';
  readonly solid: Solid;
  readonly tint: Tint;
  /** Later patches cover earlier ones. */
  readonly patches?: readonly Patch[];
  /** From 0 (matte, the default) to 1. */
  readonly gloss?: number;
  /** Whether the face is projected on this part. */
  readonly hasFace?: boolean;
  /** Whether the lower end of this head part lies on the back and moves with it. */
  readonly isDraped?: boolean;
}

export function resolveTint(tint: Tint, colors: Avatar['colors']): HexColor {
  return tint in colors ? colors[tint as ColorSlot] : tint;
}
