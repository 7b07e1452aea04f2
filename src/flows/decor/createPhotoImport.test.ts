import { expect, test, vi } from 'vitest';
import { buildDecorFlow } from '../../../test/builders/buildDecorFlow';
import { fail, succeed } from '../../core/basics/Result';

const UNREADABLE = fail({ kind: 'unreadable' });
const JPEG = succeed(new Uint8Array(100));

function buildPicked(overrides = {}) {
  return succeed({
    uri: 'file:///photo.heic',
    widthPx: 4000,
    heightPx: 3000,
    exifDateTime: '2026:06:14 09:10:00',
    exifOffset: null,
    position: { latDeg: 1, lonDeg: 2 },
    ...overrides,
  });
}

async function buildImport(picked, choices = {}) {
  const photos = { pickPhotos: vi.fn(async () => picked), encodeJpeg: vi.fn(async () => JPEG) };
  const decor = await buildDecorFlow({ photos, choices });
  return { ...decor, ...decor.flow.photoImport, photos };
}

test('a photo is stored with its workout time and without its position', async () => {
  const { pickPhotos, getProject } = await buildImport([buildPicked()]);
  await pickPhotos();
  expect(getProject().photos).toEqual([
    {
      id: expect.any(String),
      assetId: expect.stringMatching(/^user:/),
      aspectRatio: 4 / 3,
      caption: '',
      workoutS: 600,
    },
  ]);
});

test('the empty second pick of a double tap does not discard the first', async () => {
  const { pickPhotos, photos, getProject } = await buildImport([]);
  photos.pickPhotos.mockResolvedValueOnce([buildPicked()]);
  await Promise.all([pickPhotos(), pickPhotos()]);
  expect(getProject().photos).toHaveLength(1);
});

test('photos that were picked for one project do not join the next', async () => {
  const { pickPhotos, photos, openNewProject, getProject } = await buildImport([]);
  photos.pickPhotos.mockImplementation(() => openNewProject().then(() => [buildPicked()]));
  await pickPhotos();
  expect(getProject().photos).toEqual([]);
});

test('one undo removes all the photos of an import', async () => {
  const { pickPhotos, editor, getProject } = await buildImport([buildPicked(), buildPicked()]);
  await pickPhotos();
  editor.undo();
  expect(getProject().photos).toEqual([]);
});

test('progress counts the photos and then ends', async () => {
  const { pickPhotos, store, progressAtom } = await buildImport([buildPicked(), buildPicked()]);
  const reports = [];
  store.sub(progressAtom, () => reports.push(store.get(progressAtom)));
  await pickPhotos();
  expect(reports).toEqual([{ doneCount: 0, totalCount: 2 }, { doneCount: 1, totalCount: 2 }, null]);
});

test('an unreadable photo is reported and changes nothing', async () => {
  const { pickPhotos, getProject, getNotice } = await buildImport([UNREADABLE]);
  const project = getProject();
  await pickPhotos();
  expect(getNotice().messageKey).toBe('decor.import.unreadable');
  expect(getProject()).toBe(project);
});

test('photos that cannot be opened or decoded do not stop the others', async () => {
  const { pickPhotos, photos, getProject, getNotice } = await buildImport([
    UNREADABLE,
    buildPicked(),
    buildPicked(),
  ]);
  photos.encodeJpeg.mockResolvedValueOnce(UNREADABLE);
  await pickPhotos();
  expect([getProject().photos.length, getNotice().parameters]).toEqual([1, { count: 2 }]);
});

test.each([
  { name: 'the user cancels', interrupt: ({ cancelImport }) => cancelImport() },
  { name: 'another project opens', interrupt: ({ openNewProject }) => openNewProject() },
])('copying stops and nothing is added when $name', async ({ interrupt }) => {
  const decor = await buildImport([buildPicked(), buildPicked()]);
  decor.photos.encodeJpeg.mockImplementation(async () => {
    await interrupt(decor);
    return JPEG;
  });
  await decor.pickPhotos();
  expect(decor.photos.encodeJpeg).toHaveBeenCalledOnce();
  expect(decor.getProject().photos).toEqual([]);
});

test('a full disk is reported and adds nothing', async () => {
  const { pickPhotos, device, getProject, getNotice } = await buildImport([buildPicked()]);
  device.freeBytes.set(0);
  await pickPhotos();
  expect([getNotice().messageKey, getProject().photos]).toEqual(['storage.full', []]);
});

test('on Free, the fourth photo is locked', async () => {
  const { pickPhotos, getItems } = await buildImport(Array(4).fill(buildPicked()));
  await pickPhotos();
  expect(getItems().map(({ isLocked }) => isLocked)).toEqual([false, false, false, true]);
});

test('of 31 photos, 30 are added and the limit is named', async () => {
  const { pickPhotos, getProject, getNotice } = await buildImport(Array(31).fill(buildPicked()));
  await pickPhotos();
  expect([getProject().photos.length, getNotice().messageKey]).toEqual([30, 'decor.import.limit']);
});

test('with 30 photos the picker does not open', async () => {
  const { pickPhotos, photos } = await buildImport(Array(30).fill(buildPicked()));
  await pickPhotos();
  await pickPhotos();
  expect(photos.pickPhotos).toHaveBeenCalledExactlyOnceWith(30);
});

test.each([
  ['spread', { exifDateTime: null }, {}],
  ['parked', {}, { trim: { startS: 900, endS: 1800 } }],
])('the user is told when a photo is %s', async (outcome, overrides, choices) => {
  const { pickPhotos, getNotice } = await buildImport([buildPicked(overrides)], choices);
  await pickPhotos();
  expect(getNotice().hintKey).toBe(`decor.import.${outcome}.hint`);
});

test('an import that ends while a text is being written leaves its sheet open', async () => {
  const { pickPhotos, flow, getSheetItem } = await buildImport([buildPicked()]);
  const importing = pickPhotos();
  flow.addDecoration('text');
  await importing;
  expect(getSheetItem().kind).toBe('text');
});

test('photos that a short video has no room for are kept, and the user is told', async () => {
  const { pickPhotos, getProject, getNotice } = await buildImport(Array(10).fill(buildPicked()), {
    fixedS: 10,
  });
  await pickPhotos();
  expect([getProject().photos.length, getNotice().hintKey]).toEqual([10, 'decor.parked.tooManyPhotos']);
});
