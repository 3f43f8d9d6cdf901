import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../test/fakes/fakeBilling';
import { renderApp } from '../../../../test/render';
import { buildCompany, buildForeman } from '../../../../test/server/rows';

const EXPIRED_COMPANY = buildCompany({ status: 'expired', trialEndsAt: '2027-01-10T08:00:00Z' });

function renderExpired(options) {
  return renderApp({
    route: 'Subscription',
    company: EXPIRED_COMPANY,
    prepare: ({ server }) =>
      server.setHandler('GET /company/subscription', () => ({
        operatorEmail: 'sales@example.com',
      })),
    ...options,
  });
}

test.each([
  ['2027-01-20T08:41:00Z', 'Trial · 7 days left'],
  ['2027-01-13T23:30:00Z', 'Trial · 1 day left'],
  ['2027-01-13T20:00:00Z', 'Trial ends today'],
])('a trial that ends at %s reads "%s"', async (trialEndsAt, expectedText) => {
  await renderApp({ route: 'More', company: buildCompany({ status: 'trial', trialEndsAt }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an edit after the trial opens the prompt with the address of the operator', async () => {
  await renderExpired({ route: 'Settings' });

  fireEvent.press(screen.getByText('Company name'));

  expect(await screen.findByText(/Write to sales@example.com/)).toBeOnTheScreen();
});

test('a store purchase does not lift the read-only state by itself', async () => {
  await renderExpired({ adapters: { billing: createFakeBilling('purchased') } });

  fireEvent.press(await screen.findByText('Subscribe now'));

  expect(await screen.findByText(/once the purchase is confirmed/)).toBeOnTheScreen();
  expect(screen.getByText('Trial ended')).toBeOnTheScreen();
});

test('refers other members to their administrator', async () => {
  await renderExpired({ member: buildForeman() });

  expect(screen.getByText(/Your administrator can/)).toBeOnTheScreen();
});
