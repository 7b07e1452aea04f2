import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { COLORS, RADIUS, SPACE, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: COLORS.accent, color: 'onAccent', textVariant: 'button' },
  secondary: { backgroundColor: COLORS.raised, color: 'text', textVariant: 'strong' },
  danger: { backgroundColor: COLORS.raised, color: 'danger', textVariant: 'strong' },
  plain: { backgroundColor: 'transparent', color: 'accent', textVariant: 'strong' },
} as const;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** A screen has at most one `primary` button. */
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconComponent;
  readonly isCompact?: boolean;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { backgroundColor, color, textVariant } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text variant={textVariant} color={color} style={[styles.label, isCompact && styles.compactLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TARGET_SIZE, paddingHorizontal: SPACE.md },
  compactLabel: { fontSize: 14, lineHeight: 18 },
  label: { flexShrink: 1, textAlign: 'center' },
});
