import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { COLORS, RADIUS, TARGET_SIZE } from '../../../kit/tokens';

export const HANDLE_WIDTH = 16;
const DRAG_THRESHOLD = 2;
const ADJUSTMENT = 0.02;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrimHandleProps {
  readonly side: 'start' | 'end';
  readonly label: string;
  readonly valueText: string;
  /** 0..1 of `chartWidth`. */
  readonly fraction: number;
  readonly chartWidth: number;
  /** The fractions that these receive are not clamped. */
  readonly onDrag: (fraction: number) => void;
  readonly onRelease: (fraction: number) => void;
}

export function TrimHandle({
  side,
  label,
  valueText,
  fraction,
  chartWidth,
  onDrag,
  onRelease,
}: TrimHandleProps) {
  const initialFraction = useRef(fraction);
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: () => {
      initialFraction.current = fraction;
    },
    onUpdate: ({ translationX }) => onDrag(initialFraction.current + translationX / chartWidth),
    onDeactivate: ({ translationX }) => onRelease(initialFraction.current + translationX / chartWidth),
  });
  // The chart is inset by HANDLE_WIDTH, and each grip lies outside the selection.
  const gripCenter = fraction * chartWidth + (side === 'start' ? 0.5 : 1.5) * HANDLE_WIDTH;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        focusable
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * fraction)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onRelease(fraction + (nativeEvent.actionName === 'increment' ? ADJUSTMENT : -ADJUSTMENT))
        }
        style={[styles.target, { left: gripCenter - TARGET_SIZE / 2 }]}
      >
        <View style={[styles.grip, styles[side]]}>
          <View style={styles.notch} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0, width: TARGET_SIZE, alignItems: 'center' },
  grip: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.accent,
  },
  start: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control },
  end: { borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  notch: { width: 2, height: 18, borderRadius: 1, backgroundColor: COLORS.onAccent },
});
