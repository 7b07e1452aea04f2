import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'hint' | 'icon' | 'isDisabled'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<Toggle isOn={value} />}
    />
  );
}
