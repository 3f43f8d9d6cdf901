import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import { Refusal } from '../../../../test/server/memoryServer';
import { buildCompany, buildMember } from '../../../../test/server/rows';

const SESSION = { token: 'token', member: buildMember(), company: buildCompany() };
const NO_RESULT = { session: null, setupToken: null, deactivatedCompanyName: null };

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  fireEvent.press(screen.getByText('Send code'));
}

async function submitCode(verify) {
  const app = await renderApp({ signedOut: true });
  app.server.setHandler('POST /auth/request-code', () => null);
  app.server.setHandler('POST /auth/verify', verify);
  submitEmail(' anna@example.com ');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
  return app;
}

test('signs a member in as soon as the sixth digit is entered', async () => {
  const { server } = await submitCode(() => ({ ...NO_RESULT, session: SESSION }));

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/verify').map(({ body }) => body)).toEqual([
    { email: 'anna@example.com', code: '123456' },
  ]);
});

test('explains and clears a wrong code', async () => {
  await submitCode(() => {
    throw new Refusal(400, 'code_invalid');
  });

  expect(await screen.findByText('That code is not right. Please check it.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('keeps the address when the server is unreachable', async () => {
  const { server } = await renderApp({ signedOut: true });
  server.isReachable = false;

  submitEmail('anna@example.com');

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('anna@example.com');
});

test('sets up a company in the chosen language for an unknown address', async () => {
  const { server } = await submitCode(() => ({ ...NO_RESULT, setupToken: 'setup-token' }));
  server.setHandler('POST /auth/register', () => SESSION);

  fireEvent.changeText(await screen.findByLabelText('Company name'), 'Nordglanz');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Anna Berger');
  fireEvent.press(screen.getByLabelText('Language: English'));
  fireEvent.press(screen.getByText('Deutsch'));
  fireEvent.press(await screen.findByText('Testphase starten'));

  await screen.findByLabelText('More');
  expect(server.listRequests('POST /auth/register')[0].body).toEqual({
    setupToken: 'setup-token',
    companyName: 'Nordglanz',
    name: 'Anna Berger',
    locale: 'de',
  });
});

test('says why the member was signed out after a 401', async () => {
  const { server, deliverRows } = await renderApp();
  server.setHandler('GET /sync', () => {
    throw new Refusal(401, 'unauthenticated');
  });

  await deliverRows({});

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
