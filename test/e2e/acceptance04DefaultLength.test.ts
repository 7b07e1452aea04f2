import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';

test('Acceptance check 4: Default length', async () => {
  const app = await launchApp();
  await app.openProject(buildWorkout({ sport: 'ride', durationS: 3600, intervalS: 5 }));
  await app.pressButton('Make Video');

  // 60 minutes at 60x, plus the 3 s intro and the 5 s outro.
  const estimate = app.page.getByRole('group', { name: /^Video length/ });
  expect(await estimate.getAttribute('aria-label')).toBe('Video length: 1:08');
});
