import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFraction } from '../../core/basics/interpolation';
import { SliderTrack, TRACK_INSET, type SliderTrackProps } from './SliderTrack';
import { Text } from './Text';
import { COLORS, SPACE } from './tokens';
import { toPercent } from './toPercent';

interface SliderProps extends SliderTrackProps {
  /** Replaces the filled rail, for example with a gradient. */
  readonly rail?: ReactNode;
}

export function Slider({ rail, ...track }: SliderProps) {
  const { label, value, valueText, min, max } = track;
  const fraction = getFraction(value, min, max);
  // A range around zero fills outwards from zero.
  const zeroFraction = getFraction(0, min, max);
  const fill = {
    left: toPercent(Math.min(fraction, zeroFraction)),
    width: toPercent(Math.abs(fraction - zeroFraction)),
  };
  return (
    <View>
      <View aria-hidden style={styles.header}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <Text variant="figure">{valueText}</Text>
      </View>
      <SliderTrack {...track}>
        {rail ?? (
          <View style={styles.rail}>
            <View style={[styles.fill, fill]} />
          </View>
        )}
        <View style={[styles.thumb, { left: toPercent(fraction) }]} />
      </SliderTrack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginBottom: -SPACE.xs },
  label: { flex: 1 },
  rail: { height: 4, borderRadius: 2, backgroundColor: COLORS.line },
  fill: { height: 4, borderRadius: 2, backgroundColor: COLORS.accent },
  thumb: {
    position: 'absolute',
    width: 2 * TRACK_INSET,
    height: 2 * TRACK_INSET,
    marginLeft: -TRACK_INSET,
    borderRadius: TRACK_INSET,
    backgroundColor: COLORS.text,
  },
});
