import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSavingToGallery, isUnfinished, transitionExport } from './transitionExport';

const QUEUED = { id: 'a', state: 'queued', progress: 0 };
const PROGRESS = { type: 'progress', progress: 0.4 };
const FINISH = { type: 'finish', size: { widthPx: 720, heightPx: 1280 } };
const FAIL = { type: 'fail', failureKind: 'offline' };
const CANCEL = { type: 'cancel' };
const PAUSE = { type: 'pause' };
const RESUME = { type: 'resume' };
const RELAUNCH = { type: 'relaunch' };

const anyEvents = fc.array(fc.constantFrom(PROGRESS, FINISH, FAIL, CANCEL, PAUSE, RESUME, RELAUNCH));
const applyEvents = (events) => events.reduce(transitionExport, QUEUED);

test.each([
  { name: 'progress', events: [PROGRESS], expected: { state: 'rendering', progress: 0.4 } },
  { name: 'finishing', events: [PROGRESS, FINISH], expected: { state: 'done', progress: 1 } },
  { name: 'late progress in a pause', events: [PAUSE, PROGRESS], expected: { state: 'paused' } },
  { name: 'resuming', events: [PROGRESS, PAUSE, RESUME], expected: { state: 'queued', progress: 0.4 } },
  { name: 'a kill', events: [PROGRESS, RELAUNCH], expected: { state: 'failed', failureKind: 'appKilled' } },
  { name: 'a relaunch after a failure', events: [FAIL, RELAUNCH], expected: { failureKind: 'offline' } },
  {
    name: 'a kill while saving',
    events: [FINISH, RELAUNCH],
    expected: { state: 'done', galleryState: 'unsaved' },
  },
])('$name leaves $expected', ({ events, expected }) => {
  expect(applyEvents(events)).toMatchObject(expected);
});

test.each([FINISH, FAIL, CANCEL])('no event changes the state after $type', (finalEvent) => {
  const { state } = applyEvents([finalEvent]);
  fc.assert(
    fc.property(anyEvents, (events) => applyEvents([finalEvent, ...events]).state === state),
    { seed: 8 },
  );
});

test('nothing is in progress after a relaunch', () => {
  const isIdle = (record) => !isUnfinished(record) && !isSavingToGallery(record);
  fc.assert(
    fc.property(anyEvents, (events) => isIdle(applyEvents([...events, RELAUNCH]))),
    { seed: 8 },
  );
});
