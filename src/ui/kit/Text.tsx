import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { COLORS, COLUMN_MAX_FONT_SCALE, FONTS, type ColorName } from './tokens';

export interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof VARIANTS;
  readonly color?: ColorName;
}

/** Text that is large already, or that shares a bar with other labels, grows less with the system's text size. */
const VARIANTS = {
  display: { font: 'display', maxFontScale: 1.1 },
  title: { font: 'display', maxFontScale: 1.3 },
  button: { font: 'display', maxFontScale: 1.25 },
  figure: { font: 'bold', maxFontScale: COLUMN_MAX_FONT_SCALE },
  strong: { font: 'medium', maxFontScale: 2 },
  body: { font: 'regular', maxFontScale: 2 },
  caption: { font: 'regular', maxFontScale: 2 },
  section: { font: 'semiBold', maxFontScale: 1.6 },
  tiny: { font: 'semiBold', maxFontScale: 1.2 },
  bar: { font: 'semiBold', maxFontScale: 1.1 },
} as const;

/** Archivo lacks kana, Han and Hangul, and their fallback glyphs do not inherit its weight. */
const CJK_PATTERN = /[\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;
const SYSTEM_FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semiBold: '600',
  bold: '700',
  display: '800',
} as const;

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { font, maxFontScale } = VARIANTS[variant];
  const needsSystemFont = typeof props.children === 'string' && CJK_PATTERN.test(props.children);
  const typeface = needsSystemFont ? { fontWeight: SYSTEM_FONT_WEIGHTS[font] } : { fontFamily: FONTS[font] };
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="hangul-word"
      style={[styles[variant], typeface, { color: COLORS[color] }, style]}
      {...props}
    />
  );
}

// The right padding keeps the last italic capital from being clipped.
const italicCapitals = { textTransform: 'uppercase', paddingRight: 2 } as const;

const styles = StyleSheet.create({
  display: { ...italicCapitals, fontSize: 29, lineHeight: 35 },
  title: { ...italicCapitals, fontSize: 19, lineHeight: 24 },
  button: { ...italicCapitals, fontSize: 15, lineHeight: 20 },
  figure: { fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  strong: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  section: { fontSize: 12, lineHeight: 16, letterSpacing: 0.9, textTransform: 'uppercase' },
  tiny: { fontSize: 11, lineHeight: 14 },
  bar: { fontSize: 11, lineHeight: 14 },
});
