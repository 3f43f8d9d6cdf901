import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/render';
import { buildForeman, buildProperty } from '../../../../../test/server/rows';

const INVITE_MEMBER = 'POST /members/invitations';
const UPDATE_PROPERTY = 'PATCH /properties/property-1';

async function renderSettings(action) {
  const app = await renderApp({
    route: 'PropertySettings',
    params: { propertyId: 'property-1', action },
    rows: {
      properties: [buildProperty({ targetRate: 95 })],
      members: [buildForeman(), buildForeman({ id: 'foreman-2', name: 'Gone', active: false })],
      recipients: [{ id: 'recipient-1', propertyId: 'property-1', email: 'a@b.de', name: null }],
    },
  });
  await screen.findAllByText('Piotr Nowak', { includeHiddenElements: true });
  app.server.setHandler(UPDATE_PROPERTY, () => null);
  return app;
}

test.each([
  ['client@', 'Enter a valid e-mail address.'],
  ['A@b.de', 'This address already gets the report.'],
])('refuses the recipient %s', async (email, expectedMessage) => {
  await renderSettings('addRecipient');

  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['92,5', 92.5],
  ['', null],
])('saves the target %j as %s', async (text, targetRate) => {
  const { server } = await renderSettings();

  fireEvent.press(screen.getByText('Target rate'));
  fireEvent.changeText(screen.getByLabelText('Compliance rate in %'), text);
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() =>
    expect(server.listRequests(UPDATE_PROPERTY)[0]?.body).toEqual({ targetRate }),
  );
});

test('offers only active foremen', async () => {
  await renderSettings('chooseForeman');

  expect(screen.getByRole('radio', { name: /Piotr Nowak/, checked: true })).toBeOnTheScreen();
  expect(screen.queryByText('Gone')).toBeNull();
});

test('a site manager invited here is assigned to the property', async () => {
  const { server } = await renderSettings();
  server.setHandler(INVITE_MEMBER, () => null);

  fireEvent.press(screen.getByText('Site managers'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Aylin Demir');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'aylin@example.com');
  fireEvent.press(screen.getByText('Send invitation'));

  await screen.findByText('Invitation sent to aylin@example.com');
  expect(server.listRequests(INVITE_MEMBER)[0].body.propertyIds).toEqual(['property-1']);
});
