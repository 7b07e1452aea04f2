/** Collapses white space and keeps at most `maxLength` code points, so that no surrogate pair is split. */
export function toSingleLine(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  // A code point has at most two code units; the first slice keeps a huge text from being spread.
  return [...line.slice(0, 2 * maxLength)].slice(0, maxLength).join('').trim();
}
