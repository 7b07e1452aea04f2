import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const GPU_FLAGS = ['--enable-gpu', '--ignore-gpu-blocklist'];
// On an emulated GPU, Canvas 2D and page compositing are faster on the CPU.
const SOFTWARE_FLAGS = [
  '--use-angle=swiftshader',
  '--disable-accelerated-2d-canvas',
  '--disable-gpu-compositing',
];

function findChromium(): string {
  const directories = String(process.env.PATH).split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Uses the machine's GPU where it has one. `CHROMIUM_GL_FLAGS` replaces the graphics flags. */
export function launchChromium(): Promise<Browser> {
  const hasGpu = process.platform !== 'linux' || existsSync('/dev/dri');
  const graphicsFlags = process.env.CHROMIUM_GL_FLAGS?.split(' ') ?? (hasGpu ? GPU_FLAGS : SOFTWARE_FLAGS);
  return chromium.launch({
    executablePath: findChromium(),
    args: [...graphicsFlags, '--enable-unsafe-swiftshader', '--disable-quic'],
  });
}
