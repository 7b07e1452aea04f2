import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ASPECT_RATIOS, type Aspect } from '../../../core/basics/frameGeometry';
import { COLORS, RADIUS } from '../../kit/tokens';

interface PictureStageProps {
  readonly aspect: Aspect;
  readonly children: ReactNode;
}

/** Takes the free height of the screen, and centres in it the largest box of the video's shape. */
export function PictureStage({ aspect, children }: PictureStageProps) {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const aspectRatio = ASPECT_RATIOS[aspect];
  const width = Math.min(stage.width, stage.height * aspectRatio);
  return (
    <View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
      <View style={[styles.picture, { width, height: width / aspectRatio }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the picture does not keep the stage from shrinking.
  picture: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.surface,
  },
});
