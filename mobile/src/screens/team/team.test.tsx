import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import { Refusal } from '../../../../test/server/memoryServer';
import { buildForeman, buildMember, buildProperty } from '../../../../test/server/rows';

const SITE_MANAGER = buildMember({ id: 'manager-1', role: 'siteManager', name: 'Tom Keller' });

async function openAddSheet(label, values) {
  const app = await renderApp({ route: 'Team' });
  fireEvent.press(screen.getByText('Add member'));
  fireEvent.press(screen.getByText(label));
  Object.entries(values).forEach(([name, text]) =>
    fireEvent.changeText(screen.getByLabelText(name), text),
  );
  return app;
}

async function renderMember(member, rows = {}) {
  const app = await renderApp({
    route: 'Member',
    params: { memberId: member.id },
    rows: { members: [member], ...rows },
  });
  await screen.findByText(member.name);
  return app;
}

test.each([
  [{ lockedUntil: '2027-01-13T08:50:00Z' }, 1],
  [{ lockedUntil: '2027-01-13T08:30:00Z' }, 0],
  [{ pinResetRequired: true }, 1],
])('a foreman with %j has %d lock badge', async (values, expectedCount) => {
  await renderApp({ route: 'Team', rows: { members: [buildForeman(values)] } });

  await screen.findByText('Piotr Nowak');

  expect(screen.queryAllByText('Locked')).toHaveLength(expectedCount);
});

test('refuses a PIN of three digits', async () => {
  await openAddSheet('Create foreman', { Name: 'Marek', PIN: '123' });

  fireEvent.press(screen.getByText('Create and show link'));

  expect(await screen.findByText('The PIN must be 4 to 6 digits.')).toBeOnTheScreen();
});

test('shows at the invitation that its address is taken', async () => {
  const { server } = await openAddSheet('Invite site manager', {
    Name: 'Tom',
    'E-mail': 'tom@a.de',
  });
  server.setHandler('POST /members/invitations', () => {
    throw new Refusal(409, 'email_taken');
  });

  fireEvent.press(screen.getByText('Send invitation'));

  expect(await screen.findByText(/already belongs to an account/)).toBeOnTheScreen();
});

test('shares a new link in the language of the foreman', async () => {
  const { server, adapters } = await renderMember(buildForeman({ locale: 'de' }));
  server.setHandler('POST /members/foreman-1/link', () => ({ url: 'https://a.de/f/token' }));

  fireEvent.press(screen.getByText('Share a new link'));
  fireEvent.press(screen.getByText('Create link'));
  fireEvent.press(await screen.findByText('Share link'));

  await waitFor(() =>
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      'Hallo Piotr Nowak, hier ist Ihr persönlicher Link zu Reinblick (Nordglanz): https://a.de/f/token',
    ),
  );
});

test('adds a property to the existing assignments of a site manager', async () => {
  const properties = [
    buildProperty({ siteManagerIds: [SITE_MANAGER.id] }),
    buildProperty({ id: 'property-2', name: 'Parkklinik' }),
  ];
  const { server } = await renderMember(SITE_MANAGER, { properties });
  server.setHandler('PUT /members/manager-1/properties', () => null);

  fireEvent.press(screen.getByText('Hansa Tower'));
  fireEvent.press(await screen.findByText('Parkklinik'));
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Make administrator');
  expect(server.listRequests('PUT /members/manager-1/properties')[0].body).toEqual({
    propertyIds: ['property-1', 'property-2'],
  });
});

test('makes a site manager an administrator after a confirmation', async () => {
  const { server } = await renderMember(SITE_MANAGER);
  server.setHandler('PATCH /members/manager-1', ({ body }) =>
    server.putRows({ members: [{ ...SITE_MANAGER, ...body }] }),
  );

  fireEvent.press(screen.getByText('Make administrator'));
  fireEvent.press(screen.getByText('Change role'));

  expect(await screen.findByText('All properties')).toBeOnTheScreen();
});

test('asks before unsaved assignments are left', async () => {
  await renderMember(SITE_MANAGER, { properties: [buildProperty()] });
  fireEvent.press(screen.getByText('No property assigned'));
  fireEvent.press(await screen.findByText('Hansa Tower'));

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Keep editing'));

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
});

test('resets the PIN of a locked foreman', async () => {
  const { server } = await renderMember(buildForeman({ pinResetRequired: true }));
  server.setHandler('PUT /members/foreman-1/pin', () =>
    server.putRows({ members: [buildForeman()] }),
  );

  fireEvent.press(screen.getByText('Reset PIN'));
  fireEvent.changeText(screen.getByLabelText('New PIN'), '2580');
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('New PIN saved');
  await waitFor(() => expect(screen.queryByText('Locked')).toBeNull());
  expect(server.listRequests('PUT /members/foreman-1/pin')[0].body).toEqual({ pin: '2580' });
});

test("creates a foreman in another language than the company's", async () => {
  const { server } = await openAddSheet('Create foreman', { Name: 'Marek', PIN: '1234' });
  server.setHandler('POST /members/foremen', () => ({ url: 'https://reinblick.example/f/1' }));

  fireEvent.press(screen.getByText('Deutsch'));
  fireEvent.press(screen.getByText('Create and show link'));

  await screen.findByText('Share link');
  expect(server.listRequests('POST /members/foremen')[0].body).toMatchObject({ locale: 'de' });
});
