import { buildForeman, buildMember, buildTask } from '../../../test/server/rows';
import { openSeededEngine } from '../../../test/server/seededEngine';

const OPEN = buildTask();
const IN_REVIEW = buildTask({ status: 'inReview', attemptCount: 1 });
const RETURNED = buildTask({ status: 'returned', attemptCount: 1 });
const [foreman, manager] = [buildForeman(), buildMember()];

test.each([
  { name: 'a new task', member: foreman, known: [], pulled: OPEN, kinds: ['assigned'] },
  { name: 'a return', member: foreman, known: [IN_REVIEW], pulled: RETURNED, kinds: ['returned'] },
  { name: 'their own report', member: foreman, known: [OPEN], pulled: IN_REVIEW, kinds: [] },
  { name: 'an unchanged task', member: foreman, known: [OPEN], pulled: OPEN, kinds: [] },
  { name: 'a report', member: manager, known: [OPEN], pulled: IN_REVIEW, kinds: ['reported'] },
  { name: 'a new task', member: manager, known: [], pulled: OPEN, kinds: [] },
])('$name gives the $member.role the notices $kinds', async ({ member, known, pulled, kinds }) => {
  const phone = await openSeededEngine({ member, rows: { tasks: known } });
  phone.server.putRows({ tasks: [pulled] });

  await phone.sync();

  expect(phone.state.getState().notices.map((notice) => notice.kind)).toEqual(kinds);
});
