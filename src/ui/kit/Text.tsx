import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { COLORS, FONTS, type ColorName } from './tokens';

export interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof variants;
  readonly color?: ColorName;
}

/** Text that is large already, or that sits in a bar, grows less with the system's text size. */
const MAX_FONT_SCALES = {
  display: 1.2,
  title: 1.3,
  button: 1.3,
  figure: 1.4,
  strong: 2,
  body: 2,
  caption: 2,
  section: 1.6,
  tiny: 1.2,
};

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[variants[variant], { color: COLORS[color] }, style]}
      {...props}
    />
  );
}

// The right padding keeps the last italic capital from being clipped.
const italicCapitals = { fontFamily: FONTS.display, textTransform: 'uppercase', paddingRight: 2 } as const;

const variants = StyleSheet.create({
  display: { ...italicCapitals, fontSize: 30, lineHeight: 34, letterSpacing: -0.5 },
  title: { ...italicCapitals, fontSize: 20, lineHeight: 26 },
  button: { ...italicCapitals, fontSize: 15, lineHeight: 20 },
  figure: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  tiny: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
});
