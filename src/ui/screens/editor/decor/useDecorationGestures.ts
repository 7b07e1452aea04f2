import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Box, Point, Size } from '../../../../core/basics/frameGeometry';
import { getCenter, measureGapU } from '../../../../core/overlay/boxes';
import type { Decoration } from '../../../../core/overlay/Decoration';
import { TARGET_SIZE } from '../../../kit/tokens';
import { useFlows } from '../../../shell/useFlows';

interface Target {
  readonly decoration: Decoration;
  readonly box: Box;
}

/** A drag and a pinch can run at once, and each sets its own part. */
interface Manipulation {
  readonly target: Target;
  readonly offset: Point;
  readonly scale: number;
}

const DRAG_THRESHOLD = 3;
/** A centre within this many points of the frame's middle snaps to it. */
const SNAP_DISTANCE = 5;
export const CENTER_X = 0.5;

/** Drag to move, pinch to resize and tap to edit, for the `targets` that the preview shows now. */
export function useDecorationGestures(targets: readonly Target[], frame: Size, pointsPerU: number) {
  const { decor, editor } = useFlows();
  const selectedItem = useAtomValue(decor.selectedItemAtom);
  const manipulationRef = useRef<Manipulation | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  /** The nearest within half a touch target. `x` and `y` are in points. */
  function findTouchedTarget(x: number, y: number): Target | undefined {
    const touch = { xU: x / pointsPerU, yU: y / pointsPerU, widthU: 0, heightU: 0 };
    return targets
      .filter(({ box }) => measureGapU(box, touch) * pointsPerU < TARGET_SIZE / 2)
      .sort((first, second) => measureGapU(first.box, touch) - measureGapU(second.box, touch))[0];
  }

  /** The selected decoration follows a touch anywhere on the picture, so the finger need not cover it. */
  function beginManipulation({ x, y }: { x: number; y: number }) {
    const target =
      findTouchedTarget(x, y) ?? targets.find(({ decoration }) => decoration.id === selectedItem?.id);
    manipulationRef.current = target ? { target, offset: { xU: 0, yU: 0 }, scale: 1 } : null;
  }

  function updateManipulation(changes: Partial<Manipulation>) {
    if (!manipulationRef.current) return;
    manipulationRef.current = { ...manipulationRef.current, ...changes };
    const { target, offset, scale } = manipulationRef.current;
    const center = getCenter(target.box);
    const x = (center.xU + offset.xU) / frame.widthU;
    const isNearCenter = Math.abs(x - CENTER_X) * frame.widthU * pointsPerU < SNAP_DISTANCE;
    decor.updateDecoration(target.decoration, {
      x: isNearCenter ? CENTER_X : x,
      y: (center.yU + offset.yU) / frame.heightU,
      sizeU: target.decoration.sizeU * scale,
    });
  }

  function handleTap({ x, y }: { x: number; y: number }) {
    const target = findTouchedTarget(x, y);
    if (target) decor.openSheet(target.decoration.id);
    else editor.preview.togglePlayback();
  }

  const drag = usePanGesture({
    runOnJS: true,
    minDistance: DRAG_THRESHOLD,
    averageTouches: true,
    onBegin: beginManipulation,
    onActivate: () => setIsDragging(true),
    onUpdate: ({ translationX, translationY }) =>
      updateManipulation({ offset: { xU: translationX / pointsPerU, yU: translationY / pointsPerU } }),
    onDeactivate: () => setIsDragging(false),
  });
  const pinch = usePinchGesture({ runOnJS: true, onUpdate: ({ scale }) => updateManipulation({ scale }) });
  const tap = useTapGesture({ runOnJS: true, maxDistance: 2 * DRAG_THRESHOLD, onActivate: handleTap });
  return { gesture: useCompetingGestures(useSimultaneousGestures(drag, pinch), tap), isDragging };
}
