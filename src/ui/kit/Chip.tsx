import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import type { Option } from './Option';
import { ProBadge } from './ProBadge';
import { Text } from './Text';
import { COLORS, RADIUS, SPACE, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  readonly onPress: () => void;
  /** `checkbox` for a toggle, `button` for an action. */
  readonly role?: 'radio' | 'checkbox' | 'button';
  readonly isSelected?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  isLocked,
  isDisabled,
  isSelected = false,
  role = 'checkbox',
  onPress,
  style,
}: ChipProps) {
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} size={17} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
      {isLocked && <ProBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: COLORS.raised,
  },
  selected: { borderColor: COLORS.accent },
  label: { flexShrink: 1, fontSize: 14 },
});
