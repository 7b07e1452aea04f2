import type { VideoS } from '../basics/units';

export const DECORATION_STYLES = ['bold', 'label', 'outline', 'neon', 'handwritten', 'serif'] as const;
export type DecorationStyle = (typeof DECORATION_STYLES)[number];

/** Text or emoji, anchored to video time. */
export interface Decoration {
  readonly id: string;
  readonly type: 'text' | 'emoji';
  readonly content: string;
  readonly startS: VideoS;
  readonly durationS: number;
  readonly style: DecorationStyle;
  /** Font size. */
  readonly sizeU: number;
  /** The centre, as fractions of the frame's width and height. */
  readonly x: number;
  readonly y: number;
  /** Kept in the project but left out of the video. */
  readonly isExcluded?: boolean;
}
