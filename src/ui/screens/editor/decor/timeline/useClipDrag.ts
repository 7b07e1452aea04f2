import { usePanGesture } from 'react-native-gesture-handler';
import type { ClipPart } from '../../../../../core/project/dragClip';

export const DRAG_THRESHOLD = 4;

/** Offsets are in points from where the drag began. */
export interface ClipDragHandlers {
  readonly onDrag: (part: ClipPart, offsetX: number) => void;
  readonly onRelease: (part: ClipPart, offsetX: number) => void;
}

export function useClipDrag(part: ClipPart, { onDrag, onRelease }: ClipDragHandlers) {
  return usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ translationX }) => onDrag(part, translationX),
    onDeactivate: ({ translationX }) => onRelease(part, translationX),
  });
}
