import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { getAssetPath } from '../../src/core/basics/AssetId';
import { createEngineClient } from '../../src/flows/engineClient/createEngineClient';
import type { EngineClient } from '../../src/flows/engineClient/EngineClient';
import { buildEnginePage, REPOSITORY_ROOT } from '../../scripts/buildEnginePage';
import { servePage } from './servePage';

export interface HeadlessEngine {
  readonly client: EngineClient;
  readonly page: Page;
  close(): Promise<void>;
}

export interface HeadlessEngineOptions {
  /** By default a new client that reads every asset from disk, so `user:/absolute/path.jpg` names a local file. */
  readonly client?: EngineClient;
  /** JavaScript that runs before the engine's own script. */
  readonly initScript?: string;
}

const WEBVIEW_BRIDGE_SCRIPT =
  'window.ReactNativeWebView = { postMessage: (text) => void window.postToHost(text) };';

/** Hosts the engine page as a WebView does, in a new browser context whose tile cache is empty. */
export async function openHeadlessEngine(
  browser: Browser,
  options: HeadlessEngineOptions = {},
): Promise<HeadlessEngine> {
  const client =
    options.client ??
    createEngineClient((assetId) => readFile(path.resolve(REPOSITORY_ROOT, getAssetPath(assetId))));
  const server = await servePage(await buildEnginePage());
  const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
  page.on('pageerror', (error) => console.error('engine:', error));
  page.on('console', (message) => {
    const isHttpStatus = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isHttpStatus) console.error('engine:', message.text());
  });
  page.on('crash', () => client.endpoint.detach());
  page.on('close', () => client.endpoint.detach());

  await page.exposeFunction('postToHost', (text: string) => client.endpoint.receiveMessage(text));
  await page.addInitScript(WEBVIEW_BRIDGE_SCRIPT + (options.initScript ?? ''));
  client.endpoint.attach((text) => {
    // Delivery fails only when the page is gone, which `detach` reports to the caller.
    page
      .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), text)
      .catch(() => undefined);
  });
  await page.goto(server.url);

  return {
    client,
    page,
    async close() {
      await page.context().close();
      server.close();
    },
  };
}
