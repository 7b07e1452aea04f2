import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './Option';
import { COLORS, RADIUS, SPACE } from './tokens';

/** Two to five short choices that fill the width. Use `ChipRow` for more. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={String(optionValue)}
          {...option}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.raised,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.xs / 2 },
});
