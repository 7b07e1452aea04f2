import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';
import { listAccessibilityViolations } from './support/listAccessibilityViolations';

const run = buildWorkout({ durationS: 600 });
const SMALL_PHONE = { width: 320, height: 568 };

async function expectAccessible(app, screenName) {
  expect.soft(await listAccessibilityViolations(app.page), screenName).toEqual([]);
}

/** Presses each button in turn, and scans what it opens. */
async function scanJourney(app, buttonNames) {
  for (const name of buttonNames) {
    await app.getButton(name).last().click();
    if (!['Back', 'Close', 'Cancel'].includes(name)) await expectAccessible(app, `after "${name}"`);
  }
}

test('the Library, the Import sheet and Settings have no serious accessibility violation', async () => {
  const app = await launchApp(SMALL_PHONE);
  await expectAccessible(app, 'empty Library');
  await scanJourney(app, [
    'Import',
    'Close',
    'Settings',
    /^App language/,
    'Close',
    /^Get Flyover Pro/,
    'Close',
  ]);
  await scanJourney(app, ['How your data is used', 'Back', 'Licences and credits', 'Back', 'Back']);
  await app.addProject(run);
  await expectAccessible(app, 'Library');
  await scanJourney(app, [/^More options/, 'Delete project']);
});

test('the editor and its tabs have no serious accessibility violation', async () => {
  const app = await launchApp(SMALL_PHONE);
  await app.openProject(run);
  await expectAccessible(app, 'Simple');
  await scanJourney(app, [/edit title/, 'Close']);
  for (const tab of ['Camera', 'Me', 'Theme', 'Decor', 'Stats', 'Music', 'Route']) {
    await app.openTab(tab);
    await expectAccessible(app, tab);
  }
  await scanJourney(app, ['Make Video']);
});
