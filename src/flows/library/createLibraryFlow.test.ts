import { beforeEach, expect, test } from 'vitest';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildExportRecord } from '../../../test/builders/buildExportRecord';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { addCrewMember } from '../../core/project/crewEdits';
import { getExportDirectory, getProjectDirectory } from './filePaths';

const run = buildWorkout({ durationS: 900 });
const friendsRun = buildWorkout({ durationS: 1000 });

let ports, device, database, store, settings, library;

beforeEach(async () => {
  ({ ports, device, database } = await buildBasePorts());
  ({ store, settings, library } = await buildFlowContext(ports));
});

const addProject = async (workout, edit?) =>
  (await library.addProject(workout, { title: 'Run', edit })).value;
const addBadge = async () => (await library.addAsset(Uint8Array.of(1), 'jpg')).value;
const countRows = (table) => database.exec(`select count(*) from ${table}`)[0].values[0][0];

/** A project with a crew member, a badge, a thumbnail and a finished video. */
async function addFullProject() {
  const badgeAssetId = await addBadge();
  const { project } = await library.loadProject(await addProject(run));
  const edited = addCrewMember({ id: 'friend', workoutId: friendsRun.id, name: 'Friend' })({
    ...project,
    badgeAssetId,
  });
  await library.saveProject({ project: edited, workout: run, crewWorkouts: [friendsRun] });
  await settings.updateSettings({ lastMarker: { marker: 'photo', badgeAssetId, avatar: project.avatar } });
  await ports.storage.writeExport(buildExportRecord({ id: 'video', projectId: project.id }));
  await ports.files.writeFile(`${getExportDirectory('video')}/video.mp4`, Uint8Array.of(1));
  await ports.files.writeFile(`${getProjectDirectory(project.id)}/thumbnail-1.jpg`, Uint8Array.of(1));
  return project.id;
}

test('the same workout imported twice is stored once and gets two projects', async () => {
  await Promise.all([addProject(run), addProject(run)]);
  expect([countRows('workouts'), countRows('projects')]).toEqual([1, 2]);
});

test('a new project starts from the settings', async () => {
  const defaults = { units: 'mi', videoLang: 'fr', privacyM: 500 };
  await settings.updateSettings(defaults);
  expect((await library.loadProject(await addProject(run))).project).toMatchObject(defaults);
});

test('an import onto a full disk creates nothing', async () => {
  device.freeBytes.set(0);
  expect((await library.addProject(run, { title: 'Run' })).failure).toEqual({ kind: 'diskFull' });
  expect([countRows('workouts'), store.get(library.summariesAtom).length]).toEqual([0, 0]);
});

test('deleting the last project leaves no row and no file', async () => {
  await library.deleteProject(await addFullProject());
  expect(['workouts', 'projects', 'exports'].map(countRows)).toEqual([0, 0, 0]);
  expect(await ports.files.listFiles()).toEqual([]);
});

test('a new project does not inherit a badge that has been deleted', async () => {
  await library.deleteProject(await addFullProject());
  expect((await library.loadProject(await addProject(run))).project).toMatchObject({
    marker: 'dot',
    badgeAssetId: null,
  });
});

test("a workout in another project's crew outlives its own project", async () => {
  const crewProjectId = await addFullProject();
  await library.deleteProject(await addProject(friendsRun));
  expect((await library.loadProject(crewProjectId)).crewWorkouts).toEqual([friendsRun]);
});

test('a duplicate keeps the workouts and the badge when the original is deleted', async () => {
  const originalId = await addFullProject();
  await library.duplicateProject(originalId);
  await library.deleteProject(originalId);
  expect(['workouts', 'projects', 'exports'].map(countRows)).toEqual([2, 1, 0]);
  expect(await ports.files.listFiles()).toEqual([expect.stringMatching(/^assets\//)]);
});

test('a restart deletes only the files that nothing refers to', async () => {
  await addFullProject();
  const usedPaths = await ports.files.listFiles();
  await addBadge();
  await buildFlowContext(ports);
  expect(await ports.files.listFiles()).toEqual(usedPaths);
});

test('deleting a project to free space keeps the files of an edit that could not be saved', async () => {
  const otherProjectId = await addProject(friendsRun);
  const loaded = await library.loadProject(await addProject(run));
  const badgeAssetId = await addBadge();
  device.freeBytes.set(0);
  await library.saveProject({ ...loaded, project: { ...loaded.project, badgeAssetId } });
  await library.deleteProject(otherProjectId);
  expect(await ports.files.listFiles()).toHaveLength(1);
});
