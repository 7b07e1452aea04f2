import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { buildEnginePage } from '../../../scripts/buildEnginePage';
import { runExpo } from '../../../scripts/runExpo';

/** Exports the dev entry and the engine page. Metro's cache is shared between runs. */
export async function buildWebApp(outputDirectory: string): Promise<void> {
  const enginePage = await buildEnginePage();
  const expo = runExpo(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    'pipe',
  );
  const [[exitCode], output, errorOutput] = await Promise.all([
    once(expo, 'exit'),
    text(expo.stdout!),
    text(expo.stderr!),
  ]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}\n${output}\n${errorOutput}`);
  await writeFile(path.join(outputDirectory, 'engine.html'), enginePage);
}
