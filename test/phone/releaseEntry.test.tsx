import { getClient } from '@sentry/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { buildFit } from '../builders/buildFit';
import { buildGpx } from '../builders/buildGpx';
import { buildTcx } from '../builders/buildTcx';
import {
  findButton,
  findText,
  importFile,
  pressButton,
  renderReleaseApp,
  startExport,
} from './support/releaseApp';

const RECORDING = { intervalS: 10 };

const consoleError = jest.spyOn(console, 'error');

beforeEach(renderReleaseApp);
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('a new install shows the empty Library', async () => {
  expect(await findText('Import your first workout')).toBeOnTheScreen();
});

test.each([
  ['run.gpx', buildGpx],
  ['run.tcx', buildTcx],
  ['run.fit', buildFit],
])('%s opens in the editor', async (name, buildFile) => {
  await importFile(name, buildFile(RECORDING));
  expect(await findButton('Make Video')).toBeOnTheScreen();
});

test('an unreadable file is refused', async () => {
  await importFile('notes.txt', Uint8Array.of(1, 2, 3));
  expect(await findText(/Couldn.t read this file/)).toBeOnTheScreen();
});

test('every tab of the Advanced editor renders', async () => {
  await importFile('run.gpx', buildGpx(RECORDING));
  await findButton('Make Video');
  await fireEvent.press(screen.getByRole('switch', { name: 'Advanced' }));
  for (const name of ['Camera', 'Me', 'Theme', 'Decor', 'Stats', 'Music', 'Route']) {
    await fireEvent.press(screen.getByRole('tab', { name }));
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});

test('Settings renders', async () => {
  await pressButton('Settings');
  expect(await findText('Send crash reports')).toBeOnTheScreen();
});

test("an export saves the engine's output to the gallery", async () => {
  await importFile('run.gpx', buildGpx(RECORDING));
  await startExport();
  await waitFor(() => expect(Asset.create).toHaveBeenCalled());
  const [[videoUri]] = jest.mocked(Asset.create).mock.calls;
  expect(await new File(videoUri).text()).toBe('video');
});

test('Sentry does not start without a DSN', () => {
  expect(getClient()).toBeUndefined();
});
