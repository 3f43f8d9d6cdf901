import type { Change } from '../api/types';
import { MAX_BATCH_LENGTH, MAX_BATCH_SIZE, splitIntoBatches } from './batches';

const buildChange = (reason: string) => ({ type: 'returnTask', reason }) as Change;
const getSizes = (changes: Change[]) => splitIntoBatches(changes).map((batch) => batch.length);

test('a long outbox is split at the batch size', () => {
  expect(getSizes(Array(MAX_BATCH_SIZE + 1).fill(buildChange('')))).toEqual([MAX_BATCH_SIZE, 1]);
});

test('an oversized change is sent alone', () => {
  const reasons = ['', 'x'.repeat(MAX_BATCH_LENGTH), '', ''];

  expect(getSizes(reasons.map(buildChange))).toEqual([1, 1, 2]);
});
