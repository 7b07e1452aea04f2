/** Scripts written without spaces, and emoji: a line may break between any two of their words. */
const UNSPACED_PATTERN =
  /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u2600-\u27BF\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF\u{1F000}-\u{1FAFF}]/u;
const CLOSING_PATTERN = /^[\s.,:;!?)\]、。，．：；！？）」』】〉》ー〜…]/u;
const OPENING_PATTERN = /[([（「『【〈《]$/u;
const ELLIPSIS = '…';

type MeasureWidth = (text: string) => number;

// Created on first use: the app imports this module but never lays out text, and Hermes has no Intl.Segmenter.
const segmenters: { grapheme?: Intl.Segmenter; word?: Intl.Segmenter } = {};

function segmentText(text: string, granularity: 'grapheme' | 'word'): string[] {
  const segmenter = (segmenters[granularity] ??= new Intl.Segmenter('en', { granularity }));
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Splits into user-perceived characters, so that joined emoji and combining marks stay whole. */
export function splitGraphemes(text: string): string[] {
  return segmentText(text, 'grapheme');
}

function canBreakBetween(before: string, after: string): boolean {
  if (CLOSING_PATTERN.test(after) || OPENING_PATTERN.test(before)) return false;
  return /[ \-–/]$/.test(before) || UNSPACED_PATTERN.test(before) || UNSPACED_PATTERN.test(after);
}

/** Splits at every line break opportunity. Each word keeps its trailing space. */
export function splitWords(paragraph: string): string[] {
  const words: string[] = [];
  for (const segment of segmentText(paragraph, 'word')) {
    const lastWord = words.at(-1);
    if (lastWord === undefined || canBreakBetween(lastWord, segment)) words.push(segment);
    else words[words.length - 1] = lastWord + segment;
  }
  return words;
}

/** Fills lines greedily, keeping their trailing spaces. A word wider than `maxWidth` is broken between graphemes. */
export function wrapWords(words: readonly string[], maxWidth: number, measureWidth: MeasureWidth): string[] {
  const isTooWide = (text: string) => measureWidth(text.trimEnd()) > maxWidth;
  const lines: string[] = [];
  for (const piece of words.flatMap((word) => (isTooWide(word) ? splitGraphemes(word) : word))) {
    const lastLine = lines.at(-1);
    if (lastLine === undefined || isTooWide(lastLine + piece)) lines.push(piece);
    else lines[lines.length - 1] = lastLine + piece;
  }
  return lines;
}

/** Wraps into as many lines as `wrapWords` does, but of similar widths. */
export function wrapWordsEvenly(
  words: readonly string[],
  maxWidth: number,
  measureWidth: MeasureWidth,
): string[] {
  let lines = wrapWords(words, maxWidth, measureWidth);
  if (lines.length < 2) return lines;
  const widestWord = Math.max(...words.map((word) => measureWidth(word.trimEnd())));
  for (let width = 0.95 * maxWidth; width > widestWord; width *= 0.95) {
    const narrowerLines = wrapWords(words, width, measureWidth);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return lines;
}

/** Appends an ellipsis, dropping graphemes until the result fits `maxWidth`. */
export function addEllipsis(line: string, maxWidth: number, measureWidth: MeasureWidth): string {
  const graphemes = splitGraphemes(line);
  const joinGraphemes = () => graphemes.join('').trimEnd() + ELLIPSIS;
  while (graphemes.length > 0 && measureWidth(joinGraphemes()) > maxWidth) graphemes.pop();
  return joinGraphemes();
}
