import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { servePage } from '../../dev/headless/servePage';
import { buildEnginePage, REPOSITORY_ROOT } from '../../scripts/buildEnginePage';
import { getAssetPath } from '../../src/core/basics/AssetId';
import { createEngineClient } from '../../src/flows/engineClient/createEngineClient';
import { startWebDriver } from './startWebDriver';

// WebKitGTK crashes unless a media element has initialized GStreamer before the first WebCodecs call.
const HOST_SCRIPT = `
  document.createElement('video').canPlayType('video/mp4');
  window.outbox = [];
  window.ReactNativeWebView = { postMessage: (text) => outbox.push(text) };`;

// WebDriver cannot push, so messages are exchanged by polling.
const EXCHANGE_SCRIPT = `
  const [messages, reply] = arguments;
  for (const data of messages) window.dispatchEvent(new MessageEvent('message', { data }));
  setTimeout(() => reply(outbox.splice(0)), 50);`;

/** Hosts the engine page in WebKitGTK, as an iOS WebView does. It needs a display. */
export async function openWebKitEngine(driverPath: string) {
  const html = (await buildEnginePage()).replace('<body>', `<body><script>${HOST_SCRIPT}</script>`);
  const [server, session] = await Promise.all([servePage(html), startWebDriver(driverPath)]);
  const client = createEngineClient((assetId) =>
    readFile(path.resolve(REPOSITORY_ROOT, getAssetPath(assetId))),
  );
  const pendingMessages: string[] = [];
  let isOpen = true;

  async function exchangeMessages() {
    await session.navigate(server.url);
    while (isOpen) {
      const replies = await session.executeAsync(EXCHANGE_SCRIPT, pendingMessages.splice(0));
      for (const text of replies) client.endpoint.receiveMessage(text);
    }
  }

  client.endpoint.attach((text) => pendingMessages.push(text));
  const exchange = exchangeMessages().finally(() => client.endpoint.detach());

  return {
    client,
    async close() {
      isOpen = false;
      server.close();
      await exchange.finally(session.close);
    },
  };
}
