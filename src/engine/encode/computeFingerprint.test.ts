import { afterEach, expect, test, vi } from 'vitest';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { computeFingerprint } from './computeFingerprint';

const STORYBOARD = buildStoryboard();

function computeWithEngineCode(text) {
  vi.stubGlobal('document', { scripts: [{ text }] });
  return computeFingerprint(STORYBOARD, { encoderConfig: { codec: 'avc1.64001f' }, decoderConfig: {} });
}

afterEach(() => vi.unstubAllGlobals());

test('a restarted engine can reuse a checkpoint', async () => {
  expect(await computeWithEngineCode('draw(1)')).toBe(await computeWithEngineCode('draw(1)'));
});

test('an updated engine cannot reuse a checkpoint', async () => {
  expect(await computeWithEngineCode('draw(2)')).not.toBe(await computeWithEngineCode('draw(1)'));
});
