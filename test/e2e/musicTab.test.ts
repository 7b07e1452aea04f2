import { expect, test } from 'vitest';
import { buildDrumBeat } from '../builders/buildSong';
import { buildSongFile } from '../builders/buildSongFile';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';

async function pickSong({ page }, name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('radio', { name: 'Your song' }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('after an unreadable file, the user adds their own song with a start point and a volume', async () => {
  const app = await launchApp();
  await app.openProject(buildWorkout({ durationS: 600 }));
  await app.openTab('Music');

  await pickSong(app, 'Notes.mp3', Buffer.from('not a song'));
  await app.page.getByText('Couldn’t read this song').waitFor();

  await pickSong(app, 'Victory lap.wav', await buildSongFile('wav', buildDrumBeat(100), 20));
  await app.page.getByText('0:20 · 100 bpm').waitFor();
  await app.setSlider('Start at', 0.25);
  await app.setSlider('Volume', 0.5);

  await expect
    .poll(app.getProject)
    .toMatchObject({ music: { name: 'Victory lap', startS: 5 }, musicVolume: 0.5 });
});
