import { Database, Q, type Model } from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { Project } from '../../core/project/Project';
import type { Workout } from '../../core/workout/Workout';
import type { ExportRecord } from '../../ports/ExportRecord';
import type { DiskFull } from '../../ports/FileStore';
import type { ProjectSummary, Storage } from '../../ports/Storage';
import { createWatermelonAdapter } from './createWatermelonAdapter';
import { migrateDatabase } from './migrateDatabase';
import { packTrack, unpackTrack } from './packTrack';
import { ExportRow, MIGRATIONS, ProjectRow, SCHEMA, WorkoutRow } from './schema';
import { DISK_FULL_MESSAGE, type SqlDatabase } from './SqlDatabase';

export function createStorage(sqlite: SqlDatabase): Storage {
  const database = new Database({
    adapter: createWatermelonAdapter(sqlite, SCHEMA),
    modelClasses: [WorkoutRow, ProjectRow, ExportRow],
  });
  // WatermelonDB's own queue advances on timers, which Android stops while an export runs in the background.
  const runExclusively = pLimit(1);
  let isMigrated = false;

  function runOperation<Value>(operation: () => Promise<Value>): Promise<Value> {
    return runExclusively(async () => {
      if (!isMigrated) await migrateDatabase(sqlite, SCHEMA, MIGRATIONS);
      isMigrated = true;
      return operation();
    });
  }

  async function runWriter(writer: () => Promise<void>): Promise<Result<void, DiskFull>> {
    try {
      return succeed(await runOperation(() => database.write(writer)));
    } catch (error) {
      if (String(error).includes(DISK_FULL_MESSAGE)) return fail({ kind: 'diskFull' });
      throw error;
    }
  }

  /** Without `ids` it matches every row. */
  function createQuery({ table }: typeof Model, ids?: readonly string[]) {
    return database.get(table).query(ids ? [Q.where('id', Q.oneOf([...ids]))] : []);
  }

  /** Raw rows stay out of WatermelonDB's record cache, which never evicts. */
  function readRows<Column extends string>(model: typeof Model, ids?: readonly string[]) {
    return runOperation(() => createQuery(model, ids).unsafeFetchRaw()) as Promise<Record<Column, string>[]>;
  }

  async function upsertRow(
    model: typeof Model,
    id: string,
    columns: Record<string, string>,
    otherRows: Model[] = [],
  ) {
    const [row] = await createQuery(model, [id]).fetch();
    const preparedRow = row
      ? row.prepareUpdate(() => Object.entries(columns).forEach(([name, value]) => row._setRaw(name, value)))
      : database.get(model.table).prepareCreateFromDirtyRaw({ id, ...columns });
    await database.batch([...otherRows, preparedRow]);
  }

  async function prepareNewWorkouts(workouts: readonly Workout[]): Promise<Model[]> {
    const workoutsById = new Map(workouts.map((workout) => [workout.id, workout]));
    for (const id of await createQuery(WorkoutRow, [...workoutsById.keys()]).fetchIds())
      workoutsById.delete(id);
    return [...workoutsById.values()].map(({ track, ...workout }) =>
      database.get(WorkoutRow.table).prepareCreateFromDirtyRaw({
        id: workout.id,
        workout_json: JSON.stringify(workout),
        packed_track: packTrack(track),
      }),
    );
  }

  return {
    async listProjectSummaries() {
      const rows = await readRows<'summary_json'>(ProjectRow);
      return rows.map((row) => JSON.parse(row.summary_json) as ProjectSummary);
    },
    async readProject(projectId) {
      const [row] = await readRows<'project_json'>(ProjectRow, [projectId]);
      return row ? (JSON.parse(row.project_json) as Project) : null;
    },
    writeProject: (project, summary, workouts) =>
      runWriter(async () => {
        const columns = { summary_json: JSON.stringify(summary), project_json: JSON.stringify(project) };
        await upsertRow(ProjectRow, project.id, columns, await prepareNewWorkouts(workouts));
      }),

    listWorkoutIds: () => runOperation(() => createQuery(WorkoutRow).fetchIds()),
    async readWorkout(workoutId) {
      const [row] = await readRows<'workout_json' | 'packed_track'>(WorkoutRow, [workoutId]);
      return row
        ? { ...(JSON.parse(row.workout_json) as Workout), track: unpackTrack(row.packed_track) }
        : null;
    },

    async listExports() {
      const rows = await readRows<'export_json'>(ExportRow);
      return rows.map((row) => JSON.parse(row.export_json) as ExportRecord);
    },
    writeExport: (record) =>
      runWriter(() => upsertRow(ExportRow, record.id, { export_json: JSON.stringify(record) })),

    deleteRows: ({ projectIds = [], workoutIds = [], exportIds = [] }) =>
      runWriter(async () => {
        const rows = [
          ...(await createQuery(ProjectRow, projectIds).fetch()),
          ...(await createQuery(WorkoutRow, workoutIds).fetch()),
          ...(await createQuery(ExportRow, exportIds).fetch()),
        ];
        await database.batch(rows.map((row) => row.prepareDestroyPermanently()));
      }),

    readRecord: async <Value>(key: string) =>
      (await runOperation(() => database.localStorage.get<Value>(key))) ?? null,
    writeRecord: (key, value) => runWriter(() => database.localStorage.set(key, value)),
  };
}
