import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import { Refusal } from '../../../../test/server/memoryServer';
import { buildForeman, buildMember, buildTask } from '../../../../test/server/rows';
import { openEngine } from '../../../../test/server/seededEngine';

const renderSettings = (options = {}) => renderApp({ route: 'Settings', ...options });

async function expectRequest(server, route, expectedBody) {
  await waitFor(() => expect(server.listRequests(route)[0]?.body).toEqual(expectedBody));
}

test('switches the language offline and keeps it after a restart', async () => {
  const { server, restart } = await renderSettings();
  server.isReachable = false;

  fireEvent.press(screen.getByText('App language'));
  fireEvent.press(screen.getByText('Deutsch'));
  await screen.findByText(/Die App ist umgestellt/);
  await restart();

  expect(await screen.findByText('Ihr Konto')).toBeOnTheScreen();
});

async function chooseGerman(rowTitle, options = {}) {
  const app = await renderSettings(options);
  app.server.setHandler('PATCH /me', () => null);
  app.server.setHandler('PATCH /company', () => null);
  fireEvent.press(screen.getByText(rowTitle));
  fireEvent.press(screen.getByText('Deutsch'));
  return app;
}

test.each([
  ['App language', 'Berichte umstellen'],
  ['Company language', 'Switch reports'],
])('an administrator switches the reports through "%s"', async (rowTitle, confirmLabel) => {
  const { server } = await chooseGerman(rowTitle);

  fireEvent.press(await screen.findByText(confirmLabel));

  await expectRequest(server, 'PATCH /company', { locale: 'de' });
});

test('an administrator switches the app and keeps the language of the reports', async () => {
  const { server } = await chooseGerman('App language');

  fireEvent.press(await screen.findByText('Auf Englisch lassen'));

  expect(await screen.findByText(/^English · /)).toBeOnTheScreen();
  expect(server.listRequests('PATCH /company')).toEqual([]);
});

test('keeps a typed name and says why it cannot be saved offline', async () => {
  const { server } = await renderSettings();
  server.isReachable = false;

  fireEvent.press(screen.getByText('Your name'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Anna Vogel');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna Vogel');
});

test('shows the new company name after saving', async () => {
  const { server } = await renderSettings();
  server.setHandler('PATCH /company', ({ body }) => {
    server.company = { ...server.company, ...body };
    server.putRows({});
  });

  fireEvent.press(screen.getByText('Company name'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Südglanz');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Südglanz')).toBeOnTheScreen();
});

test('a site manager turns the morning e-mail off', async () => {
  const { server } = await renderSettings({ member: buildMember({ role: 'siteManager' }) });

  fireEvent.press(screen.getByRole('switch', { checked: true }));

  await expectRequest(server, 'PATCH /me', { morningEmailEnabled: false });
});

test('uploads a logo before assigning it to the company', async () => {
  const { server } = await renderSettings({ adapters: { generateId: () => 'logo-key' } });

  fireEvent.press(screen.getByText('Logo'));

  await expectRequest(server, 'PATCH /company', { logoKey: 'logo-key' });
  expect(server.uploadedKeys).toEqual(['logo-key']);
});

test('shares the download link of the export', async () => {
  const { server, adapters } = await renderSettings();
  server.setHandler('POST /company/export', () => ({ url: 'https://export.test/1' }));

  fireEvent.press(screen.getByText('Export data'));
  fireEvent.press(screen.getByText('Share download link'));

  await waitFor(() =>
    expect(adapters.sharing.shareText).toHaveBeenCalledWith('https://export.test/1'),
  );
});

test('offers no company settings to a foreman', async () => {
  await renderApp({ route: 'SettingsTab', member: buildForeman() });

  expect(screen.getByText('Delete account')).toBeOnTheScreen();
  expect(screen.queryByText(/company|export/i)).toBeNull();
});

test('the only administrator stays signed in when deleting the account is refused', async () => {
  const { server, adapters } = await renderSettings();
  server.setHandler('DELETE /me', () => {
    throw new Refusal(409, 'last_admin');
  });

  fireEvent.press(screen.getByText('Delete account'));
  fireEvent.press(screen.getByText('Delete account for good'));

  expect(await screen.findByText(/needs an administrator/)).toBeOnTheScreen();
  expect(await adapters.tokenStore.getToken()).not.toBeNull();
});

test('the sign-out warning counts unsent work', async () => {
  const task = buildTask({ status: 'inReview', attemptCount: 1, doneAt: '2027-01-13T08:30:00Z' });
  const { server } = await renderApp({
    route: 'TaskDetail',
    params: { taskId: task.id },
    rows: { tasks: [task] },
  });
  const approveButton = await screen.findByText('Approve');
  server.isReachable = false;
  fireEvent.press(approveButton);

  fireEvent.press(await screen.findByLabelText('More'));
  await screen.findByText('1 item not sent');
  fireEvent.press(screen.getByText('Settings'));
  fireEvent.press(await screen.findByText('Sign out'));

  expect(await screen.findByText('1 item has not been sent')).toBeOnTheScreen();
});

test('the sign-out warning counts work that the server rejected', async () => {
  await renderApp({
    route: 'Settings',
    async prepare({ server, adapters }) {
      server.answerChange = () => ({ status: 'rejected', code: 'not_found' });
      const phone = await openEngine(server, adapters);
      await phone.commands.approveTask(buildTask({ status: 'inReview' }));
      await phone.sync();
      await phone.close();
    },
  });
  await screen.findByLabelText('Sync: needs your attention', { includeHiddenElements: true });

  fireEvent.press(await screen.findByText('Sign out'));

  expect(await screen.findByText('1 item has not been sent')).toBeOnTheScreen();
});
