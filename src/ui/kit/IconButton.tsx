import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { RADIUS, TARGET_SIZE, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconComponent;
  /** For screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly size?: number;
  readonly isFilled?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  isFilled,
  isDisabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon icon={icon} color={color} size={size} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
