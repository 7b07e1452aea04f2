import { expect, test, vi } from 'vitest';
import { attachScriptedEngine } from '../../../test/builders/attachScriptedEngine';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildOwnSong } from '../../../test/builders/buildSong';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { fail, succeed } from '../../core/basics/Result';
import { createMusicFlow } from './createMusicFlow';

async function setUpEditor(fileOverrides = {}) {
  const file = {
    name: 'Victory lap.MP3',
    sizeBytes: 3,
    readBytes: vi.fn(async () => new Uint8Array(3)),
    ...fileOverrides,
  };
  const { ports } = await buildBasePorts();
  const context = await buildFlowContext({ ...ports, filePicker: { pickFiles: async () => [file] } });
  const engine = attachScriptedEngine(context.engines.background);
  engine.replies.analyzeSong = succeed(buildOwnSong().analysis);
  const openNewProject = async () =>
    context.editor.openProject(
      (await context.library.addProject(buildWorkout({ durationS: 600 }), { title: 'Run' })).value,
    );
  await openNewProject();
  return {
    file,
    engine,
    openNewProject,
    flow: createMusicFlow(context),
    getMusic: () => context.store.get(context.editor.projectAtom).music,
    getNoticeKey: () => context.store.get(context.notices.noticeAtom)?.messageKey,
  };
}

test("a picked song becomes the project's music, named after its file", async () => {
  const { flow, getMusic } = await setUpEditor();
  await flow.pickSong();
  expect(getMusic()).toMatchObject({
    kind: 'own',
    name: 'Victory lap',
    startS: 0,
    analysis: { tempoBpm: 120 },
  });
});

test('a song that cannot be decoded is reported and changes nothing', async () => {
  const { flow, engine, getMusic, getNoticeKey } = await setUpEditor();
  engine.replies.analyzeSong = fail({ kind: 'unreadable' });
  await flow.pickSong();
  expect([getNoticeKey(), getMusic().kind]).toEqual(['music.failure.unreadable', 'bundled']);
});

test.each([
  { name: 'an empty file', readBytes: async () => new Uint8Array() },
  { name: 'a file that the system cannot deliver', readBytes: () => Promise.reject(new Error('no access')) },
])('$name is reported as unreadable', async ({ readBytes }) => {
  const { flow, getNoticeKey } = await setUpEditor({ readBytes });
  await flow.pickSong();
  expect(getNoticeKey()).toBe('music.failure.unreadable');
});

test('a file over 100 MB is refused without being read', async () => {
  const { flow, file, getNoticeKey } = await setUpEditor({ sizeBytes: 100_000_001 });
  await flow.pickSong();
  expect(getNoticeKey()).toBe('music.failure.tooLarge');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  { name: 'the user cancels', interrupt: ({ flow }) => flow.cancelImport() },
  {
    name: 'the user chooses a track',
    interrupt: ({ flow }) => flow.chooseMusic({ kind: 'bundled', trackId: 'drift' }),
  },
  { name: 'another project opens', interrupt: ({ openNewProject }) => openNewProject() },
])('a song is dropped when $name while it is read', async ({ interrupt }) => {
  const editor = await setUpEditor();
  editor.file.readBytes.mockImplementation(async () => {
    await interrupt(editor);
    return new Uint8Array(3);
  });
  await editor.flow.pickSong();
  expect(editor.getMusic().kind).toBe('bundled');
});
