import { useAtomValue } from 'jotai';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { clamp } from '../../../../../core/basics/interpolation';
import type { Timeline } from '../../../../../core/timeline/Timeline';
import { MOTION_MS } from '../../../../kit/tokens';
import { useFlows } from '../../../../shell/useFlows';
import { Ruler } from './Ruler';
import { DRAG_THRESHOLD } from './useClipDrag';

interface TimelineStripProps {
  readonly timeline: Timeline;
  readonly viewWidth: number;
  readonly pointsPerS: number;
  readonly isZooming: boolean;
  /** The clips. They are passed in so that playback does not render them again. */
  readonly children: ReactNode;
}

/** Slides the ruler and the clips so that the preview's time is in the middle. Dragging the background scrubs. */
export function TimelineStrip({ timeline, viewWidth, pointsPerS, isZooming, children }: TimelineStripProps) {
  const { editor, decor } = useFlows();
  const { preview } = editor;
  const videoS = useAtomValue(preview.timeAtom);
  const isPlaying = useAtomValue(preview.isPlayingAtom);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const initialTimeRef = useRef(videoS);
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      maxPointers: 1,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onActivate: () => {
        initialTimeRef.current = videoS;
        setIsScrubbing(true);
        preview.pause();
      },
      onUpdate: ({ translationX }) =>
        preview.seek(clamp(initialTimeRef.current - translationX / pointsPerS, 0, timeline.durationS)),
      onDeactivate: () => setIsScrubbing(false),
    }),
    useTapGesture({
      runOnJS: true,
      maxDistance: 2 * DRAG_THRESHOLD,
      onActivate: () => decor.clearSelection(),
    }),
  );
  const halfViewS = viewWidth / 2 / pointsPerS;

  return (
    <Animated.View
      style={[
        styles.strip,
        {
          width: timeline.durationS * pointsPerS + viewWidth,
          transform: [{ translateX: -videoS * pointsPerS }],
          transitionProperty: 'transform',
          transitionDuration: isScrubbing || isZooming ? 0 : MOTION_MS,
          transitionTimingFunction: isPlaying ? 'linear' : 'ease-out',
        },
      ]}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View style={[styles.content, { marginLeft: viewWidth / 2 }]}>
        <Ruler
          timeline={timeline}
          visible={{ startS: videoS - halfViewS, endS: videoS + halfViewS }}
          pointsPerS={pointsPerS}
        />
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
