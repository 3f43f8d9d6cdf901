import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/render';
import { Refusal } from '../../../../../test/server/memoryServer';
import {
  buildArea,
  buildCompany,
  buildInspection,
  buildMember,
  buildPoint,
  buildProperty,
} from '../../../../../test/server/rows';

const CREATE_AREA = 'POST /properties/property-1/areas';
const LIST_INSPECTIONS = 'GET /properties/property-1/inspections';

function buildCompletedInspection(values) {
  return buildInspection({
    status: 'completed',
    completedAt: '2027-01-12T09:00:00Z',
    okCount: 6,
    deficientCount: 1,
    ...values,
  });
}

async function renderProperty({ rows, ...options } = {}) {
  const app = await renderApp({
    route: 'Property',
    params: { propertyId: 'property-1' },
    rows: { properties: [buildProperty()], areas: [buildArea()], points: [buildPoint()], ...rows },
    ...options,
  });
  await screen.findByText('Restroom, 2nd floor');
  return app;
}

function typeAreaName(name) {
  fireEvent.press(screen.getByText('Add area'));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

async function saveArea(server) {
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(server.listRequests(CREATE_AREA)).toHaveLength(1));
  return server.listRequests(CREATE_AREA)[0].body;
}

test.each([
  ['Due', {}],
  ['No checklist', { points: [] }],
  ['In progress', { inspections: [buildInspection()] }],
  ['85.7%', { inspections: [buildCompletedInspection()] }],
  ['Due', { inspections: [buildCompletedInspection({ completedAt: '2026-12-20T09:00:00Z' })] }],
])('an area shows the status "%s", case %#', async (expectedStatus, rows) => {
  await renderProperty({ rows });

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test("a new area's name suggests its kind and template", async () => {
  const { server } = await renderProperty();

  typeAreaName('Teeküche 3. OG');

  expect(await saveArea(server)).toMatchObject({
    kind: 'kitchen',
    labels: expect.arrayContaining(['Worktop clean']),
  });
});

test("a chosen kind overrides the name, and prefers the company's own template", async () => {
  const templates = [{ id: 'template-1', name: 'Our office', kind: 'office', items: ['Desks'] }];
  const { server } = await renderProperty({ rows: { templates } });

  typeAreaName('Kitchen showroom');
  fireEvent.press(screen.getByText('Office'));
  await screen.findByText('Our office');

  expect(await saveArea(server)).toMatchObject({ kind: 'office', labels: ['Desks'] });
});

test('a retry after a failure sends the same area id', async () => {
  const { server } = await renderProperty();
  server.setHandler(CREATE_AREA, () => {
    throw new Refusal(422, 'limit_exceeded');
  });
  typeAreaName('Lobby');
  const { id } = await saveArea(server);
  await screen.findByText(/maximum number of entries/);

  fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(server.listRequests(CREATE_AREA)[1]?.body.id).toBe(id));
});

test("the history joins the server's pages with the phone's inspections, once each", async () => {
  const recent = buildCompletedInspection({ areaName: 'Recent hall' });
  const older = buildCompletedInspection({
    id: 'inspection-2',
    areaName: 'Older hall',
    completedAt: '2026-03-02T09:00:00Z',
  });
  const { server } = await renderProperty({ rows: { inspections: [recent] } });
  server.setHandler(LIST_INSPECTIONS, ({ params }) =>
    params.cursor
      ? { items: [older], nextCursor: null }
      : { items: [recent], nextCursor: recent.id },
  );

  fireEvent.press(screen.getByText('Inspections'));

  await screen.findByText('Older hall');
  expect(screen.getAllByText(/ hall$/).map((title) => title.props.children)).toEqual([
    'Recent hall',
    'Older hall',
  ]);
});

test("offline, the history shows the phone's inspections and says that it is incomplete", async () => {
  const { server } = await renderProperty({ rows: { inspections: [buildCompletedInspection()] } });
  server.isReachable = false;

  fireEvent.press(screen.getByText('Inspections'));

  expect(await screen.findByText(/Older inspections couldn’t be loaded/)).toBeOnTheScreen();
  expect(screen.getByText('12 Jan 2027 · Anna Berger')).toBeOnTheScreen();
});

test('a search among many areas shows only the matches', async () => {
  const rooms = Array.from({ length: 12 }, (_, index) =>
    buildArea({ id: `room-${index}`, name: `Room ${index}`, sortIndex: index + 1 }),
  );
  await renderProperty({ rows: { areas: [buildArea(), ...rooms] } });

  fireEvent.changeText(screen.getByPlaceholderText('Search areas'), 'room 7');

  expect(await screen.findAllByText(/^Room /)).toHaveLength(1);
  expect(screen.queryByText('Inspections')).toBeNull();
});

test.each([
  ['Choose a foreman', 'Create foreman'],
  ['Add your client', 'Add recipient'],
])('the hint "%s" opens its form', async (hint, expectedTitle) => {
  await renderProperty({ rows: { properties: [buildProperty({ defaultForemanId: null })] } });

  fireEvent.press(screen.getByText(hint));

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a site manager edits areas but has no property settings', async () => {
  await renderProperty({ member: buildMember({ role: 'siteManager' }) });

  expect(screen.getByText('Add area')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Property settings')).toBeNull();
  expect(screen.queryByText('Add your client')).toBeNull();
});

test('after the trial, Add area opens the subscribe prompt', async () => {
  await renderProperty({
    company: buildCompany({ status: 'expired', trialEndsAt: '2027-01-01T00:00:00Z' }),
  });

  fireEvent.press(screen.getByText('Add area'));

  expect(await screen.findByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
  expect(screen.queryByText('New area')).toBeNull();
});

test('says so when the open property is deleted on another phone', async () => {
  const { deliverRows } = await renderProperty();

  await deliverRows({ properties: [buildProperty({ active: false })] });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
