import type { System } from '../../ports/System';

const MAX_BLOCKING_MS = 60;

/** An `onProgress` for a task on the JavaScript thread: it regularly lets the screen repaint and handle a tap. */
export function createProgressReporter(system: System, showProgress?: (fraction: number) => void) {
  let resumedAtMs = system.getNowMs();
  return async (fraction: number): Promise<void> => {
    if (system.getNowMs() - resumedAtMs < MAX_BLOCKING_MS) return;
    showProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    resumedAtMs = system.getNowMs();
  };
}
