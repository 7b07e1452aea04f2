import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeWaveform } from '../../../../core/music/computeWaveform';
import type { OwnSong } from '../../../../core/music/MusicChoice';
import { COLORS } from '../../../kit/tokens';
import { toPercent } from '../../../kit/toPercent';

const BAR_COUNT = 60;
const MAX_BAR_HEIGHT = 30;

/** The whole song, with the part that the video plays highlighted and a handle at its start. */
export function Waveform({
  song,
  videoDurationS,
}: {
  readonly song: OwnSong;
  readonly videoDurationS: number;
}) {
  const { levelsLufs, durationS } = song.analysis;
  const amplitudes = useMemo(() => computeWaveform(levelsLufs, BAR_COUNT), [levelsLufs]);
  const isPlayed = (barIndex: number) => {
    const songS = ((barIndex + 0.5) / BAR_COUNT) * durationS;
    return (songS - song.startS + durationS) % durationS < videoDurationS;
  };

  return (
    <>
      <View style={styles.bars}>
        {amplitudes.map((amplitude, index) => (
          <View
            key={index}
            style={[styles.bar, isPlayed(index) && styles.played, { height: amplitude * MAX_BAR_HEIGHT }]}
          />
        ))}
      </View>
      <View style={[styles.handle, { left: toPercent(song.startS / durationS) }]} />
    </>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { flex: 1, minHeight: 2, borderRadius: 2, backgroundColor: COLORS.muted, opacity: 0.55 },
  played: { backgroundColor: COLORS.accent, opacity: 1 },
  handle: {
    position: 'absolute',
    width: 6,
    height: 40,
    marginLeft: -3,
    borderRadius: 3,
    backgroundColor: COLORS.text,
  },
});
