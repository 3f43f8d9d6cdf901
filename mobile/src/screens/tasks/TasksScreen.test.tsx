import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import { buildForeman, buildTask } from '../../../../test/server/rows';
import type { Task } from '../../api/types';

const REPORTED = { doneAt: '2027-01-13T08:30:00Z', donePhotoKeys: ['after'], attemptCount: 1 };

function renderForemanTasks(tasks: Task[], params?: object) {
  return renderApp({ member: buildForeman(), rows: { tasks }, route: 'Tasks', params });
}

function buildApproved(pointLabel: string, approvedAt: string) {
  return buildTask({ ...REPORTED, id: pointLabel, pointLabel, status: 'approved', approvedAt });
}

test.each([
  ['2027-01-11', '2 days overdue'],
  ['2027-01-13', 'Due today'],
  ['2027-01-14', 'Due tomorrow'],
  ['2027-01-18', 'Due Mon 18 Jan'],
])('a task due on %s is labelled "%s"', async (dueDate, expectedLabel) => {
  await renderForemanTasks([buildTask({ dueDate })]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a foreman sees open and returned tasks, the most urgent first', async () => {
  await renderForemanTasks([
    buildTask({ id: 'a', pointLabel: 'Task open' }),
    buildTask({ ...REPORTED, id: 'b', pointLabel: 'Task reported', status: 'inReview' }),
    buildTask({
      ...REPORTED,
      id: 'c',
      pointLabel: 'Task returned',
      status: 'returned',
      returnReason: 'Still wet',
      dueDate: '2027-01-12',
    }),
  ]);

  expect(await screen.findByText('“Still wet”')).toBeOnTheScreen();
  expect(screen.getByText('2 open tasks')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Task /).map((node) => node.props.children)).toEqual([
    'Task returned',
    'Task open',
  ]);
});

test('a door label limits the list to its area until all tasks are asked for', async () => {
  const other = buildTask({ id: 'task-2', areaId: 'area-2', pointLabel: 'Steps swept' });
  await renderForemanTasks([buildTask(), other], { areaId: 'area-1' });

  expect(await screen.findByText('Only Restroom, 2nd floor')).toBeOnTheScreen();
  expect(screen.queryByText('Steps swept')).toBeNull();

  fireEvent.press(screen.getByText('Show all tasks'));

  expect(await screen.findByText('Steps swept')).toBeOnTheScreen();
});

test('a manager with nothing to review is led to the open tasks', async () => {
  await renderApp({ rows: { tasks: [buildTask({ foremanId: null })] }, route: 'Tasks' });

  fireEvent.press(await screen.findByRole('button', { name: 'Show open tasks' }));

  expect(await screen.findByRole('button', { name: /Floor clean/ })).toHaveTextContent(
    /No foreman/,
  );
});

test('older approved tasks load page by page, without repeating those on the phone', async () => {
  const january = buildApproved('January task', '2027-01-13T08:35:00Z');
  const november = buildApproved('November task', '2026-11-05T08:00:00Z');
  await renderApp({
    rows: { tasks: [january] },
    route: 'Tasks',
    params: { filter: 'done' },
    prepare: ({ server }) =>
      server.setHandler('GET /tasks', ({ params }) =>
        params.cursor
          ? { items: [november], nextCursor: null }
          : { items: [january], nextCursor: january.id },
      ),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Load older tasks', busy: false }));

  expect(await screen.findByText('November task')).toBeOnTheScreen();
  expect(screen.getAllByText('January task')).toHaveLength(1);
  expect(screen.queryByText('Load older tasks')).toBeNull();
});

test("offline, the phone's approved tasks show with a notice about older ones", async () => {
  const { server } = await renderForemanTasks([
    buildApproved('January task', '2027-01-13T08:35:00Z'),
  ]);
  await screen.findByText('No open tasks');
  server.isReachable = false;

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText(/Older tasks need a connection/)).toBeOnTheScreen();
  expect(screen.getByText('January task')).toBeOnTheScreen();
});

test('a manager is offered the overdue filter only while a task is overdue', async () => {
  const { deliverRows } = await renderApp({ route: 'Tasks', rows: { tasks: [buildTask()] } });
  await screen.findByRole('button', { name: 'Open 1' });
  expect(screen.queryByRole('button', { name: /^Overdue/ })).toBeNull();

  await deliverRows({ tasks: [buildTask({ dueDate: '2027-01-12' })] });

  expect(await screen.findByRole('button', { name: 'Overdue 1' })).toBeOnTheScreen();
});
