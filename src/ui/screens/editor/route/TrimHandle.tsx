import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../../kit/getAdjustableProps';
import { Grip, GRIP_WIDTH } from '../../../kit/Grip';
import { TARGET_SIZE } from '../../../kit/tokens';

export const HANDLE_WIDTH = GRIP_WIDTH;
const DRAG_THRESHOLD = 2;
const ADJUSTMENT = 0.02;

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
        {...getAdjustableProps({
          label,
          valueText,
          stepIndex: 100 * fraction,
          stepCount: 100,
          onAdjust: (direction) => onRelease(fraction + direction * ADJUSTMENT),
        })}
        style={[styles.target, { left: gripCenter - TARGET_SIZE / 2 }]}
      >
        <Grip side={side} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0, width: TARGET_SIZE, alignItems: 'center' },
});
