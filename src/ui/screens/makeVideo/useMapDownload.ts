import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import type { DownloadResult } from '../../../flows/export/createExportLauncher';
import { useFlows } from '../../shell/useFlows';
import { useOpenProject } from '../editor/useOpenProject';

/** Measuring plans the whole flight, so typing a length should do it once. */
const DEBOUNCE_MS = 300;

/** The open project's map download; null while it is being measured. */
export function useMapDownload(): DownloadResult | null {
  const { exporting, isOnlineAtom } = useFlows();
  const isOnline = useAtomValue(isOnlineAtom);
  const { project, storyboard } = useOpenProject();
  const { res, fps } = project;
  const [download, setDownload] = useState<DownloadResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function measureDownload() {
      const result = await exporting.measureDownload(storyboard, { res, fps });
      if (isCurrent) setDownload(result);
    }
    const timeout = setTimeout(() => void measureDownload(), DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
      setDownload(null);
    };
  }, [exporting, storyboard, res, fps, isOnline]);

  return download;
}
