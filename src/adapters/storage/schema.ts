import { appSchema, Model, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export class WorkoutRow extends Model {
  static override table = 'workouts';
}

export class ProjectRow extends Model {
  static override table = 'projects';
}

export class ExportRow extends Model {
  static override table = 'exports';
}

const defineTable = ({ table }: typeof Model, columnNames: readonly string[]) =>
  tableSchema({ name: table, columns: columnNames.map((name) => ({ name, type: 'string' })) });

/** Raise `version`, and add a migration, whenever a table or the JSON in one of its columns changes shape. */
export const SCHEMA = appSchema({
  version: 1,
  tables: [
    defineTable(WorkoutRow, ['workout_json', 'packed_track']),
    defineTable(ProjectRow, ['summary_json', 'project_json']),
    defineTable(ExportRow, ['export_json']),
  ],
});

export const MIGRATIONS = schemaMigrations({ migrations: [] });
