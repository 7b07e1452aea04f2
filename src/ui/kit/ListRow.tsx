import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { COLORS, SPACE, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  readonly label: string;
  readonly hint?: string;
  readonly icon?: IconComponent;
  readonly color?: ColorName;
  /** The current value, at the end of the row. */
  readonly value?: string;
  /** Replaces the chevron. In a row with `onPress` it must not be a control. */
  readonly accessory?: ReactNode;
  readonly onPress?: () => void;
  readonly isDisabled?: boolean;
}

export function ListRow({
  label,
  hint,
  icon,
  color,
  value,
  accessory,
  onPress,
  isDisabled,
  ...accessibility
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={[styles.content, !hint && styles.wrapping]}>
        <View style={styles.texts}>
          <Text variant="strong" color={color}>
            {label}
          </Text>
          {hint ? (
            <Text variant="caption" color={isDisabled ? 'text' : 'muted'}>
              {hint}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="muted" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {accessory === undefined && onPress ? <Icon icon={ChevronRight} size={18} color="muted" /> : accessory}
    </>
  );
  return onPress ? (
    <Touchable {...accessibility} disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.line,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACE.md },
  // A value that does not fit beside the label moves under it.
  wrapping: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '100%' },
});
