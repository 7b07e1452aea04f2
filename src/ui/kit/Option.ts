import type { IconComponent } from './Icon';

/** One of several exclusive choices. */
export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconComponent;
  /** Shows the Pro badge. The option can still be chosen. */
  readonly isLocked?: boolean;
  readonly isDisabled?: boolean;
}

export interface ChoiceProps<Value, Entry = Option<Value>> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly Entry[];
  readonly value: NoInfer<Value> | null;
  readonly onChange: (value: NoInfer<Value>) => void;
}
