import type { ReactNode } from 'react';
import type { Observable } from '../standIns/createObservable';
import { useObservable } from './useObservable';

/** Its children are plain HTML elements, which phone.html styles. */
export function PanelSection({ title, children }: { readonly title: string; readonly children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function PanelSwitch({
  label,
  state,
}: {
  readonly label: string;
  readonly state: Observable<boolean>;
}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={useObservable(state)}
        onChange={(event) => state.set(event.target.checked)}
      />
    </label>
  );
}

interface PanelSelectProps<Value> {
  readonly label: string;
  readonly state: Observable<Value>;
  /** Each choice's value, by its label. */
  readonly choices: Readonly<Record<string, NoInfer<Value>>>;
}

export function PanelSelect<Value>({ label, state, choices }: PanelSelectProps<Value>) {
  const value = useObservable(state);
  const names = Object.keys(choices);
  return (
    <label>
      {label}
      <select
        value={names.find((name) => choices[name] === value)}
        onChange={(event) => state.set(choices[event.target.value] as Value)}
      >
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
