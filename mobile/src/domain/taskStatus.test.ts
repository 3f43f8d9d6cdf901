import { isDoneOnTime, isOverdue } from './taskStatus';

const dueDate = '2027-01-14';

test.each([
  ['open', '2027-01-14', false],
  ['open', '2027-01-15', true],
  ['returned', '2027-01-15', true],
  ['inReview', '2027-01-15', false],
  ['approved', '2027-01-15', false],
] as const)('a task that is %s on %s is overdue: %s', (status, today, expected) => {
  expect(isOverdue({ status, dueDate }, today)).toBe(expected);
});

test.each([
  ['2027-01-14T22:59:00Z', true],
  ['2027-01-14T23:00:00Z', false],
  [null, false],
])('a task done at %s is on time: %s', (doneAt, expected) => {
  expect(isDoneOnTime({ doneAt, dueDate })).toBe(expected);
});
