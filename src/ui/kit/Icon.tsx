import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { COLORS, type ColorName } from './tokens';

/** Import each icon from `lucide-react-native/icons/NAME`: Metro bundles the whole set for the package's index. */
export type IconComponent = LucideIcon;

interface IconProps {
  readonly icon: IconComponent;
  readonly size?: number;
  readonly color?: ColorName;
  readonly isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 22, color = 'text', isFilled = false }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={COLORS[color]} fill={isFilled ? COLORS[color] : 'none'} />
    </View>
  );
}
