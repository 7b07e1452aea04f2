import { useEffect, useRef, useState } from 'react';
import type { StartResult } from '../../../flows/export/createExportLauncher';

/** Runs one Start or Retry at a time. Leaving the screen during its checks cancels it. */
export function useLaunch(
  launch: (signal: AbortSignal) => Promise<StartResult>,
  handleResult: (result: StartResult) => void,
) {
  const [isLaunching, setIsLaunching] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runLaunch() {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsLaunching(true);
    const result = await launch(controller.signal);
    controllerRef.current = null;
    setIsLaunching(false);
    if (!controller.signal.aborted) handleResult(result);
  }

  return { isLaunching, requestLaunch: () => void runLaunch() };
}
