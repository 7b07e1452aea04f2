import { launchApp } from './launchApp';
import type { App } from './openApp';

export async function launchImportSheet(): Promise<App> {
  const app = await launchApp();
  await app.getButton('Import').first().click();
  return app;
}

export async function signInToWahoo(app: App, answer: 'Authorize' | 'Deny'): Promise<void> {
  await app.pressButton(/^Account sync/);
  await app.pressButton('Sign in with Wahoo');
  await app.page.frameLocator('iframe[title="Sign-in"]').getByRole('link', { name: answer }).click();
}
