/** A file here lives as long as a project refers to it. Duplicates of a project share it. */
export const ASSET_DIRECTORY = 'assets';

/** Files in this directory are deleted with the project. */
export function getProjectDirectory(projectId: string): string {
  return `projects/${projectId}`;
}

/** Files in this directory are deleted with the export. */
export function getExportDirectory(exportId: string): string {
  return `exports/${exportId}`;
}
