import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import type { HexColor } from '../../../../../core/basics/units';
import type { DecorationStyle } from '../../../../../core/overlay/Decoration';
import { DECORATION_LOOKS } from '../../../../../core/overlay/decorationLooks';
import { useDecorationFont } from '../useDecorationFont';

const FONT_SIZE = 28;
/** A mid-tone like the map's, against which both white letters and a dark outline show. */
const GROUND_COLOR = '#46534A';
/** Native text has no stroke, so an outline is drawn as copies shifted in these directions. */
const OUTLINE_ANGLES_RAD = Array.from({ length: 12 }, (_value, index) => (index * Math.PI) / 6);

interface StyleSampleProps {
  readonly text: string;
  readonly style: DecorationStyle;
  readonly accentColor: HexColor;
  readonly hasOutline: boolean;
}

/** `text` in the font and colours that the video gives `style`. */
export function StyleSample({ text, style, accentColor, hasOutline }: StyleSampleProps) {
  const fontFamily = useDecorationFont(style);
  const look = DECORATION_LOOKS[style];
  const { color, outline, shadow } = look.getInk(accentColor);

  function renderText(textStyle: TextStyle, key?: number) {
    return (
      <Text key={key} allowFontScaling={false} style={[styles.text, { fontFamily }, textStyle]}>
        {text}
      </Text>
    );
  }

  return (
    <View style={styles.ground}>
      <View
        style={[
          { transform: [{ rotate: `${look.rotationDeg ?? 0}deg` }] },
          style === 'label' && { borderRadius: 5, backgroundColor: accentColor },
        ]}
      >
        {hasOutline &&
          outline &&
          OUTLINE_ANGLES_RAD.map((angleRad) => {
            const width = outline.widthEm * FONT_SIZE;
            const transform = [
              { translateX: width * Math.cos(angleRad) },
              { translateY: width * Math.sin(angleRad) },
            ];
            return renderText({ position: 'absolute', color: outline.color, transform }, angleRad);
          })}
        {renderText({
          color,
          ...(shadow && { textShadowColor: shadow.color, textShadowRadius: shadow.blurEm * FONT_SIZE }),
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: GROUND_COLOR,
  },
  text: { paddingHorizontal: 8, fontSize: FONT_SIZE, lineHeight: 40 },
});
