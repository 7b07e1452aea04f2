import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Grip } from '../../../../kit/Grip';
import { TARGET_SIZE } from '../../../../kit/tokens';
import { useClipDrag, type ClipDragHandlers } from './useClipDrag';

interface ClipHandleProps extends ClipDragHandlers {
  readonly side: 'start' | 'end';
  /** The clip's edge and top, in points. The handle lies outside the clip, so a short clip can still be moved. */
  readonly edgeX: number;
  readonly top: number;
}

export function ClipHandle({ side, edgeX, top, ...handlers }: ClipHandleProps) {
  const gesture = useClipDrag(side, handlers);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID={`clip-handle-${side}`}
        style={[styles.target, styles[side], { top, left: side === 'start' ? edgeX - TARGET_SIZE : edgeX }]}
      >
        <Grip side={side} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', zIndex: 1, width: TARGET_SIZE, height: TARGET_SIZE, paddingVertical: 2 },
  start: { alignItems: 'flex-end' },
  end: { alignItems: 'flex-start' },
});
