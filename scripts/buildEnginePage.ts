import path from 'node:path';
import { build } from 'esbuild';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

// Tile hosts come from the map provider's configuration, so `connect-src` cannot list them.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'worker-src blob:',
  'img-src blob: data:',
  'media-src blob:',
  'connect-src https: http:',
].join('; ');

/** esbuild leaves regular expressions unescaped, and one such character makes Hermes store the page as UTF-16. */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

async function bundleScript(entryPath: string, define: Record<string, string> = {}): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    minify: process.env.ENGINE_MINIFY !== '0',
    format: 'iife',
    target: 'safari16.4',
    define,
  });
  return outputFiles.map((file) => escapeNonAscii(file.text)).join('');
}

/** Bundles `entryPath` (relative to the repository root) into one self-contained HTML page. */
export async function buildEnginePage(entryPath = 'src/engine/main.ts'): Promise<string> {
  const workerSource = await bundleScript('src/engine/tiles/heightWorker.ts');
  const script = await bundleScript(entryPath, { HEIGHT_WORKER_SOURCE: JSON.stringify(workerSource) });
  return [
    '<!doctype html><html lang="en"><meta charset="utf-8"><title>Flyover</title>',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<style>html,body,canvas{display:block;margin:0;width:100%;height:100%;overflow:hidden}</style>',
    `<body><script>${script}</script></body></html>`,
  ].join('');
}
