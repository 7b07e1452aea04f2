import initSqlJs from 'sql.js';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createSqlJsDatabase } from '../../dev/standIns/base/createSqlJsDatabase';
import { createStorage } from '../../src/adapters/storage/createStorage';
import { createProject } from '../../src/core/project/createProject';
import { summarizeProject } from '../../src/flows/library/summarizeProject';
import { buildExportRecord } from '../builders/buildExportRecord';
import { buildWorkout } from '../builders/buildWorkout';
import { createExpoSqliteMock } from './createExpoSqliteMock';

const sqlJs = await initSqlJs();
let database;

const connection = createExpoSqliteMock(() => database);
vi.doMock('expo-sqlite', () => ({ openDatabaseAsync: async () => connection }));
const { createSqlDatabase } = await import('../../src/adapters/phone/base/createSqlDatabase');

const workout = buildWorkout({ durationS: 3600, intervalS: 1, powerW: null });
const project = createProject(workout, {
  id: 'project-1',
  title: 'Run',
  units: 'km',
  videoLang: 'en',
  privacyM: 300,
  nowMs: 0,
});
const summary = summarizeProject({ project, workout, crewWorkouts: [] });

let isStandInFull = false;

describe.each([
  {
    name: 'stand-in',
    connect: () => createSqlJsDatabase(database, () => isStandInFull),
    fillDisk: () => (isStandInFull = true),
  },
  {
    name: 'expo-sqlite',
    connect: createSqlDatabase,
    fillDisk: () => database.run('pragma max_page_count = 1'),
  },
])('Storage: $name', ({ connect, fillDisk }) => {
  let storage;
  beforeEach(() => {
    database = new sqlJs.Database();
    isStandInFull = false;
    storage = createStorage(connect());
  });

  test('returns a project, its summary and its workout unchanged after a restart', async () => {
    await storage.writeProject(project, summary, [workout]);
    const reopened = createStorage(connect());
    expect(await reopened.readProject(project.id)).toEqual(project);
    expect(await reopened.listProjectSummaries()).toEqual([summary]);
    expect(await reopened.readWorkout(workout.id)).toEqual(workout);
  });

  test('returns null for what is not stored', async () => {
    const values = [
      await storage.readProject('a'),
      await storage.readWorkout('a'),
      await storage.readRecord('a'),
    ];
    expect(values).toEqual([null, null, null]);
  });

  test('commits concurrent writes in call order', async () => {
    await Promise.all(
      ['a', 'b', 'c'].map((title) => storage.writeProject({ ...project, title }, summary, [workout])),
    );
    expect((await storage.readProject(project.id)).title).toBe('c');
  });

  test('stores a workout once, however often it is passed', async () => {
    await storage.writeProject(project, summary, [workout, workout]);
    await storage.writeProject({ ...project, id: 'project-2' }, summary, [workout]);
    expect(await storage.listWorkoutIds()).toEqual([workout.id]);
  });

  test('keeps SQL, quotes and emoji in a title as text', async () => {
    const title = `'); drop table "projects"; -- ? \u0000 🏃‍♀️`;
    await storage.writeProject({ ...project, title }, summary, [workout]);
    expect((await storage.readProject(project.id)).title).toBe(title);
  });

  test('replaces an export that has the same id', async () => {
    await storage.writeExport(buildExportRecord({ state: 'queued' }));
    await storage.writeExport(buildExportRecord());
    expect(await storage.listExports()).toEqual([buildExportRecord()]);
  });

  test('replaces a record that has the same key', async () => {
    await storage.writeRecord('settings', { units: 'km' });
    await storage.writeRecord('settings', { units: 'mi' });
    expect(await storage.readRecord('settings')).toEqual({ units: 'mi' });
  });

  test('deletes only the rows that are named', async () => {
    await storage.writeProject(project, summary, [workout]);
    await storage.deleteRows({ projectIds: [project.id], exportIds: ['unknown'] });
    expect(await storage.listProjectSummaries()).toEqual([]);
    expect(await storage.listWorkoutIds()).toEqual([workout.id]);
  });

  test('stores a workout again after its deletion', async () => {
    await storage.writeProject(project, summary, [workout]);
    await storage.deleteRows({ projectIds: [project.id], workoutIds: [workout.id] });
    await storage.writeProject(project, summary, [workout]);
    expect(await storage.listWorkoutIds()).toEqual([workout.id]);
  });

  test('stores neither the project nor its workout when the disk is full', async () => {
    await storage.listWorkoutIds();
    fillDisk();
    expect((await storage.writeProject(project, summary, [workout])).failure).toEqual({ kind: 'diskFull' });
    expect([await storage.listProjectSummaries(), await storage.listWorkoutIds()]).toEqual([[], []]);
  });
});
