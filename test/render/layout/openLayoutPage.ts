import { readFile } from 'node:fs/promises';
import type { Browser, Page } from 'playwright-core';
import { buildEnginePage } from '../../../scripts/buildEnginePage';
import { getAssetPath } from '../../../src/core/basics/AssetId';
import { FONTS } from '../../../src/core/overlay/text/fonts';

/** A new page with the functions of layoutPage.ts, every font loaded and every cache empty. */
export async function openLayoutPage(browser: Browser): Promise<Page> {
  const page = await browser.newPage();
  await page.setContent(await buildEnginePage('test/render/layout/layoutPage.ts'));
  const fonts = Object.values(FONTS).map(async ({ assetId }) => [
    assetId,
    await readFile(getAssetPath(assetId), 'base64'),
  ]);
  await page.evaluate((files) => window.loadFonts(files), Object.fromEntries(await Promise.all(fonts)));
  return page;
}
