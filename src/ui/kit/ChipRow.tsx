import { View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './Option';
import { ScrollRow } from './ScrollRow';

export function ChipRow<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollRow selectedIndex={options.findIndex((option) => option.value === value)}>
        {options.map(({ value: optionValue, ...option }) => (
          <Chip
            key={String(optionValue)}
            {...option}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </ScrollRow>
    </View>
  );
}
