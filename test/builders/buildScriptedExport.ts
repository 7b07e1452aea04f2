import type { Project } from '../../src/core/project/Project';
import type { Workout } from '../../src/core/workout/Workout';
import { attachScriptedEngine } from './attachScriptedEngine';
import { buildExportDevice, buildExporting } from './buildExporting';

/** The export flow on a new device, with a project open and a scripted engine. */
export async function buildScriptedExport(choices?: Partial<Project>, workout?: Workout) {
  const device = await buildExportDevice();
  const app = await buildExporting(device);
  const engine = attachScriptedEngine(app.engines.background);
  const projectId = await app.openProject(choices, workout);

  /** Presses Start and brings the export to 40%, with part of its file written. */
  async function startRendering() {
    const { value: exportId } = await app.exporting.startExport();
    const attempt = await engine.takeAttempt();
    attempt.sendImage('cover', 'cover bytes');
    attempt.sendImage('sticker', 'sticker bytes');
    attempt.sendChunk(0, 'video bytes');
    attempt.reportProgress(40);
    return { exportId, attempt };
  }

  const getHdCreditCount = () => app.store.get(app.purchases.hdCreditsAtom).availableCount;

  return { ...app, device, engine, projectId, startRendering, getHdCreditCount };
}
