import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, RADIUS } from '../../kit/tokens';

interface ToolPanelProps {
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The surface under the preview, down to the edge of the screen. */
export function ToolPanel({ style, children }: ToolPanelProps) {
  return (
    <SafeAreaView edges={['bottom']} style={[styles.panel, style]}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
});
