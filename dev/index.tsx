import { registerRootComponent } from 'expo';
import { createFlows } from '../src/flows/createFlows';
import { App } from '../src/ui/shell/App';
import type { DevConfig } from './DevConfig';
import { IframeEngineHost } from './IframeEngineHost';
import { DevPanel } from './panel/DevPanel';
import { createStandIns } from './standIns/createStandIns';

async function startApp(): Promise<void> {
  const config = (await (await fetch('/config.json')).json()) as DevConfig;
  const { ports, controls, panels } = await createStandIns(config);
  const flows = createFlows(ports);
  Object.assign(window, { standIns: controls, flows });
  // On a phone, a double tap or a drag selects no text outside a field.
  document.body.style.userSelect = 'none';

  registerRootComponent(() => (
    <>
      <App flows={flows} engineHost={IframeEngineHost} />
      <DevPanel panels={panels} />
    </>
  ));
}

void startApp();
