import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Timeline } from '../../../../core/timeline/Timeline';
import { COLORS } from '../../../kit/tokens';
import { toPercent } from '../../../kit/toPercent';

/** Cuts the scrubber's rail where the intro ends and the outro starts, and puts a dot above each card. */
export const TimelineMarks = memo(function TimelineMarks({ timeline }: { readonly timeline: Timeline }) {
  const { durationS, introS, outroS, cards } = timeline;
  return (
    <>
      {[introS, durationS - outroS].map((videoS) => (
        <View key={videoS} style={[styles.cut, { left: toPercent(videoS / durationS) }]} />
      ))}
      {cards
        .filter(({ kind }) => kind !== 'km')
        .map(({ startS, endS }) => (
          <View key={startS} style={[styles.card, { left: toPercent((startS + endS) / 2 / durationS) }]} />
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  cut: { position: 'absolute', width: 2, height: 6, marginLeft: -1, backgroundColor: COLORS.background },
  card: {
    position: 'absolute',
    top: 9,
    width: 5,
    height: 5,
    marginLeft: -2.5,
    backgroundColor: COLORS.muted,
    transform: [{ rotate: '45deg' }],
  },
});
