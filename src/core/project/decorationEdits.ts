import createEmojiPattern from 'emoji-regex';
import { clamp, getAt } from '../basics/interpolation';
import { roundToDecimals } from '../basics/roundToDecimals';
import type { VideoS } from '../basics/units';
import type { Decoration } from '../overlay/Decoration';
import type { ProjectEdit } from './Project';

export type DecorationChanges = Partial<Omit<Decoration, 'id' | 'type'>>;

export const DECORATION_DURATION_RANGE_S = { min: 0.5, max: 10 };
export const DECORATION_SIZE_RANGES_U = { text: { min: 4, max: 20 }, emoji: { min: 6, max: 48 } };
export const DEFAULT_DECORATION_SIZES_U = { text: 8, emoji: 16 };
export const MAX_TEXT_LENGTH = 120;
export const MAX_EMOJI_COUNT = 5;
const DEFAULT_DURATION_S = 3;

const DEFAULT_LOOKS = {
  text: { content: '', style: 'bold' },
  emoji: { content: '🔥', style: 'outline' },
} as const;

/** Clear of the athlete and the stats. Decorations that show together take successive positions. */
const DEFAULT_POSITIONS = {
  text: [
    { x: 0.5, y: 0.29 },
    { x: 0.5, y: 0.38 },
    { x: 0.5, y: 0.58 },
  ],
  emoji: [
    { x: 0.76, y: 0.4 },
    { x: 0.24, y: 0.4 },
    { x: 0.76, y: 0.56 },
    { x: 0.24, y: 0.56 },
  ],
};

/** Applies and clamps `changes`. A change of timing moves the decoration inside the video; any other leaves it parked. */
export function changeDecoration(
  decoration: Decoration,
  changes: DecorationChanges,
  videoDurationS: VideoS,
): Decoration {
  const changed = { ...decoration, ...changes };
  const { min, max } = DECORATION_DURATION_RANGE_S;
  const durationS = clamp(roundToDecimals(changed.durationS, 1), min, max);
  const isRetimed = 'startS' in changes || 'durationS' in changes;
  const sizeRangeU = DECORATION_SIZE_RANGES_U[decoration.type];
  return {
    ...changed,
    startS: isRetimed
      ? clamp(roundToDecimals(changed.startS, 1), 0, videoDurationS - durationS)
      : changed.startS,
    durationS,
    sizeU: clamp(roundToDecimals(changed.sizeU, 1), sizeRangeU.min, sizeRangeU.max),
    x: clamp(roundToDecimals(changed.x, 3), 0, 1),
    y: clamp(roundToDecimals(changed.y, 3), 0, 1),
  };
}

export function createDecoration(
  { id, type, startS }: Pick<Decoration, 'id' | 'type' | 'startS'>,
  existing: readonly Decoration[],
  videoDurationS: VideoS,
): Decoration {
  const fittedStartS = clamp(roundToDecimals(startS, 1), 0, videoDurationS - DEFAULT_DURATION_S);
  const concurrent = existing.filter(
    (other) =>
      other.startS < fittedStartS + DEFAULT_DURATION_S && fittedStartS < other.startS + other.durationS,
  );
  const positions = DEFAULT_POSITIONS[type];
  const freePosition = positions.find(
    ({ x, y }) => !concurrent.some((other) => other.x === x && other.y === y),
  );
  return {
    id,
    type,
    startS: fittedStartS,
    durationS: DEFAULT_DURATION_S,
    sizeU: DEFAULT_DECORATION_SIZES_U[type],
    ...DEFAULT_LOOKS[type],
    ...(freePosition ?? getAt(positions, 0)),
  };
}

export function isDecorationBlank({ content }: Decoration): boolean {
  return content.trim() === '';
}

export function removeDecoration(decorationId: string): ProjectEdit {
  return (project) => ({
    ...project,
    decorations: project.decorations.filter(({ id }) => id !== decorationId),
  });
}

/** Replaces the decoration with the same id, or appends it. A blank one is removed, so that it counts against no limit. */
export function putDecoration(decoration: Decoration): ProjectEdit {
  if (isDecorationBlank(decoration)) return removeDecoration(decoration.id);
  return (project) => ({
    ...project,
    decorations: project.decorations.some(({ id }) => id === decoration.id)
      ? project.decorations.map((other) => (other.id === decoration.id ? decoration : other))
      : [...project.decorations, decoration],
  });
}

/** The first `MAX_EMOJI_COUNT` emoji of `text`. A joined sequence, a flag or a keycap counts as one. */
export function extractEmoji(text: string): string {
  return (text.match(createEmojiPattern()) ?? []).slice(0, MAX_EMOJI_COUNT).join('');
}
