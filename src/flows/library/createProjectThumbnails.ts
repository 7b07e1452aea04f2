import { fromBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';
import type { ProjectSummary } from '../../ports/Storage';
import { renderThumbnail } from '../engineClient/renderThumbnail';
import { compileProject } from './compileProject';
import type { LibraryContext } from './createLibraryFlow';
import { getProjectDirectory } from './filePaths';
import type { LoadedProject } from './LoadedProject';

const THUMBNAIL_PATH_PATTERN = /^projects\/([^/]+)\/thumbnail-\d+\.jpg$/;

/** The path holds the time of the last edit, so it tells whether a stored thumbnail is current. */
function getThumbnailPath({ id, updatedAtMs }: ProjectSummary): string {
  return `${getProjectDirectory(id)}/thumbnail-${updatedAtMs}.jpg`;
}

/** The Library's pictures: each project's first frame, rendered when its row is shown and kept as a file. */
export function createProjectThumbnails(
  context: LibraryContext,
  loadProject: (projectId: string) => Promise<LoadedProject | null>,
) {
  const { ports, store, engines } = context;
  const pathsByProjectId = new Map<string, string>();
  const runExclusively = pLimit(1);

  function indexFiles(paths: readonly string[]): void {
    pathsByProjectId.clear();
    for (const path of paths) {
      const projectId = THUMBNAIL_PATH_PATTERN.exec(path)?.[1];
      if (projectId) pathsByProjectId.set(projectId, path);
    }
  }

  /** The stored thumbnail, which may predate the last edit. */
  async function getThumbnailUri(projectId: string): Promise<string | null> {
    const path = pathsByProjectId.get(projectId);
    return path ? ports.files.getUri(path) : null;
  }

  async function writeThumbnail(summary: ProjectSummary): Promise<void> {
    const path = getThumbnailPath(summary);
    const previousPath = pathsByProjectId.get(summary.id);
    const loaded = path === previousPath ? null : await loadProject(summary.id);
    if (!loaded) return;
    const project = { ...loaded.project, aspect: '4:5' } as const;
    const storyboard = compileProject({ ...loaded, project }, context, store.get);
    const picture = await renderThumbnail(engines.background, storyboard, 0, 'frame').catch(
      (error: unknown) => ports.monitor.reportError('engine', error),
    );
    const isDeleted = (await ports.storage.readProject(summary.id)) === null;
    if (!picture?.ok || isDeleted) return;
    const result = await ports.files.writeFile(path, fromBase64(picture.value));
    if (!result.ok) return;
    pathsByProjectId.set(summary.id, path);
    if (previousPath) await ports.files.deleteFile(previousPath);
  }

  /** Renders the thumbnail unless it is current. A request that is still queued is dropped when `signal` aborts. */
  function refreshThumbnail(summary: ProjectSummary, signal: AbortSignal): Promise<void> {
    return runExclusively(async () => {
      if (!signal.aborted) await writeThumbnail(summary);
    });
  }

  return { indexFiles, getThumbnailUri, refreshThumbnail };
}
