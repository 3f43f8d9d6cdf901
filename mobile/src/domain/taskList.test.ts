import { buildTask } from '../../../test/server/rows';
import { findNextTaskId, groupByApprovalMonth, mergeTasks } from './taskList';

test.each([
  { queue: ['a', 'b', 'c'], taskId: 'a', expected: 'b' },
  { queue: ['a', 'b', 'c'], taskId: 'c', expected: 'a' },
  { queue: ['b'], taskId: 'a', expected: 'b' },
  { queue: ['a'], taskId: 'a', expected: null },
  { queue: [], taskId: 'a', expected: null },
])('the task after $taskId in $queue is $expected', ({ queue, taskId, expected }) => {
  expect(findNextTaskId(queue, taskId)).toBe(expected);
});

test("merging keeps the phone's copy of a task", () => {
  const local = buildTask({ status: 'approved' });
  const older = buildTask({ id: 'task-2' });

  expect(mergeTasks([local], [buildTask({ status: 'inReview' }), older])).toEqual([local, older]);
});

test('approvals are grouped by their month in Berlin, newest first', () => {
  const groups = groupByApprovalMonth([
    buildTask({ approvedAt: '2026-12-31T22:30:00Z' }),
    buildTask({ approvedAt: '2026-12-31T23:30:00Z' }),
  ]);

  expect([...groups.keys()]).toEqual(['2027-01', '2026-12']);
});
