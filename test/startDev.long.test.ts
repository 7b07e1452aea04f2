import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../dev/headless/launchChromium';

/** Starts `npm run dev`'s script and resolves to the address that it prints. */
function startDevServer(): Promise<string> {
  const server = spawn(process.execPath, ['--import', 'tsx', 'scripts/startDev.ts'], {
    env: { ...process.env, EXPO_PUBLIC_MAP_PROVIDER: '', EXPO_PUBLIC_MAPBOX_TOKEN: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void server.kill());
  return new Promise((resolve, reject) => {
    server.on('exit', (exitCode) => reject(new Error(`startDev exited with code ${exitCode}`)));
    createInterface(server.stdout).on('line', (line) => {
      if (line.startsWith('Open ')) resolve(line.slice('Open '.length));
    });
  });
}

test('the dev server shows the app beside its panel, and serves it again after "Kill the app"', async () => {
  const [url, browser] = await Promise.all([startDevServer(), launchChromium()]);
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(200_000);
  const phone = page.frameLocator('#phone iframe');
  await page.goto(url);
  await phone.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Kill the app' }).click();

  await phone.getByRole('button', { name: 'Try sample' }).waitFor();
  expect(await page.getByRole('button', { name: 'Kill the app' }).count()).toBe(1);
});
