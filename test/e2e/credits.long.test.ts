import { expect, test } from 'vitest';
import { launchApp } from './support/launchApp';

test('the credits show the whole LGPL for the FFmpeg code in the AAC encoder', async () => {
  const app = await launchApp();
  for (const name of ['Settings', 'Licences and credits', /^FFmpeg/]) await app.pressButton(name);
  expect(await app.page.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE/).textContent()).toMatch(
    /Version 2\.1, February 1999.*END OF TERMS AND CONDITIONS/s,
  );
});
