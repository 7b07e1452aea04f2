import { expect, test } from 'vitest';
import { buildDecorFlow } from '../../../test/builders/buildDecorFlow';
import { getMidpointS } from '../../core/basics/intervals';
import { setFixedLength } from '../../core/project/lengthEdits';
import { excludeItems } from '../../core/project/parkedItems';

const PHOTO = { id: 'photo', assetId: 'user:assets/a.jpg', aspectRatio: 1, caption: '', workoutS: 400 };

async function buildWithEmoji(startS) {
  const decor = await buildDecorFlow();
  decor.editor.preview.seek(startS);
  decor.flow.addDecoration('emoji');
  return decor;
}

test('a new emoji starts at the playhead and opens its sheet', async () => {
  const { getSheetItem } = await buildWithEmoji(40);
  expect(getSheetItem().clip).toEqual({ startS: 40, endS: 43 });
});

test('opening a sheet moves the preview to its item', async () => {
  const { flow, store, editor, getItems } = await buildWithEmoji(40);
  editor.preview.seek(5);
  flow.openSheet(getItems()[0].id);
  expect(store.get(editor.preview.timeAtom)).toBe(41.5);
});

test('a text that is left blank adds nothing, not even an undo step', async () => {
  const { flow, store, editor, getItems } = await buildDecorFlow();
  flow.addDecoration('text');
  flow.closeSheet();
  expect([getItems(), store.get(editor.canUndoAtom)]).toEqual([[], false]);
});

test('the sheet stays open while its text is typed, cleared and typed again', async () => {
  const { flow, store, getSheetItem } = await buildDecorFlow();
  flow.addDecoration('text');
  const contents = new Set();
  store.sub(flow.sheetItemAtom, () => contents.add(getSheetItem()?.decoration.content));
  for (const content of ['Up', '', 'Down']) flow.updateDecoration(getSheetItem().decoration, { content });
  expect([...contents]).toEqual(['Up', '', 'Down']);
});

test('a shorter video parks a decoration, and a longer one brings it back', async () => {
  const { editor, getItems } = await buildWithEmoji(40);
  editor.applyEdit(setFixedLength(30));
  expect(getItems()).toMatchObject([{ clip: null }]);
  editor.applyEdit(setFixedLength(50));
  expect(getItems()).toMatchObject([{ clip: { startS: 40 } }]);
});

test('parked emoji do not lock a new one', async () => {
  const { flow, editor, getSheetItem } = await buildWithEmoji(40);
  flow.addDecoration('emoji');
  editor.applyEdit(setFixedLength(30));
  flow.addDecoration('emoji');
  expect(getSheetItem().isLocked).toBe(false);
});

test('an excluded photo is parked until it is restored', async () => {
  const { flow, editor, getItems } = await buildDecorFlow({ choices: { photos: [PHOTO] } });
  const [{ clip }] = getItems();
  editor.applyEdit(excludeItems([PHOTO.id]));
  expect(getItems()).toMatchObject([{ clip: null, isExcluded: true }]);
  flow.restoreItem(getItems()[0]);
  expect(getItems()).toMatchObject([{ clip, isExcluded: false }]);
});

test('restoring a decoration that starts after the video moves it to the end of the flight', async () => {
  const { flow, editor, getItems } = await buildWithEmoji(40);
  editor.applyEdit(setFixedLength(30));
  flow.restoreItem(getItems()[0]);
  expect(getItems()).toMatchObject([{ clip: { startS: 22, endS: 25 } }]);
});

test('undo restores a deleted item', async () => {
  const { flow, editor, getItems } = await buildWithEmoji(40);
  const items = getItems();
  flow.deleteItem(items[0]);
  expect(getItems()).toEqual([]);
  editor.undo();
  expect(getItems()).toEqual(items);
});

test("another project does not inherit the sheet's blank text", async () => {
  const { flow, openNewProject, getSheetItem } = await buildDecorFlow();
  flow.addDecoration('text');
  await openNewProject();
  expect(getSheetItem()).toBeNull();
});

test.each([8, 30, 50])('a photo dropped at %s s shows there', async (videoS) => {
  const { flow, getItems } = await buildDecorFlow({ choices: { photos: [PHOTO], music: { kind: 'none' } } });
  flow.setClip(getItems()[0], { startS: videoS - 1, endS: videoS + 1 });
  expect(Math.abs(getMidpointS(getItems()[0].clip) - videoS)).toBeLessThan(0.1);
});

test('a photo inside the privacy zone shows without a pin', async () => {
  const { getItems } = await buildDecorFlow({ choices: { photos: [{ ...PHOTO, workoutS: 10 }] } });
  expect(getItems()).toMatchObject([{ clip: { startS: expect.any(Number) }, hasPin: false }]);
});
