import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, getFraction, lerp } from '../../core/basics/interpolation';
import { getAdjustableProps } from './getAdjustableProps';
import { TARGET_SIZE } from './tokens';

export interface SliderTrackProps {
  readonly label: string;
  readonly value: number;
  /** The value in words, with its unit. */
  readonly valueText?: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  /** Called throughout a drag. */
  readonly onChange: (value: number) => void;
}

/** Room at each end for half a thumb. */
export const TRACK_INSET = 10;
const DRAG_THRESHOLD = 4;
/** A screen reader crosses the whole range in at most this many swipes. */
const MAX_ADJUSTMENT_COUNT = 20;

/** The gestures and accessibility of a slider. `children` draw it, in a box that spans the range. */
export function SliderTrack({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  children,
}: SliderTrackProps & { readonly children: ReactNode }) {
  const [width, setWidth] = useState(0);

  function changeTo(rawValue: number) {
    // `toFixed` removes the floating-point error of a fractional `step`.
    const snapped = Number((min + Math.round((rawValue - min) / step) * step).toFixed(6));
    onChange(clamp(snapped, min, max));
  }

  const handleTouch = ({ x }: { x: number }) =>
    changeTo(lerp(min, max, getFraction(x, TRACK_INSET, width - TRACK_INSET)));
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onActivate: handleTouch,
      onUpdate: handleTouch,
    }),
    useTapGesture({ runOnJS: true, maxDistance: 2 * DRAG_THRESHOLD, onActivate: handleTouch }),
  );
  const adjustment = Math.max(step, (max - min) / MAX_ADJUSTMENT_COUNT);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps({
          label,
          valueText,
          stepIndex: (value - min) / step,
          stepCount: (max - min) / step,
          onAdjust: (direction) => changeTo(value + direction * adjustment),
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.range}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: TARGET_SIZE, paddingHorizontal: TRACK_INSET },
  range: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
