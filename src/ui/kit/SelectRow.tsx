import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './Option';
import { Sheet } from './Sheet';

/** A row that shows the current choice and opens a sheet with the others. */
export function SelectRow<Value>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { readonly hint?: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <ListRow label={label} hint={hint} value={selected?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={option === selected}
                label={option.label}
                color={option === selected ? 'accent' : 'text'}
                accessory={option === selected && <Icon icon={Check} color="accent" />}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
