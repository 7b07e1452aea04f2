import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Size } from '../../../../core/basics/frameGeometry';
import { centerBox, clampBox, insetBox } from '../../../../core/overlay/boxes';
import { FRAME_MARGIN_U } from '../../../../core/overlay/createDecorationPainter';
import { getFrameBox } from '../../../../core/overlay/safeArea';
import { COLORS } from '../../../kit/tokens';
import { useFlows } from '../../../shell/useFlows';
import type { ViewSize } from '../preview/layOutStage';
import { useOpenProject } from '../useOpenProject';
import { DecorationOutline } from './DecorationOutline';
import { CENTER_X, useDecorationGestures } from './useDecorationGestures';

/** Lies over the preview while the Decor tab is open. Its props are the picture's size in points. */
export function DecorPreviewLayer({ width }: ViewSize) {
  const { decor, editor } = useFlows();
  const { aspect, decorations } = useOpenProject().storyboard.overlay;
  const videoS = useAtomValue(editor.preview.timeAtom);
  const isPlaying = useAtomValue(editor.preview.isPlayingAtom);
  const selectedId = useAtomValue(decor.selectedItemAtom)?.id;
  const [sizesById, setSizesById] = useState<Readonly<Record<string, Size>>>({});
  const frame = getFrameBox(aspect);
  const pointsPerU = width / frame.widthU;

  const targets = decorations
    .filter(({ startS, durationS }) => videoS >= startS && videoS < startS + durationS)
    .map((decoration) => {
      const { id, x, y, sizeU } = decoration;
      const size = sizesById[id] ?? { widthU: sizeU, heightU: sizeU };
      const box = centerBox({ xU: x * frame.widthU, yU: y * frame.heightU }, size);
      return { decoration, box: clampBox(box, insetBox(frame, FRAME_MARGIN_U)) };
    });
  const { gesture, isDragging } = useDecorationGestures(targets, frame, pointsPerU);
  const isCentered = targets.some(
    ({ decoration }) => decoration.id === selectedId && decoration.x === CENTER_X,
  );

  if (isPlaying || targets.length === 0 || width === 0) return null;
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        {isDragging && isCentered && <View style={styles.centerGuide} />}
        {targets.map(({ decoration, box }) => (
          <DecorationOutline
            key={decoration.id}
            decoration={decoration}
            box={box}
            pointsPerU={pointsPerU}
            isSelected={decoration.id === selectedId}
            onMeasure={(size) => setSizesById((sizes) => ({ ...sizes, [decoration.id]: size }))}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centerGuide: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 1,
    backgroundColor: COLORS.accent,
    pointerEvents: 'none',
  },
});
