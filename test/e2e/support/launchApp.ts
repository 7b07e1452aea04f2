import type { Browser } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { launchChromium } from '../../../dev/headless/launchChromium';
import { openApp, type App, type AppOptions } from './openApp';

let browser: Promise<Browser> | undefined;

afterAll(async () => {
  await (await browser)?.close();
});

/** `openApp` for a test. The app closes with the test, and any entry left in `app.errors` fails it. */
export async function launchApp(options?: AppOptions): Promise<App> {
  browser ??= launchChromium();
  const app = await openApp(await browser, options);
  onTestFinished(async () => {
    const errors = [...app.errors];
    await app.close();
    expect(errors).toEqual([]);
  });
  return app;
}
