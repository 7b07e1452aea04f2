import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { runExpo } from '../../../scripts/runExpo';

export async function runExpoCommand(commandArguments: string[], projectDirectory: string): Promise<void> {
  const expo = runExpo(commandArguments, ['ignore', 'ignore', 'pipe'], projectDirectory);
  const [errorOutput, [exitCode]] = await Promise.all([text(expo.stderr), once(expo, 'exit')]);
  if (exitCode !== 0) throw new Error(`expo ${commandArguments[0]} exited with ${exitCode}:\n${errorOutput}`);
}
