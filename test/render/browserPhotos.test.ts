import { afterAll, beforeAll } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { servePage } from '../../dev/headless/servePage';
import { buildEnginePage } from '../../scripts/buildEnginePage';
import { describePhotosContract } from '../contracts/describePhotosContract';

let browser, server, page;

beforeAll(async () => {
  server = await servePage(await buildEnginePage('test/render/browserPhotosPage.ts'));
  browser = await launchChromium();
  // The stand-in runs in the app's page, which does not have the engine's content security policy.
  page = await browser.newPage({ bypassCSP: true });
  await page.goto(server.url);
});

afterAll(async () => {
  await browser?.close();
  server?.close();
});

describePhotosContract('the browser stand-in', {
  async pickFiles(files) {
    const chooser = page.waitForEvent('filechooser');
    const picked = page.evaluate(() => window.photos.pickPhotos(5));
    await (
      await chooser
    ).setFiles(files.map((buffer, index) => ({ name: `photo${index}`, mimeType: 'image/jpeg', buffer })));
    return picked;
  },
  encodeJpeg: (...parameters) => page.evaluate((values) => window.photos.encodeJpeg(...values), parameters),
});
