import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import {
  buildArea,
  buildInspection,
  buildMember,
  buildPoint,
  buildProperty,
} from '../../../../test/server/rows';

const CLINIC = buildProperty({
  id: 'property-2',
  name: 'Ärztehaus',
  addressText: 'Parkweg 3, Kiel',
});

test('lists the active properties in dictionary order', async () => {
  const deleted = buildProperty({ id: 'property-3', name: 'Old Tower', active: false });
  await renderApp({
    route: 'Properties',
    rows: { properties: [buildProperty(), CLINIC, deleted] },
  });

  const titles = await screen.findAllByText(/Tower|Ärztehaus/);

  expect(titles.map((title) => title.props.children)).toEqual(['Ärztehaus', 'Hansa Tower']);
});

test('searches the address as well as the name', async () => {
  await renderApp({ route: 'Properties', rows: { properties: [buildProperty(), CLINIC] } });

  fireEvent.changeText(await screen.findByLabelText('Search properties'), 'kiel');

  expect(screen.getByText('Ärztehaus')).toBeOnTheScreen();
  expect(screen.queryByText('Hansa Tower')).toBeNull();
});

test.each([
  ['2026-12-31T22:30:00Z', '1 due'],
  ['2026-12-31T23:30:00Z', 'All inspected'],
])('an inspection at %s leaves the property "%s"', async (completedAt, expectedBadge) => {
  const rows = {
    properties: [buildProperty()],
    areas: [buildArea(), buildArea({ id: 'area-without-points' })],
    points: [buildPoint()],
    inspections: [buildInspection({ status: 'completed', completedAt })],
  };

  await renderApp({ route: 'Properties', rows });

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

test('a site manager without properties is told whom to ask, and cannot add one', async () => {
  await renderApp({ route: 'Properties', member: buildMember({ role: 'siteManager' }) });

  expect(await screen.findByText(/Ask your administrator/)).toBeOnTheScreen();
  expect(screen.queryByText('Add property')).toBeNull();
});

test('a new property that fails offline keeps its input', async () => {
  const { server } = await renderApp({ route: 'NewProperty' });
  server.isReachable = false;

  fireEvent.changeText(screen.getByLabelText('Name'), 'Dockside');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dockside');
});
