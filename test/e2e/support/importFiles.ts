import type { App } from './openApp';

export function toFilePayloads(bytesByName: Record<string, Uint8Array>) {
  return Object.entries(bytesByName).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
}

/** From the Import sheet: picks files, given by name. */
export async function pickFiles(app: App, files: Record<string, Uint8Array>): Promise<void> {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton(/^File/)]);
  await chooser.setFiles(toFilePayloads(files));
}

/** Waits for the editor, and returns the project and the workout that it shows. */
export async function waitForImportedProject(app: App) {
  await app.getButton('Make Video').waitFor();
  return app.evaluate(({ flows }) => {
    const { project, workout } = flows.store.get(flows.editor.loadedProjectAtom)!;
    return {
      project,
      workout: { source: workout.source, sport: workout.sport, totals: workout.analysis.totals },
    };
  });
}
