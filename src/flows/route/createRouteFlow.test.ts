import { expect, test, vi } from 'vitest';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildGpx } from '../../../test/builders/buildGpx';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { MAX_CREW_SIZE } from '../../core/project/crewEdits';
import type { PickedFile } from '../../ports/FilePicker';
import { createRouteFlow } from './createRouteFlow';

const RUN = { durationS: 600, intervalS: 10 };

const createFile = (name: string, bytes: Uint8Array): PickedFile => ({
  name,
  sizeBytes: bytes.length,
  readBytes: async () => bytes,
});
const createRunFile = (speedMps: number) => createFile(`${speedMps}.gpx`, buildGpx({ ...RUN, speedMps }));

async function openProject(files: PickedFile[] = []) {
  const { ports } = await buildBasePorts();
  const context = await buildFlowContext({ ...ports, filePicker: { pickFiles: async () => files } });
  const { store, editor, library } = context;
  const route = createRouteFlow(context);
  const { value: projectId } = await library.addProject(buildWorkout(RUN), { title: 'Run' });
  await editor.openProject(projectId);
  return {
    ...context,
    route,
    getCrew: () => store.get(editor.projectAtom).crew,
    listRefusals: () =>
      store.get(route.crewImportAtom).refusals.map(({ fileName, reason }) => [fileName, reason.messageKey]),
  };
}

test('an unreadable file is named and does not stop the next', async () => {
  const { route, getCrew, listRefusals } = await openProject([
    createFile('bad.fit', new Uint8Array(40)),
    createRunFile(3.2),
  ]);
  await route.addCrewFiles();
  expect(getCrew()).toHaveLength(1);
  expect(listRefusals()).toEqual([['bad.fit', 'import.failure.unreadable']]);
});

test('the empty second pick of a double tap does not discard the first', async () => {
  const { route, ports, getCrew } = await openProject();
  vi.spyOn(ports.filePicker, 'pickFiles').mockResolvedValueOnce([createRunFile(3.2)]);
  await Promise.all([route.addCrewFiles(), route.addCrewFiles()]);
  expect(getCrew()).toHaveLength(1);
});

test('the same file joins the crew once', async () => {
  const { route, getCrew, listRefusals } = await openProject([createRunFile(3.2), createRunFile(3.2)]);
  await route.addCrewFiles();
  expect(getCrew()).toHaveLength(1);
  expect(listRefusals()).toEqual([['3.2.gpx', 'route.crew.duplicate']]);
});

test('a file beyond the size of a crew is refused', async () => {
  const files = Array.from({ length: MAX_CREW_SIZE + 1 }, (_value, index) => createRunFile(3.5 + index / 20));
  const { route, getCrew, listRefusals } = await openProject(files);
  await route.addCrewFiles();
  expect(getCrew()).toHaveLength(MAX_CREW_SIZE);
  expect(listRefusals()).toEqual([['4.5.gpx', 'route.crew.full']]);
});

test('a file that is still being read does not join the next project', async () => {
  const files: PickedFile[] = [];
  const { route, editor, library, getCrew } = await openProject(files);
  const { value: nextProjectId } = await library.addProject(buildWorkout({ ...RUN, speedMps: 2.5 }), {
    title: 'Next',
  });
  const file = createRunFile(3.2);
  files.push({ ...file, readBytes: () => editor.openProject(nextProjectId).then(file.readBytes) });
  await route.addCrewFiles();
  expect(getCrew()).toEqual([]);
});

test('the Library offers each other workout once, until it has joined', async () => {
  const { route, store, library } = await openProject();
  const earlier = buildWorkout({ ...RUN, speedMps: 2.5 });
  await library.addProject(earlier, { title: 'First' });
  await library.addProject(earlier, { title: 'Second' });
  expect(store.get(route.crewCandidatesAtom)).toMatchObject([{ workoutId: earlier.id }]);
  await route.addCrewWorkout(earlier.id);
  expect(store.get(route.crewCandidatesAtom)).toEqual([]);
});
