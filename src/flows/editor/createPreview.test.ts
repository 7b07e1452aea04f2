import { setImmediate } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { attachScriptedEngine } from '../../../test/builders/attachScriptedEngine';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { setMusic } from '../../core/project/musicEdits';

const run = buildWorkout({ durationS: 1800 });

let device, store, editor, engines, endpoint, requests;

const emitEvent = (name, payload) =>
  endpoint.receiveMessage(JSON.stringify({ type: 'event', name, payload }));

/** Attaches a page that acknowledges every request. */
function attachPage() {
  requests = [];
  endpoint.attach((text) => {
    const request = JSON.parse(text);
    requests.push(request);
    queueMicrotask(() =>
      endpoint.receiveMessage(JSON.stringify({ type: 'reply', requestId: request.requestId })),
    );
  });
  emitEvent('ready', {});
}

/** The parameters sent for `method` since the last call, once every pending promise has settled. */
async function takeParameters(method) {
  await setImmediate();
  return requests
    .splice(0)
    .filter((request) => request.method === method)
    .map(({ parameter }) => parameter);
}

beforeEach(async () => {
  const base = await buildBasePorts();
  const context = await buildFlowContext({
    ...base.ports,
    bundledAssets: { readAsset: async () => Uint8Array.of(0) },
  });
  ({ store, editor, engines } = context);
  ({ device } = base);
  ({ endpoint } = context.engines.preview);
  await editor.openProject((await context.library.addProject(run, { title: 'Run' })).value);
  attachPage();
  await takeParameters('loadPreview');
});

const loadThumbnail = (signal = new AbortController().signal) =>
  editor.getThumbnail(store.get(editor.projectAtom), 'poster', 'frame').loadUri(signal);

test('a thumbnail waits for the first picture of the preview', async () => {
  void loadThumbnail();
  expect(await takeParameters('renderStill')).toHaveLength(0);
  emitEvent('previewStatus', { state: 'refining' });
  expect(await takeParameters('renderStill')).toHaveLength(1);
});

test('a thumbnail that is aborted while it waits for the preview resolves to null', async () => {
  const controller = new AbortController();
  const uri = loadThumbnail(controller.signal);
  await setImmediate();
  controller.abort();
  expect(await uri).toBeNull();
});

test('during playback a thumbnail is drawn by the background engine', async () => {
  const background = attachScriptedEngine(engines.background);
  emitEvent('previewStatus', { state: 'refining' });
  editor.preview.play();
  await loadThumbnail();
  expect(background.requests.at(-1).method).toBe('renderStill');
});

test('a thumbnail of other routes is drawn by the background engine', async () => {
  const background = attachScriptedEngine(engines.background);
  emitEvent('previewStatus', { state: 'refining' });
  const variant = { ...store.get(editor.projectAtom), privacyM: 500 };
  await editor.getThumbnail(variant, 'poster', 'frame').loadUri(new AbortController().signal);
  expect(background.requests.at(-1).method).toBe('renderStill');
});

test('the music is sent only after the picture is sharp', async () => {
  editor.applyEdit(setMusic({ kind: 'bundled', trackId: 'drift' }));
  expect(await takeParameters('putAsset')).toEqual([]);
  emitEvent('previewStatus', { state: 'sharp' });
  const { assetId } = store.get(editor.storyboardAtom).soundtrack;
  expect(await takeParameters('putAsset')).toMatchObject([{ assetId }]);
});

test.each(['refining', 'sharp'])('playing a %s preview adds the music to it', async (state) => {
  emitEvent('previewStatus', { state });
  await setImmediate();
  editor.preview.play();
  const { storyboard } = (await takeParameters('loadPreview')).at(-1);
  expect(storyboard.soundtrack).toEqual(store.get(editor.storyboardAtom).soundtrack);
});

test('resuming does not load the storyboard again', async () => {
  editor.preview.play();
  await setImmediate();
  editor.preview.pause();
  await takeParameters('loadPreview');
  editor.preview.play();
  expect(await takeParameters('loadPreview')).toEqual([]);
});

test('a scrub during playback pauses before its second seek', async () => {
  editor.preview.play();
  await takeParameters('playPreview');
  editor.preview.seek(1);
  editor.preview.pause();
  editor.preview.seek(2);
  await setImmediate();
  expect(requests.map(({ method }) => method)).toEqual(['seekPreview', 'pausePreview', 'seekPreview']);
});

test('an edit and its seek are one message', async () => {
  editor.applyEdit((project) => ({ ...project, title: 'New' }), { seekTo: () => 7 });
  await setImmediate();
  expect(requests).toMatchObject([{ method: 'loadPreview', parameter: { videoS: 7 } }]);
});

test('the preview is loading again after a change of map style', () => {
  emitEvent('previewStatus', { state: 'sharp' });
  editor.applyEdit((project) => ({ ...project, mapStyle: 'dark' }));
  expect(store.get(editor.preview.statusAtom)).toEqual({ state: 'loading' });
});

test('a fast scrub sends only its first and last positions', async () => {
  for (let videoS = 1; videoS <= 20; videoS++) editor.preview.seek(videoS);
  expect(await takeParameters('seekPreview')).toEqual([1, 20]);
});

test('a fast drag sends only its first and last storyboards', async () => {
  for (const cameraDistance of [0.1, 0.2, 0.3, 0.4])
    editor.applyEdit((project) => ({ ...project, cameraDistance }));
  const loads = await takeParameters('loadPreview');
  expect(loads.map(({ storyboard }) => storyboard.camera.distanceBias)).toEqual([0.1, 0.4]);
});

test('an edit that leaves the route alone does not send it again', async () => {
  editor.applyEdit((project) => ({ ...project, title: 'New' }));
  expect(await takeParameters('putRoutes')).toEqual([]);
});

test('a page that replaces a crashed one gets the storyboard and the playhead', async () => {
  editor.preview.seek(12);
  endpoint.detach();
  attachPage();
  expect(await takeParameters('loadPreview')).toMatchObject([{ videoS: 12 }]);
});

test('a late time report does not undo a pause', async () => {
  editor.preview.play();
  await setImmediate();
  editor.preview.pause();
  emitEvent('previewTime', { videoS: 3, isPlaying: true });
  expect(store.get(editor.preview.isPlayingAtom)).toBe(false);
});

test('play at the end starts from the beginning', () => {
  editor.preview.seek(Infinity);
  editor.preview.play();
  expect(store.get(editor.preview.timeAtom)).toBe(0);
});

test('an edit that shortens the video keeps the playhead inside it', () => {
  editor.preview.seek(30);
  editor.applyEdit((project) => ({ ...project, lengthMode: 'fixed', fixedS: 15 }));
  expect(store.get(editor.preview.timeAtom)).toBe(15);
});

test('a preview that failed offline reloads when the connection returns', async () => {
  device.isAirplaneMode.set(true);
  emitEvent('previewStatus', { state: 'failed', failure: { kind: 'offline' } });
  device.isAirplaneMode.set(false);
  expect(await takeParameters('loadPreview')).toHaveLength(1);
});
