// The entry for a development build: the phone's real adapters, with the tile stand-in and the local titles.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { WebViewEngineHost } from '../../src/adapters/phone/base/WebViewEngineHost';
import { createPhonePorts } from '../../src/adapters/phone/createPhonePorts';
import { createFlows } from '../../src/flows/createFlows';
import type { EngineHostProps } from '../../src/ports/EngineEndpoint';
import { App } from '../../src/ui/shell/App';
import { createStandInProvider } from '../../test/tileServer/createStandInProvider';
import { localTitleSource } from '../titles/localTitleSource';
import { TILE_PORT } from './tilePort';

// The stand-in runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const flows = createFlows({
  ...createPhonePorts(),
  mapProvider: createStandInProvider(`http://${hostname}:${TILE_PORT}`),
  titleSource: localTitleSource,
});

/** An https page may not fetch the stand-in's http tiles. `http://localhost` is a secure context too. */
function EngineHost({ endpoint }: EngineHostProps) {
  return <WebViewEngineHost endpoint={endpoint} baseUrl="http://localhost/" />;
}

registerRootComponent(() => <App flows={flows} engineHost={EngineHost} />);
