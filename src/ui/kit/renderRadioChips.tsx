import type { ViewStyle } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './Option';

/** An array and not a component, so that a parent such as `ScrollRow` sees each chip as its own child. */
export function renderRadioChips<Value>({ options, value, onChange }: ChoiceProps<Value>, style?: ViewStyle) {
  return options.map(({ value: optionValue, ...option }) => (
    <Chip
      key={String(optionValue)}
      {...option}
      role="radio"
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
      style={style}
    />
  ));
}
