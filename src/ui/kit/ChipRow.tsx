import { View } from 'react-native';
import type { ChoiceProps } from './Option';
import { renderRadioChips } from './renderRadioChips';
import { ScrollRow } from './ScrollRow';

export function ChipRow<Value>(props: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label}>
      <ScrollRow selectedIndex={props.options.findIndex((option) => option.value === props.value)}>
        {renderRadioChips(props)}
      </ScrollRow>
    </View>
  );
}
