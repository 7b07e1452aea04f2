import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { WebViewEngineHost } from './src/adapters/phone/base/WebViewEngineHost';
import { createPhonePorts } from './src/adapters/phone/createPhonePorts';
import { createFlows } from './src/flows/createFlows';
import { App } from './src/ui/shell/App';

const flows = createFlows(createPhonePorts());

void SplashScreen.preventAutoHideAsync();
flows.store.sub(flows.startupStateAtom, () => {
  if (flows.store.get(flows.startupStateAtom) !== 'starting') SplashScreen.hide();
});

registerRootComponent(() => createElement(App, { flows, engineHost: WebViewEngineHost }));
