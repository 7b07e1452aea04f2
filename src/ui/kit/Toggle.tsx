import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLORS, MOTION_MS } from './tokens';

const THUMB_TRAVEL = 16;

/** The picture of a switch. The control around it carries the role and the state. */
export function Toggle({ isOn }: { readonly isOn: boolean }) {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? COLORS.onAccent : COLORS.muted,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: MOTION_MS,
            transitionTimingFunction: 'ease-out',
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 40, height: 24, padding: 3, borderRadius: 12, backgroundColor: COLORS.line },
  trackOn: { backgroundColor: COLORS.accent },
  thumb: { width: 18, height: 18, borderRadius: 9 },
});
