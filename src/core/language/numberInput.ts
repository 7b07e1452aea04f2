import type { Language } from './Language';

/** A number as it is typed: no grouping and no trailing zeros. */
export function formatNumberInput(value: number, language: Language, maximumFractionDigits: number): string {
  return new Intl.NumberFormat(language, { useGrouping: false, maximumFractionDigits }).format(value);
}

/** Accepts either decimal separator, since the keypad follows the phone's region and not the app's language. */
export function parseNumberInput(text: string): number | null {
  const normalized = text.normalize('NFKC').trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
