import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { renderApp } from '../../../../test/render';
import { Refusal } from '../../../../test/server/memoryServer';
import { buildCompany, buildForeman, buildMember, NOW } from '../../../../test/server/rows';
import { en } from '../../i18n/en';

const LINK_TOKEN = 'a'.repeat(43);
const LINK = `https://reinblick.example/f/${LINK_TOKEN}`;
const LOCK_END = new Date(Date.parse(NOW) + 15 * 60_000).toISOString();
const GREETING = {
  memberName: 'Piotr Nowak',
  companyName: 'Nordglanz',
  locale: 'en',
  lockedUntil: null,
  pinResetRequired: false,
};

function renderSignedOut(getGreeting = () => GREETING) {
  return renderApp({
    signedOut: true,
    member: buildForeman(),
    prepare: ({ server }) => server.setHandler('POST /auth/foreman-link', getGreeting),
  });
}

async function openLink(url) {
  await act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })),
  );
}

async function submitPin(signIn) {
  const app = await renderSignedOut();
  app.server.setHandler('POST /auth/foreman', signIn);
  await openLink(LINK);
  await screen.findByText('Piotr Nowak · Nordglanz');
  [...'4711'].forEach((digit) => fireEvent.press(screen.getByText(digit)));
  fireEvent.press(screen.getByLabelText('Sign in'));
  return app;
}

test('a link that starts the app opens the PIN pad in the language of the foreman', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`reinblick://f/${LINK_TOKEN}`);

  await renderSignedOut(() => ({ ...GREETING, locale: 'de' }));

  expect(await screen.findByText('PIN eingeben')).toBeOnTheScreen();
});

test.each([
  [`Your link: ${LINK}`, 'Piotr Nowak · Nordglanz'],
  ['https://example.com', 'That is not a foreman link. Please copy the whole link.'],
])('pasting "%s" shows "%s"', async (clipboardText, expectedText) => {
  Clipboard.getStringAsync.mockResolvedValueOnce(clipboardText);
  await renderSignedOut();

  fireEvent.press(screen.getByText('I have a foreman link'));
  fireEvent.press(await screen.findByText('Paste link'));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the right PIN opens the two tabs of a foreman', async () => {
  const { server } = await submitPin(() => ({
    token: 'token',
    member: buildForeman(),
    company: buildCompany(),
  }));

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Properties')).toBeNull();
  expect(server.listRequests('POST /auth/foreman')[0].body).toEqual({
    linkToken: LINK_TOKEN,
    pin: '4711',
  });
});

test('a wrong PIN is cleared and the remaining tries are shown', async () => {
  await submitPin(() => {
    throw new Refusal(400, 'pin_invalid', { attemptsLeft: 3 });
  });

  expect(await screen.findByText('Wrong PIN. 3 tries left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
});

test('a lock disables the pad until its countdown ends', async () => {
  const { server } = await submitPin(() => {
    throw new Refusal(423, 'account_locked', { lockedUntil: LOCK_END });
  });
  await screen.findByText('15:00');
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  server.now = () => Date.parse(LOCK_END);

  await screen.findByText('Enter PIN');
  expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
});

test('a revoked link says what to do', async () => {
  await renderSignedOut(() => {
    throw new Refusal(404, 'link_invalid');
  });

  await openLink(LINK);

  expect(await screen.findByText(/Ask your company for a new one/)).toBeOnTheScreen();
});

async function openLinkAs(member, getGreeting = () => GREETING) {
  const app = await renderApp({ member, company: buildCompany({ name: 'Nordglanz' }) });
  app.server.setHandler('POST /auth/foreman-link', getGreeting);
  await openLink(LINK);
  return app;
}

test('a foreman who opens their own link stays signed in', async () => {
  await openLinkAs(buildForeman());

  expect(await screen.findByText('Signed in as Piotr Nowak')).toBeOnTheScreen();
});

test("another member's link leads to the PIN after a confirmation", async () => {
  await openLinkAs(buildMember());

  fireEvent.press(await screen.findByText('Switch account'));

  expect(await screen.findByText('Piotr Nowak · Nordglanz')).toBeOnTheScreen();
});

test('a declined account switch keeps the session', async () => {
  const { adapters } = await openLinkAs(buildMember());
  const cancelButton = await screen.findByText('Cancel');

  await act(async () => fireEvent.press(cancelButton));

  expect(await adapters.tokenStore.getToken()).not.toBeNull();
});

test('a revoked link offers no account switch', async () => {
  await openLinkAs(buildMember(), () => {
    throw new Refusal(404, 'link_invalid');
  });

  expect(await screen.findByText(en.errors.code.link_invalid)).toBeOnTheScreen();
  expect(screen.queryByText('Switch account')).toBeNull();
});
