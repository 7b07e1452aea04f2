import type { WahooCommand, WahooCondition } from '../../../test/wahooServer/WahooControl';
import { PanelSection, PanelSelect } from '../../panel/controls';
import type { Observable } from '../createObservable';
import type { HealthAnswer } from './createHealthStoreStandIn';

export interface ImportControls {
  readonly shareFiles: (files: readonly File[]) => Promise<void>;
  readonly relaunchWithFiles: (files: readonly File[]) => Promise<void>;
  readonly healthAnswer: Observable<HealthAnswer>;
  readonly wahooCondition: Observable<WahooCondition>;
  readonly sendWahooCommand: (command: WahooCommand) => Promise<void>;
}

const HEALTH_CHOICES = {
  Allows: 'granted',
  Denies: 'healthDenied',
  'Denies the route': 'routeDenied',
  'Has no workouts': 'empty',
  'Is not installed': 'healthUnavailable',
} as const;

const WAHOO_CHOICES = {
  Answers: 'normal',
  'Has no workouts': 'empty',
  'Is rate limited': 'rateLimited',
  'Is down': 'down',
} as const;

function FileInput({
  label,
  onPick,
}: {
  readonly label: string;
  readonly onPick: ImportControls['shareFiles'];
}) {
  return (
    <label>
      {label}
      <input
        type="file"
        multiple
        onChange={({ target }) => {
          void onPick(Array.from(target.files ?? []));
          target.value = '';
        }}
      />
    </label>
  );
}

export function ImportPanel({ controls }: { readonly controls: ImportControls }) {
  return (
    <PanelSection title="Import sources">
      <FileInput label="Share files to the app" onPick={controls.shareFiles} />
      <FileInput label="Launch the app with files" onPick={controls.relaunchWithFiles} />
      <PanelSelect label="Health store" state={controls.healthAnswer} choices={HEALTH_CHOICES} />
      <PanelSelect label="Wahoo" state={controls.wahooCondition} choices={WAHOO_CHOICES} />
      <button onClick={() => void controls.sendWahooCommand({ tokens: 'expire' })}>
        Expire the Wahoo token
      </button>
      <button onClick={() => void controls.sendWahooCommand({ tokens: 'revoke' })}>
        Revoke Wahoo access
      </button>
    </PanelSection>
  );
}
