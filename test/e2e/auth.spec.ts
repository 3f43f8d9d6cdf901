import type { Page } from '@playwright/test';

import { expect, test } from './support';

const LOCK_DURATION_MS = 15 * 60_000;

async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a new address sets up a company and is asked for its first property', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone();

  await page.getByLabel('Work e-mail').fill('new@example.com');
  const code = await server.receiveCode('new@example.com', () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Company name').fill('Blitzblank GmbH');
  await page.getByLabel('Your name').fill('Nina Vogel');
  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(page.getByText('Add your first property')).toBeVisible();
  await expect(page.getByText('Trial · 14 days left')).toBeVisible();
});

test('acceptance 6: five wrong PINs lock the account for 15 minutes', async ({
  company,
  openPhone,
  clock,
}) => {
  const { linkToken, pin } = company.foreman;
  const { page } = await openPhone({ path: `/f/${linkToken}` });

  for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '0000');
    await expect(page.getByText(`Wrong PIN. ${attemptsLeft} left.`)).toBeVisible();
  }
  await enterPin(page, '0000');
  await expect(page.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);

  await page.reload();
  await expect(page.getByText('Account locked')).toBeVisible();
  await expect(page.getByRole('button', { name: '1', exact: true })).toBeDisabled();

  await clock.advance(LOCK_DURATION_MS);
  await enterPin(page, pin);
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
});

test("a foreman's link takes over a phone on which someone else is signed in", async ({
  company,
  openPhone,
}) => {
  const { linkToken, pin } = company.foreman;
  const { page } = await openPhone({ user: company.siteManager, path: `/f/${linkToken}` });

  await page.getByRole('button', { name: 'Switch account' }).click();
  await enterPin(page, pin);

  await expect(page.getByText('No open tasks')).toBeVisible();
});
