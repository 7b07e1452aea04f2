import { expect, test } from 'vitest';
import { buildExportRecord } from '../../../test/builders/buildExportRecord';
import { getProjectStatus } from './getProjectStatus';

test.each([
  { states: [], expected: { kind: 'draft' } },
  { states: ['cancelled'], expected: { kind: 'draft' } },
  { states: ['queued', 'rendering', 'done'], expected: { kind: 'rendering', exportId: '1' } },
  { states: ['failed', 'done'], expected: { kind: 'failed', exportId: '0' } },
  {
    states: ['cancelled', 'done', 'failed', 'done'],
    expected: { kind: 'done', exportId: '1', videoCount: 2 },
  },
])('exports in the states $states, newest first, give $expected.kind', ({ states, expected }) => {
  const records = states.map((state, index) => buildExportRecord({ id: String(index), state }));
  expect(getProjectStatus(records)).toMatchObject(expected);
});
