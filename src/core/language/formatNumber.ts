import type { Language } from './Language';

// Constructing an Intl.NumberFormat costs far more than using one, and the video formats numbers in every frame.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: Language, fractionDigits = 0): string {
  const key = `${language}/${fractionDigits}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatters.set(key, formatter);
  }
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
  return formatter.format(roundsToZero ? 0 : value);
}
