import { toBase64 } from '@exodus/bytes/base64.js';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { EncoderSetup } from './probeEncoder';

function toBytes(source: AllowSharedBufferSource): Uint8Array {
  return ArrayBuffer.isView(source)
    ? new Uint8Array(source.buffer, source.byteOffset, source.byteLength)
    : new Uint8Array(source);
}

/**
 * Equal for two attempts only if their segments can be joined: the same storyboard, drawn by the same engine code, with
 * the same H.264 parameter sets.
 */
export async function computeFingerprint(
  storyboard: Storyboard,
  { encoderConfig, decoderConfig }: EncoderSetup,
): Promise<string> {
  // The page holds its whole bundle inline, so this text changes with every app update that touches the engine.
  const engineCode = Array.from(document.scripts, (script) => script.text);
  const identity = JSON.stringify([
    engineCode,
    { ...storyboard, routes: storyboard.routes.id },
    encoderConfig,
    decoderConfig.description && toBase64(toBytes(decoderConfig.description)),
  ]);
  return toBase64(toBytes(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(identity))));
}
