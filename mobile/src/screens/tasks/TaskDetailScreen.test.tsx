import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import { pressButton } from '../../../../test/server/checklistFixture';
import { buildForeman, buildTask } from '../../../../test/server/rows';
import type { Task } from '../../api/types';

const TASK_ROUTE = { route: 'TaskDetail', params: { taskId: 'task-1' } };

function buildReported(overrides?: Partial<Task>) {
  return buildTask({
    status: 'inReview',
    attemptCount: 2,
    photoKeys: ['before-1', 'before-2'],
    doneAt: '2027-01-13T08:30:00Z',
    donePhotoKeys: ['after'],
    ...overrides,
  });
}

function renderTasks(...tasks: Task[]) {
  return renderApp({ ...TASK_ROUTE, rows: { tasks, members: [buildForeman()] } });
}

test('a task in review shows the photos from before and after', async () => {
  await renderTasks(buildReported());

  expect(await screen.findByLabelText('Before: enlarge 2 photos')).toBeOnTheScreen();
  expect(screen.getByLabelText('After: enlarge the photo')).toBeOnTheScreen();
  expect(screen.getByText('Done on time')).toBeOnTheScreen();
});

test('a location too long for the header is repeated in full', async () => {
  const areaName = 'Visitor restroom on the second floor of the west wing';
  await renderTasks(buildTask({ areaName }));

  expect(await screen.findAllByText(`Hansa Tower · ${areaName}`)).toHaveLength(2);
});

test('the history names who returned an attempt and why', async () => {
  const event = { occurredAt: '2027-01-13T08:20:00Z', photoKeys: [], memberName: 'Tom Keller' };
  await renderTasks(
    buildReported({ events: [{ ...event, id: 'event-1', kind: 'returned', note: 'Still wet' }] }),
  );

  expect(await screen.findByText('Wed 13 Jan, 09:20 · Tom Keller')).toBeOnTheScreen();
  expect(screen.getByText('“Still wet”')).toBeOnTheScreen();
});

test('a double tap approves one task and then opens the next', async () => {
  const { server } = await renderTasks(
    buildReported(),
    buildReported({ id: 'task-2', pointLabel: 'Bins emptied' }),
  );
  await screen.findByText('1 of 2');

  const approveButton = screen.getByRole('button', { name: 'Approve' });
  fireEvent.press(approveButton);
  fireEvent.press(approveButton);

  expect(await screen.findByRole('heading', { name: 'Bins emptied' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.changes).toMatchObject([
      { type: 'approveTask', taskId: 'task-1', attemptCount: 2 },
    ]),
  );
});

test('the last review leaves the task screen', async () => {
  await renderTasks(buildReported());

  await pressButton('Approve');

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
});

test('a return needs a reason', async () => {
  const { server } = await renderTasks(buildReported());

  await pressButton('Return');
  fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
  await pressButton('Return task');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect(server.changes).toEqual([]);
});

test('a suggested reason is added to the typed one', async () => {
  const { server } = await renderTasks(buildReported());

  await pressButton('Return');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Drain');
  await pressButton('Still not clean');
  await pressButton('Return task');

  await waitFor(() =>
    expect(server.changes).toMatchObject([
      { type: 'returnTask', reason: 'Drain, Still not clean' },
    ]),
  );
});

test('a typed reason is back after a restart', async () => {
  const { restart } = await renderTasks(buildReported());
  await pressButton('Return');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Drain');
  await pressButton('Close');

  await restart();
  await pressButton('Return');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Drain');
});

test('a returned task offers no other action under a second tap', async () => {
  await renderTasks(buildReported());
  await pressButton('Return');
  await pressButton('Still not clean');

  await pressButton('Return task');

  expect(await screen.findByRole('button', { name: 'Approve', disabled: true })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reassign' })).toBeNull();
});

test('a foreman cannot review their own report', async () => {
  await renderApp({ ...TASK_ROUTE, member: buildForeman(), rows: { tasks: [buildReported()] } });

  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a manager assigns a foreman', async () => {
  const { server } = await renderTasks(buildTask({ foremanId: null }));
  server.setHandler('PUT /tasks/task-1/foreman', () => server.putRows({ tasks: [buildTask()] }));

  await pressButton('Assign a foreman');
  fireEvent.press(await screen.findByRole('radio', { name: /Piotr Nowak/ }));

  expect(await screen.findByRole('button', { name: 'Reassign' })).toBeOnTheScreen();
  expect(server.listRequests('PUT /tasks/task-1/foreman')).toMatchObject([
    { body: { foremanId: 'foreman-1' } },
  ]);
});

test('a task that the phone does not keep comes from the server', async () => {
  await renderApp({
    ...TASK_ROUTE,
    prepare: ({ server }) =>
      server.setHandler('GET /tasks/task-1', () => buildReported({ status: 'approved' })),
  });

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('a task that the member may no longer see is explained', async () => {
  await renderApp(TASK_ROUTE);

  expect(await screen.findByText('Task not available')).toBeOnTheScreen();
});
