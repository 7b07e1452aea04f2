import { StyleSheet, Text, View } from 'react-native';
import type { Box, Size } from '../../../../core/basics/frameGeometry';
import { insetBox } from '../../../../core/overlay/boxes';
import { MAX_DECORATION_SIZE } from '../../../../core/overlay/createDecorationPainter';
import type { Decoration } from '../../../../core/overlay/Decoration';
import { COLORS } from '../../../kit/tokens';
import { useDecorationFont } from './useDecorationFont';

const LINE_HEIGHT_EM = 1.2;
const PADDING_U = 2.5;
/** How far the Label style's plate extends to each side of its text. */
const PLATE_OVERHANG_EM = 0.4;

interface DecorationOutlineProps {
  readonly decoration: Decoration;
  readonly box: Box;
  readonly pointsPerU: number;
  readonly isSelected: boolean;
  readonly onMeasure: (size: Size) => void;
}

/** The engine draws the decoration. This measures an invisible copy of its text, and outlines it while selected. */
export function DecorationOutline({
  decoration,
  box,
  pointsPerU,
  isSelected,
  onMeasure,
}: DecorationOutlineProps) {
  const fontFamily = useDecorationFont(decoration.style);
  const fontSize = decoration.sizeU * pointsPerU;
  const overhangU = decoration.style === 'label' ? PLATE_OVERHANG_EM * decoration.sizeU : 0;
  const { xU, yU, widthU, heightU } = insetBox(box, -PADDING_U - overhangU, -PADDING_U);
  return (
    <>
      <Text
        allowFontScaling={false}
        onLayout={({ nativeEvent: { layout } }) =>
          onMeasure({ widthU: layout.width / pointsPerU, heightU: layout.height / pointsPerU })
        }
        style={[
          styles.copy,
          {
            fontFamily,
            fontSize,
            lineHeight: LINE_HEIGHT_EM * fontSize,
            maxWidth: MAX_DECORATION_SIZE.widthU * pointsPerU,
            maxHeight: MAX_DECORATION_SIZE.heightU * pointsPerU,
          },
        ]}
      >
        {decoration.content.trim()}
      </Text>
      {isSelected && (
        <View
          testID="decoration-outline"
          style={[
            styles.outline,
            {
              left: xU * pointsPerU,
              top: yU * pointsPerU,
              width: widthU * pointsPerU,
              height: heightU * pointsPerU,
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: COLORS.accent,
    pointerEvents: 'none',
  },
});
