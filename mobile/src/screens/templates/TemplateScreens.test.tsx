import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import { buildMember } from '../../../../test/server/rows';

const TEMPLATE = { id: 'template-1', name: 'Lift', kind: 'other', items: ['Buttons', 'Mirror'] };

async function renderTemplate(options = {}) {
  const app = await renderApp({
    route: 'Template',
    params: { templateId: TEMPLATE.id },
    rows: { templates: [TEMPLATE] },
    ...options,
  });
  await screen.findByText('Mirror');
  return app;
}

function chooseRowAction(label, action) {
  fireEvent.press(screen.getByText(label));
  fireEvent.press(screen.getByText(action));
}

test('saves the edited order', async () => {
  const route = 'PUT /templates/template-1';
  const { server } = await renderTemplate();

  chooseRowAction('Mirror', 'Move to top');
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() =>
    expect(server.listRequests(route)[0]?.body.items).toEqual(['Mirror', 'Buttons']),
  );
});

test('asks before leaving with unsaved changes', async () => {
  await renderTemplate();

  chooseRowAction('Mirror', 'Remove');
  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('refuses a template without points', async () => {
  await renderApp({ route: 'NewTemplate', params: {} });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Lift');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Add at least one point.')).toBeOnTheScreen();
});

test('a site manager can only read a template', async () => {
  await renderTemplate({ member: buildMember({ role: 'siteManager' }) });

  expect(screen.queryByText('Save')).toBeNull();
});

test("shows a built-in template in the app's language", async () => {
  await renderApp({
    route: 'Template',
    params: { templateId: 'restroom' },
    language: 'de',
    member: buildMember({ locale: 'de' }),
  });

  expect(await screen.findByText('Spiegel streifenfrei')).toBeOnTheScreen();
});
