/** An element with text or markup as its content; nothing when `content` is missing or empty. */
export function formatElement(name: string, content: string | number | null | undefined): string {
  return content === null || content === undefined || content === '' ? '' : `<${name}>${content}</${name}>`;
}

export function escapeText(text: string | null): string | null {
  return text && text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function formatIsoTime(epochMs: number | null): string | null {
  return epochMs === null ? null : new Date(epochMs).toISOString().replace('.000Z', 'Z');
}
