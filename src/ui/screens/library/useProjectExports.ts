import { useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useMemo } from 'react';
import type { ExportRecord } from '../../../flows/library/getProjectStatus';
import { useFlows } from '../../shell/useFlows';

function haveSameRecords(first: readonly ExportRecord[], second: readonly ExportRecord[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/** Newest first, without the cancelled ones. The progress of another project's export causes no render. */
export function useProjectExports(projectId: string): readonly ExportRecord[] {
  const { exportsAtom } = useFlows().exporting;
  const projectExportsAtom = useMemo(
    () =>
      selectAtom(
        exportsAtom,
        (records) =>
          records.filter((record) => record.projectId === projectId && record.state !== 'cancelled'),
        haveSameRecords,
      ),
    [exportsAtom, projectId],
  );
  return useAtomValue(projectExportsAtom);
}
