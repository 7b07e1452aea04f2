import { setImmediate } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildWorkout } from '../../../test/builders/buildWorkout';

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

test('a thumbnail waits for the first picture of the preview', async () => {
  const uploadStoryboard = vi.spyOn(engines.background, 'uploadStoryboard');
  void editor.thumbnails.requestThumbnail(
    store.get(editor.projectAtom),
    'poster',
    new AbortController().signal,
  );
  await setImmediate();
  expect(uploadStoryboard).not.toHaveBeenCalled();
  emitEvent('previewStatus', { state: 'refining' });
  await setImmediate();
  expect(uploadStoryboard).toHaveBeenCalledOnce();
});

test('a thumbnail that is aborted while it waits for the preview resolves to null', async () => {
  const controller = new AbortController();
  const uri = editor.thumbnails.requestThumbnail(store.get(editor.projectAtom), 'poster', controller.signal);
  await setImmediate();
  controller.abort();
  expect(await uri).toBeNull();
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
  expect((await takeParameters('loadPreview')).map(({ camera }) => camera.distanceBias)).toEqual([0.1, 0.4]);
});

test('an edit that leaves the route alone does not send it again', async () => {
  editor.applyEdit((project) => ({ ...project, title: 'New' }));
  expect(await takeParameters('putRoutes')).toEqual([]);
});

test('a page that replaces a crashed one gets the storyboard and then the playhead', async () => {
  editor.preview.seek(12);
  endpoint.detach();
  attachPage();
  await setImmediate();
  expect(requests.filter(({ method }) => method.endsWith('Preview'))).toMatchObject([
    { method: 'loadPreview' },
    { method: 'seekPreview', parameter: 12 },
    { method: 'pausePreview' },
  ]);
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
