import { useState } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Text } from './Text';
import { COLORS, COLUMN_MAX_FONT_SCALE, FONTS, RADIUS, SPACE, TARGET_SIZE } from './tokens';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus'
> {
  readonly label: string;
  readonly value: string;
  /** Called on every keystroke. Until the field loses focus it shows what was typed, whatever `value` becomes. */
  readonly onChange: (text: string) => void;
  readonly onFocus?: () => void;
  readonly onBlur?: () => void;
  readonly unit?: string;
  readonly error?: string | null;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  value,
  onChange,
  onFocus,
  onBlur,
  unit,
  error,
  style,
  ...input
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="caption" color="muted" maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          value={draft ?? value}
          onChangeText={(text) => {
            setDraft(text);
            onChange(text);
          }}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            setDraft(null);
            onBlur?.();
          }}
          keyboardAppearance="dark"
          enterKeyHint={input.multiline ? 'enter' : 'done'}
          placeholderTextColor={COLORS.muted}
          cursorColor={COLORS.accent}
          maxFontSizeMultiplier={2}
          style={styles.input}
          {...input}
        />
        {unit ? <Text color="muted">{unit}</Text> : null}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.raised,
  },
  focused: { borderColor: COLORS.accent },
  invalid: { borderColor: COLORS.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE,
    paddingVertical: SPACE.sm,
    color: COLORS.text,
    fontFamily: FONTS.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
