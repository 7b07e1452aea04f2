import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const GPU_FLAGS = ['--enable-gpu', '--ignore-gpu-blocklist'];
// On an emulated GPU, Canvas 2D and page compositing are faster on the CPU.
const SOFTWARE_FLAGS = ['--disable-accelerated-2d-canvas', '--disable-gpu-compositing'];
/**
 * The address bar's pop-ups cost most of a second of CPU time in every new context. The list replaces Playwright's
 * own, so it repeats the entries of that list that stop background requests and keep automation steady.
 */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];
const MESA_EGL_MANIFEST_PATH = '/usr/share/glvnd/egl_vendor.d/50_mesa.json';

/** A GPU where there is one; else Mesa's llvmpipe, which is faster than Chromium's own SwiftShader. */
function selectGraphicsFlags(): string[] {
  if (process.platform !== 'linux' || existsSync('/dev/dri')) return GPU_FLAGS;
  if (existsSync(MESA_EGL_MANIFEST_PATH))
    return [...GPU_FLAGS, ...SOFTWARE_FLAGS, '--use-gl=angle', '--use-angle=gl-egl'];
  return [...SOFTWARE_FLAGS, '--use-angle=swiftshader'];
}

function findChromium(): string {
  const directories = String(process.env.PATH).split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** `CHROMIUM_GL_FLAGS` replaces the graphics flags. */
export function launchChromium(): Promise<Browser> {
  const graphicsFlags = process.env.CHROMIUM_GL_FLAGS?.split(' ') ?? selectGraphicsFlags();
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      ...graphicsFlags,
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      '--disable-lcd-text',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  });
}
