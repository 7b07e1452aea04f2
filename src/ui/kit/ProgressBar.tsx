import { StyleSheet, View } from 'react-native';
import { clamp } from '../../core/basics/interpolation';
import { COLORS } from './tokens';
import { toPercent } from './toPercent';

interface ProgressBarProps {
  /** For screen readers. */
  readonly label: string;
  /** 0..1. */
  readonly progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const fraction = clamp(progress, 0, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: toPercent(fraction) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: COLORS.line,
  },
  fill: { height: '100%', backgroundColor: COLORS.accent },
});
