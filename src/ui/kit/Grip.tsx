import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from './tokens';

export const GRIP_WIDTH = 16;

/** The visible part of a handle at one end of a selection. It fills its parent's height. */
export function Grip({ side }: { readonly side: 'start' | 'end' }) {
  return (
    <View style={[styles.grip, styles[side]]}>
      <View style={styles.notch} />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    flex: 1,
    width: GRIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.accent,
  },
  start: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control },
  end: { borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  notch: { width: 2, height: 16, borderRadius: 1, backgroundColor: COLORS.onAccent },
});
