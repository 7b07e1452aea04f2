import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { getFrameSize, type Aspect } from '../../../../core/basics/frameGeometry';
import type { Destination } from '../../../../core/project/Project';
import { COLORS } from '../../../kit/tokens';

type Shape = readonly [xU: number, yU: number, widthU: number, heightU: number];

/** `areas` are the parts of the frame that the destination covers; `controls` sketch its buttons and captions. */
interface Guide {
  readonly areas: readonly Shape[];
  readonly controls: readonly Shape[];
}

const createButton = (xU: number, yU: number, sizeU = 7): Shape => [xU, yU, sizeU, sizeU];
const createTextLine = (xU: number, yU: number, widthU: number): Shape => [xU, yU, widthU, 2.4];

const STORY_GUIDE: Guide = {
  areas: [
    [0, 0, 100, 21],
    [0, 157, 100, 21],
  ],
  controls: [
    [3, 3, 94, 0.7],
    createButton(4, 8, 9),
    createTextLine(16, 11.3, 28),
    createButton(90, 9.5, 6),
    [4, 162, 68, 11],
    createButton(77, 164),
    createButton(89, 164),
  ],
};

const SHORT_VIDEO_GUIDE: Guide = {
  areas: [
    [0, 0, 100, 21],
    [88, 84, 12, 59],
    [0, 143, 100, 35],
  ],
  controls: [
    [4, 10, 22, 4],
    createButton(90.5, 8.5),
    ...[88, 102, 116, 130, 148, 164].map((yU) => createButton(90.5, yU)),
    createButton(4, 148, 9),
    createTextLine(16, 151.3, 30),
    createTextLine(4, 162, 72),
    createTextLine(4, 168, 48),
  ],
};

const PLAYER_GUIDE: Guide = {
  areas: [
    [0, 0, 178, 11],
    [0, 86, 178, 14],
  ],
  controls: [
    createTextLine(5, 4.3, 60),
    ...[158, 168].map((xU) => createButton(xU, 3, 5)),
    [5, 88, 168, 0.8],
    ...[5, 15, 25, 158, 168].map((xU) => createButton(xU, 92, 5)),
  ],
};

function getGuide(aspect: Aspect, destination: Destination | null): Guide {
  if (aspect === '9:16') return destination === 'story' ? STORY_GUIDE : SHORT_VIDEO_GUIDE;
  if (aspect === '16:9') return PLAYER_GUIDE;
  // A feed puts only the author and the sound button on the picture.
  const soundButton = createButton(90, getFrameSize(aspect).heightU - 10);
  return {
    areas: [[0, 0, 100, 14]],
    controls: [createButton(3, 3, 8), createTextLine(14, 5.8, 28), soundButton],
  };
}

interface DestinationGuideProps {
  readonly aspect: Aspect;
  readonly destination: Destination | null;
}

/** Sketches where the destination's own buttons will lie. It is never part of the video. */
export function DestinationGuide({ aspect, destination }: DestinationGuideProps) {
  const { widthU, heightU } = getFrameSize(aspect);
  const { areas, controls } = getGuide(aspect, destination);
  return (
    <View aria-hidden style={styles.guide}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${widthU} ${heightU}`} preserveAspectRatio="none">
        {areas.map(([x, y, width, height], index) => (
          <Rect
            key={index}
            x={x}
            y={y}
            width={width}
            height={height}
            fill={COLORS.background}
            opacity={0.55}
          />
        ))}
        {controls.map(([x, y, width, height], index) => (
          <Rect
            key={index}
            x={x}
            y={y}
            width={width}
            height={height}
            rx={height / 2}
            fill={COLORS.text}
            opacity={0.7}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ guide: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
