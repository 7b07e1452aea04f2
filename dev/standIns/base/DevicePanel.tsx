import { createPortal } from 'react-dom';
import { killEngines } from '../../IframeEngineHost';
import { claimPageSlot } from '../../panel/claimPageSlot';
import { PanelSection, PanelSelect, PanelSwitch } from '../../panel/controls';
import { useObservable } from '../../panel/useObservable';
import { AMPLE_FREE_BYTES, type DeviceState } from './DeviceState';

const STORAGE_CHOICES = {
  'Plenty of room': AMPLE_FREE_BYTES,
  'No room for a video': 200_000,
  'Completely full': 0,
};

const homeScreenSlot = claimPageSlot('home-screen');

async function reinstallApp(): Promise<void> {
  localStorage.clear();
  // Each deletion waits for the open connections, which the reload closes.
  for (const { name } of await indexedDB.databases()) if (name) indexedDB.deleteDatabase(name);
  location.reload();
}

interface DevicePanelProps {
  readonly device: DeviceState;
  readonly onAirplaneModeChange: (isOn: boolean) => Promise<void>;
}

export function DevicePanel({ device, onAirplaneModeChange }: DevicePanelProps) {
  const isInBackground = useObservable(device.appState) === 'background';
  const lastUrl = useObservable(device.openedUrls).at(-1);
  const homeScreen = (
    <div className="home-screen">
      <p>The app is in the background.</p>
      <button onClick={() => device.appState.set('active')}>Return to the app</button>
    </div>
  );
  return (
    <PanelSection title="Phone">
      <button disabled={isInBackground} onClick={() => device.appState.set('background')}>
        Go to the home screen
      </button>
      <button onClick={() => location.reload()}>Kill the app</button>
      <button onClick={killEngines}>Kill the engine</button>
      <button onClick={() => void onAirplaneModeChange(false).then(reinstallApp)}>Erase and reinstall</button>
      <PanelSwitch
        label="Airplane mode"
        state={{ ...device.isAirplaneMode, set: (isOn) => void onAirplaneModeChange(isOn) }}
      />
      <PanelSelect label="Storage" state={device.freeBytes} choices={STORAGE_CHOICES} />
      {lastUrl && <p>The app opened {lastUrl}</p>}
      {isInBackground && homeScreenSlot && createPortal(homeScreen, homeScreenSlot)}
    </PanelSection>
  );
}
