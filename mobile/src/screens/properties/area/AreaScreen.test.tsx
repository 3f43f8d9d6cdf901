import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/render';
import { buildArea, buildMember, buildPoint, buildProperty } from '../../../../../test/server/rows';

const REORDER_POINTS = 'PUT /areas/area-1/point-order';

async function renderArea(labels = ['Point A', 'Point B'], options = {}) {
  const points = labels.map((label, index) =>
    buildPoint({ id: `point-${index}`, label, sortIndex: index }),
  );
  const app = await renderApp({
    route: 'Area',
    params: { areaId: 'area-1' },
    rows: { properties: [buildProperty()], areas: [buildArea()], points },
    ...options,
  });
  await screen.findByText(labels[0]);
  return app;
}

function listLabels() {
  return screen.getAllByText(/^Point /).map((label) => label.props.children);
}

function runScreenReaderAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a screen reader action moves a point', async () => {
  const { server } = await renderArea();
  server.setHandler(REORDER_POINTS, () => null);

  runScreenReaderAction('Point B', 'Move up');

  await waitFor(() =>
    expect(server.listRequests(REORDER_POINTS)[0]?.body).toEqual({ ids: ['point-1', 'point-0'] }),
  );
  expect(listLabels()).toEqual(['Point B', 'Point A']);
});

test('a move that fails is shown and reverted', async () => {
  const { server } = await renderArea();
  server.isReachable = false;

  runScreenReaderAction('Point A', 'Move down');

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
  await waitFor(() => expect(listLabels()).toEqual(['Point A', 'Point B']));
});

test('a long checklist renders only the visible rows', async () => {
  await renderArea(Array.from({ length: 500 }, (_, index) => `Point ${index}`));

  expect(listLabels().length).toBeLessThan(50);
});

test('refuses a point that the checklist already has', async () => {
  await renderArea();

  fireEvent.press(screen.getByText('Add point'));
  fireEvent.changeText(screen.getByLabelText('Inspection point'), ' point  a');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('The checklist already has this point.')).toBeOnTheScreen();
});

test('each point of a series gets its own id', async () => {
  const route = 'POST /areas/area-1/points';
  const { server } = await renderArea();
  server.setHandler(route, () => null);
  fireEvent.press(screen.getByText('Add point'));

  for (const label of ['Mirror', 'Soap']) {
    fireEvent.changeText(screen.getByLabelText('Inspection point'), label);
    fireEvent.press(screen.getByText('Save and add another'));
    await screen.findByText(`Added: ${label}`);
  }

  expect(new Set(server.listRequests(route).map(({ body }) => body.id)).size).toBe(2);
});

test('a template adds only the points that the area lacks', async () => {
  const route = 'POST /areas/area-1/apply-template';
  const { server } = await renderArea(['worktop clean']);
  server.setHandler(route, () => null);

  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(screen.getByText('Apply template'));
  fireEvent.press(screen.getByText('Kitchen'));

  expect(await screen.findByText('8 points added')).toBeOnTheScreen();
  expect(server.listRequests(route)[0].body.labels).not.toContain('Worktop clean');
});

test('deleting a point asks first and names it', async () => {
  const { server } = await renderArea();

  runScreenReaderAction('Point A', 'Delete');

  expect(await screen.findByText('Delete “Point A”?')).toBeOnTheScreen();
  expect(server.listRequests('DELETE /points/point-0')).toEqual([]);
});

test('a site manager cannot save an area as a template', async () => {
  await renderArea(undefined, { member: buildMember({ role: 'siteManager' }) });

  fireEvent.press(screen.getByLabelText('More actions'));

  expect(screen.getByText('Duplicate area')).toBeOnTheScreen();
  expect(screen.queryByText('Save as template')).toBeNull();
});
