import { beforeEach, expect, test, vi } from 'vitest';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { addCrewMember } from '../../core/project/crewEdits';

const run = buildWorkout({ durationS: 900 });

let ports, device, store, library, editor, notices, projectId;

beforeEach(async () => {
  ({ ports, device } = await buildBasePorts());
  vi.spyOn(ports.system, 'getNowMs').mockReturnValue(0);
  ({ store, library, editor, notices } = await buildFlowContext(ports));
  projectId = (await library.addProject(run, { title: 'Run' })).value;
  await editor.openProject(projectId);
});

const changeProject = (changes, options?) =>
  editor.applyEdit((project) => ({ ...project, ...changes }), options);
const getProject = () => store.get(editor.projectAtom);
const readStoredProject = () => ports.storage.readProject(projectId);

async function failSave(changes) {
  device.freeBytes.set(0);
  changeProject(changes);
  await expect.poll(() => store.get(editor.hasSaveFailedAtom)).toBe(true);
}

test('an edit reaches the storyboard', () => {
  changeProject({ camera: 'orbit' });
  expect(store.get(editor.storyboardAtom).camera.mode).toBe('orbit');
});

test('a burst of edits is saved in two writes, the last with the final state', async () => {
  const writeProject = vi.spyOn(ports.storage, 'writeProject');
  for (let step = 1; step <= 50; step++) changeProject({ bib: String(step) });
  await expect.poll(readStoredProject).toMatchObject({ bib: '50' });
  expect(writeProject).toHaveBeenCalledTimes(2);
});

test('undo is saved like any edit', async () => {
  changeProject({ title: 'New' });
  await expect.poll(readStoredProject).toMatchObject({ title: 'New' });
  editor.undo();
  await expect.poll(readStoredProject).toMatchObject({ title: 'Run' });
});

test('redo restores an undone edit', () => {
  changeProject({ title: 'New' });
  editor.undo();
  editor.redo();
  expect(getProject().title).toBe('New');
});

test('an edit after undo ends redo', () => {
  changeProject({ title: 'New' });
  editor.undo();
  changeProject({ bib: '1' });
  expect(store.get(editor.canRedoAtom)).toBe(false);
});

test('each drag of a slider is one undo step', () => {
  for (const cameraDistance of [0.1, 0.2]) changeProject({ cameraDistance }, { coalesceKey: 'distance' });
  ports.system.getNowMs.mockReturnValue(5000);
  for (const cameraDistance of [0.3, 0.4]) changeProject({ cameraDistance }, { coalesceKey: 'distance' });
  editor.undo();
  expect(getProject().cameraDistance).toBe(0.2);
  editor.undo();
  expect(getProject().cameraDistance).toBe(0);
});

test('an edit that changes nothing is no undo step', () => {
  changeProject({ title: 'Run' });
  expect(store.get(editor.canUndoAtom)).toBe(false);
});

test('undo does not leave Advanced mode', () => {
  changeProject({ title: 'New' });
  editor.setMode('advanced');
  editor.undo();
  expect(getProject()).toMatchObject({ title: 'Run', mode: 'advanced' });
});

test('a crew workout is stored with the edit that adds it', async () => {
  const friendsRun = buildWorkout({ durationS: 1000 });
  editor.applyEdit(addCrewMember({ id: 'friend', workoutId: friendsRun.id, name: 'Friend' }), {
    newWorkouts: [friendsRun],
  });
  await expect.poll(() => ports.storage.listWorkoutIds()).toContain(friendsRun.id);
});

test('the next project starts with the last marker', async () => {
  changeProject({ marker: 'arrow' });
  const nextProjectId = (await library.addProject(run, { title: 'Next' })).value;
  expect((await ports.storage.readProject(nextProjectId)).marker).toBe('arrow');
});

test('a failed save is retried when the user returns from freeing space', async () => {
  await failSave({ title: 'New' });
  device.appState.set('background');
  device.freeBytes.set(1e9);
  device.appState.set('active');
  await expect.poll(() => store.get(editor.hasSaveFailedAtom)).toBe(false);
  expect((await readStoredProject()).title).toBe('New');
});

test('an edit that could not be saved is still there when the project is reopened', async () => {
  await failSave({ title: 'New' });
  editor.closeProject(projectId);
  await editor.openProject(projectId);
  expect(getProject().title).toBe('New');
});

test('a project that is closed while it loads stays closed', async () => {
  const opening = editor.openProject(projectId);
  editor.closeProject(projectId);
  await opening;
  expect(getProject()).toBeNull();
});

test('a project that cannot be read is reported to the user', async () => {
  expect(await editor.openProject('unknown')).toBe(false);
  expect(store.get(notices.noticeAtom).messageKey).toBe('editor.openFailed');
});
