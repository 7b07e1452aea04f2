import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { COLORS, RADIUS, SPACE } from './tokens';

interface BannerProps {
  readonly tone?: 'info' | 'error';
  readonly message: string;
  /** What to do next. */
  readonly hint?: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly style?: StyleProp<ViewStyle>;
}

/** A message that stays in the layout. For a passing one, use `flows.notices`. */
export function Banner({ tone = 'info', message, hint, action, style }: BannerProps) {
  const isError = tone === 'error';
  return (
    <View role={isError ? 'alert' : 'status'} aria-live="polite" style={[styles.banner, style]}>
      <Icon icon={isError ? TriangleAlert : Info} size={20} color={isError ? 'danger' : 'accent'} />
      <View style={styles.texts}>
        <Text variant="strong">{message}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
        {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.raised,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACE.md, marginBottom: -SPACE.md },
});
