import { expect, test, vi } from 'vitest';
import { attachScriptedEngine } from '../../../test/builders/attachScriptedEngine';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { DEFAULT_AVATAR } from '../../core/athlete/Avatar';
import { createBuilderPortrait } from '../../core/athlete/AvatarPortrait';
import { createBadgeCrop } from '../../core/athlete/BadgeCrop';
import { getAssetPath } from '../../core/basics/AssetId';
import { fail, succeed } from '../../core/basics/Result';
import { removeBadge, setMarker } from '../../core/project/athleteEdits';
import { createAthleteFlow } from './createAthleteFlow';

const PHOTO = { uri: 'file:///photo.jpg', widthPx: 400, heightPx: 300, position: { latDeg: 46, lonDeg: 9 } };
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

async function openEditor({ picked = [succeed(PHOTO)] } = {}) {
  const { ports, device } = await buildBasePorts();
  const photos = { pickPhotos: async () => picked, encodeJpeg: async () => succeed(JPEG_BYTES) };
  const context = await buildFlowContext({ ...ports, photos });
  const added = await context.library.addProject(buildWorkout({ durationS: 600, intervalS: 10 }), {
    title: 'Run',
  });
  await context.editor.openProject(added.value);
  const athlete = createAthleteFlow(context);
  return {
    ...context,
    device,
    athlete,
    saveBadge: (purpose) => athlete.saveBadge({ photo: PHOTO, purpose }, createBadgeCrop(PHOTO)),
    getProject: () => context.store.get(context.editor.projectAtom),
    getNoticeKey: () => context.store.get(context.notices.noticeAtom)?.messageKey,
  };
}

function buildPortrait(head) {
  return createBuilderPortrait(
    { kind: 'avatar3d', avatar: { ...DEFAULT_AVATAR, head }, badgeAssetId: null },
    'run',
    'head',
  );
}

const listShownHeads = ({ requests }) => requests.map(({ parameter }) => parameter.portrait.avatar.head);

test('a saved badge is stored and becomes the marker', async () => {
  const { saveBadge, getProject, ports } = await openEditor();
  await saveBadge('marker');
  expect(getProject().marker).toBe('photo');
  expect(await ports.files.readFile(getAssetPath(getProject().badgeAssetId))).toEqual(JPEG_BYTES);
});

test('a badge saved for the face keeps the avatar as the marker', async () => {
  const { saveBadge, getProject, editor } = await openEditor();
  editor.applyEdit(setMarker('avatar3d'));
  await saveBadge('face');
  expect(getProject()).toMatchObject({ marker: 'avatar3d', avatar: { face: 'photo' } });
});

test('removing the badge returns the photo marker to the dot', async () => {
  const { saveBadge, getProject, editor } = await openEditor();
  await saveBadge('marker');
  editor.applyEdit(removeBadge());
  expect(getProject()).toMatchObject({ marker: 'dot', badgeAssetId: null });
});

test('a full disk is reported and leaves the project unchanged', async () => {
  const { saveBadge, getProject, getNoticeKey, device } = await openEditor();
  device.freeBytes.set(0);
  expect(await saveBadge('marker')).toBe(false);
  expect(getNoticeKey()).toBe('storage.full');
  expect(getProject()).toMatchObject({ marker: 'dot', badgeAssetId: null });
});

test("a picked photo's position is dropped", async () => {
  const { athlete } = await openEditor();
  expect(await athlete.pickBadgePhoto()).toEqual({ ...PHOTO, position: null });
});

test.each([
  {
    name: 'an unreadable photo',
    picked: [fail({ kind: 'unreadable' })],
    noticeKey: 'athlete.photo.unreadable',
  },
  { name: 'a cancelled picker', picked: [], noticeKey: undefined },
])('$name gives no photo and the notice $noticeKey', async ({ picked, noticeKey }) => {
  const { athlete, getNoticeKey } = await openEditor({ picked });
  expect(await athlete.pickBadgePhoto()).toBeNull();
  expect(getNoticeKey()).toBe(noticeKey);
});

test('a burst of choices sends only the first and the last portrait', async () => {
  const { athlete, engines } = await openEditor();
  const engine = attachScriptedEngine(engines.avatar);
  for (const head of ['cat', 'bear', 'fox']) athlete.stage.showPortrait(buildPortrait(head), '#000000');
  await vi.waitFor(() => expect(listShownHeads(engine)).toEqual(['cat', 'fox']));
});

test('a new engine page receives the portrait again', async () => {
  const { athlete, engines, store } = await openEditor();
  const engine = attachScriptedEngine(engines.avatar);
  athlete.stage.showPortrait(buildPortrait('fox'), '#000000');
  await vi.waitUntil(() => store.get(athlete.stage.statusAtom) === 'ready');
  engine.loadPage();
  await vi.waitFor(() => expect(listShownHeads(engine)).toEqual(['fox', 'fox']));
});
