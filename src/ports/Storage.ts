import type { UserAssetId } from '../core/basics/AssetId';
import type { Result } from '../core/basics/Result';
import type { ZonedTime } from '../core/language/formatTime';
import type { Project } from '../core/project/Project';
import type { Sport, Workout } from '../core/workout/Workout';
import type { ExportRecord } from './ExportRecord';
import type { DiskFull } from './FileStore';

/** What the Library needs of a project. It is stored beside the project, so that listing reads no track. */
export interface ProjectSummary {
  readonly id: string;
  readonly updatedAtMs: number;
  readonly title: string;
  readonly sport: Sport;
  readonly startAt: ZonedTime | null;
  readonly distanceM: number;
  /** The owner's workout and the crew's. */
  readonly workoutIds: readonly string[];
  readonly assetIds: readonly UserAssetId[];
}

export interface Deletion {
  readonly projectIds?: readonly string[];
  readonly workoutIds?: readonly string[];
  readonly exportIds?: readonly string[];
}

/** The database. Each write is one transaction, and writes commit in call order. */
export interface Storage {
  listProjectSummaries(): Promise<ProjectSummary[]>;
  readProject(projectId: string): Promise<Project | null>;
  /** Creates or replaces the project, and adds those of `workouts` that are not stored yet. */
  writeProject(
    project: Project,
    summary: ProjectSummary,
    workouts: readonly Workout[],
  ): Promise<Result<void, DiskFull>>;

  listWorkoutIds(): Promise<string[]>;
  readWorkout(workoutId: string): Promise<Workout | null>;

  listExports(): Promise<ExportRecord[]>;
  /** Creates or replaces the record. */
  writeExport(record: ExportRecord): Promise<Result<void, DiskFull>>;

  /** Ignores ids that are not stored. */
  deleteRows(deletion: Deletion): Promise<Result<void, DiskFull>>;

  /** A small JSON value, such as the settings; null when `key` was never written. */
  readRecord<Value>(key: string): Promise<Value | null>;
  writeRecord(key: string, value: unknown): Promise<Result<void, DiskFull>>;
}
