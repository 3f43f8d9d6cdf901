import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import {
  buildArea,
  buildCompany,
  buildInspection,
  buildMember,
  buildPoint,
  buildProperty,
  buildRating,
  buildTask,
} from '../../../../test/server/rows';

const STRUCTURE = { properties: [buildProperty()], areas: [buildArea()], points: [buildPoint()] };

function buildCompleted(completedAt: string) {
  return buildInspection({ status: 'completed', completedAt, okCount: 7, deficientCount: 1 });
}

test('an empty company is asked for its first property', async () => {
  await renderApp({ company: buildCompany({ status: 'trial' }) });

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
  expect(screen.getByText('Trial · 7 days left')).toBeOnTheScreen();
});

test('a site manager without properties is told whom to ask', async () => {
  await renderApp({ member: buildMember({ role: 'siteManager' }) });

  expect(await screen.findByText(/Ask your administrator/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add property' })).toBeNull();
});

test('a due area shows its last result under the progress of the month', async () => {
  await renderApp({
    rows: { ...STRUCTURE, inspections: [buildCompleted('2026-12-09T09:00:00Z')] },
  });

  expect(await screen.findByText('Last: 9 Dec · 87.5%')).toBeOnTheScreen();
  expect(screen.getByText('1 area left in January')).toBeOnTheScreen();
  expect(screen.getByText('12 working days to go')).toBeOnTheScreen();
});

test('a due area opens its inspection', async () => {
  await renderApp({ rows: STRUCTURE });

  fireEvent.press(await screen.findByText('Restroom, 2nd floor'));

  expect(await screen.findByText('Floor clean and dry')).toBeOnTheScreen();
});

test('an area in progress appears once, as an inspection to continue', async () => {
  await renderApp({
    rows: { ...STRUCTURE, inspections: [buildInspection()], ratings: [buildRating()] },
  });

  expect(await screen.findByText('Hansa Tower · 1 of 1 rated')).toBeOnTheScreen();
  expect(screen.getAllByText(/Restroom, 2nd floor/)).toHaveLength(1);
});

test('a rating made offline shows as an unsynced inspection to continue', async () => {
  const { server } = await renderApp({ rows: STRUCTURE });
  fireEvent.press(await screen.findByText('Restroom, 2nd floor'));
  server.isReachable = false;

  fireEvent.press(await screen.findByLabelText('Floor clean and dry: Satisfactory'));
  await screen.findByText('Not synced');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: /^Continue: Restroom/ })).toHaveTextContent(
    /Not synced/,
  );
});

test('the overview opens without a connection', async () => {
  const { server, restart } = await renderApp({ rows: STRUCTURE });
  await screen.findByText('Not inspected yet');
  server.isReachable = false;

  await restart();

  expect(await screen.findByText('Not inspected yet')).toBeOnTheScreen();
});

test.each([
  ['Add its checklist', { points: [] }],
  ['Add areas', { points: [], areas: [] }],
  ['All areas inspected', { inspections: [buildCompleted('2027-01-05T09:00:00Z')] }],
])('the overview says "%s" when no area is due', async (expectedText, rows) => {
  await renderApp({ rows: { ...STRUCTURE, ...rows } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a tile opens the tasks that it counts', async () => {
  const tasks = [
    buildTask({ pointLabel: 'Late task', dueDate: '2027-01-12' }),
    buildTask({ id: 'task-2', pointLabel: 'Punctual task', dueDate: '2027-01-13' }),
  ];
  await renderApp({ rows: { ...STRUCTURE, tasks } });

  fireEvent.press(await screen.findByRole('button', { name: '1 Overdue' }));

  expect(await screen.findByText('Late task')).toBeOnTheScreen();
  expect(screen.queryByText('Punctual task')).toBeNull();
});

test('a long list can be searched', async () => {
  const areas = Array.from({ length: 20 }, (_, index) =>
    buildArea({ id: `area-${index}`, name: `Room ${index}`, sortIndex: index }),
  );
  await renderApp({ rows: { ...STRUCTURE, areas } });

  fireEvent.changeText(await screen.findByLabelText('Search properties and areas'), 'hansa 19');

  expect(await screen.findByText('Room 19')).toBeOnTheScreen();
  expect(screen.queryByText('Room 1')).toBeNull();
});
