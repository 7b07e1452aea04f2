import { colord } from 'colord';
import type { HexColor } from '../../core/basics/units';
import type { MessageKey } from '../../core/language/Catalogue';

const HUE_NAMES = [
  { endDeg: 15, name: 'red' },
  { endDeg: 42, name: 'orange' },
  { endDeg: 75, name: 'yellow' },
  { endDeg: 175, name: 'green' },
  { endDeg: 250, name: 'blue' },
  { endDeg: 295, name: 'purple' },
  { endDeg: 345, name: 'pink' },
] as const;

/** The nearest basic colour name, for screen readers. */
export function getColorNameKey(color: HexColor): MessageKey {
  const { h: hueDeg, s: saturation, l: lightness } = colord(color).toHsl();
  if (lightness < 14) return 'kit.color.black';
  if (lightness > 92) return 'kit.color.white';
  if (saturation < 12) return 'kit.color.gray';
  const name = HUE_NAMES.find(({ endDeg }) => hueDeg < endDeg)?.name ?? 'red';
  return name === 'orange' && lightness < 42 ? 'kit.color.brown' : `kit.color.${name}`;
}
