import { setImmediate } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import {
  createExportStandInPorts,
  createExportStandInState,
} from '../../dev/standIns/export/createExportStandInPorts';
import { createKeepAwake } from '../../src/adapters/phone/export/createKeepAwake';

const activeTags = vi.hoisted(() => new Set());

vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void activeTags.add(tag),
  deactivateKeepAwake: async (tag) => void activeTags.delete(tag),
}));

function createPhoneSubject() {
  activeTags.clear();
  return { keepAwake: createKeepAwake(), isAwake: () => activeTags.size > 0 };
}

function createStandInSubject() {
  const state = createExportStandInState();
  return {
    keepAwake: createExportStandInPorts(state, {}).keepAwake,
    isAwake: () => state.wakeLockCount.get() > 0,
  };
}

describe.each([
  { name: 'the stand-in', createSubject: createStandInSubject },
  { name: 'the phone adapter', createSubject: createPhoneSubject },
])('KeepAwake: $name', ({ createSubject }) => {
  test.each([
    { releaseCount: 1, expected: true },
    { releaseCount: 2, expected: false },
  ])('with $releaseCount of 2 locks released, isAwake is $expected', async ({ releaseCount, expected }) => {
    const { keepAwake, isAwake } = createSubject();
    const releaseFunctions = [keepAwake.acquireLock(), keepAwake.acquireLock()];
    for (const releaseLock of releaseFunctions.slice(0, releaseCount)) releaseLock();
    await setImmediate();
    expect(isAwake()).toBe(expected);
  });
});
