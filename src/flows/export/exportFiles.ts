import type { FileStore } from '../../ports/FileStore';
import { getExportDirectory } from '../library/filePaths';

const FILE_SUFFIXES = { video: '.mp4', cover: '-cover.jpg', sticker: '-sticker.png' } as const;
const NAME_ID_LENGTH = 8;

export type ExportFileKind = keyof typeof FILE_SUFFIXES;

/** The gallery and other apps show the file's name, so it differs between exports and says nothing of the workout. */
export function getExportFilePath(exportId: string, kind: ExportFileKind): string {
  return `${getExportDirectory(exportId)}/flyover-${exportId.slice(0, NAME_ID_LENGTH)}${FILE_SUFFIXES[kind]}`;
}

export async function deleteExportFiles(files: FileStore, exportId: string): Promise<void> {
  const kinds = Object.keys(FILE_SUFFIXES) as ExportFileKind[];
  await Promise.all(kinds.map((kind) => files.deleteFile(getExportFilePath(exportId, kind))));
}
