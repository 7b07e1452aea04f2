import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './Option';
import { renderRadioChips } from './renderRadioChips';
import { COLORS, RADIUS, SPACE } from './tokens';

/** Two to five short choices that fill the width. Use `ChipRow` for more. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.control}>
      {renderRadioChips(props, styles.segment)}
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
