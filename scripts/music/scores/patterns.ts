export const REST = '................';
export const WHOLE_CHORD = 'x---------------';
export const HALF_CHORDS = 'x-------x-------';
export const WHOLE_ROOT = 'r---------------';
export const FOUR_ON_THE_FLOOR = 'X...X...X...X...';
export const BACKBEAT = '....X.......X...';
export const DOWNBEAT = 'X---------------';

/** The two half-bar chords of an ending, then its final chord. */
export const ENDING_CHORDS = `${HALF_CHORDS}|${WHOLE_CHORD}|--------........`;
export const FIRST_DOWNBEAT = `${DOWNBEAT}|${REST}|${REST}|${REST}`;

/** Three bars of `bar`, then `lastBar`. */
export function addFill(bar: string, lastBar: string): string {
  return [bar, bar, bar, lastBar].join('|');
}
