import type { Page } from '@playwright/test';

import { captureSharedText, expect, test } from './support';

async function openTeam(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Team/ }).click();
}

test('the shared link of a new foreman opens their PIN pad', async ({ company, openPhone }) => {
  const { page } = await openPhone({ user: company.admin });
  await openTeam(page);

  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByRole('button', { name: /^Create foreman/ }).click();
  await page.getByLabel('Name', { exact: true }).fill('Marek Kowalski');
  await page.getByLabel('PIN', { exact: true }).fill('2580');
  await page.getByRole('button', { name: 'Create and show link' }).click();
  const message = await captureSharedText(page.getByRole('button', { name: 'Share link' }));

  const foremanPhone = await openPhone({ path: message.slice(message.indexOf('/f/')) });
  await expect(foremanPhone.page.getByText('Marek Kowalski · Berger Cleaning')).toBeVisible();
});

test('an invited site manager gets an e-mail and a property', async ({
  company,
  server,
  openPhone,
}) => {
  await company.createProperty();
  const { page } = await openPhone({ user: company.admin });
  await openTeam(page);

  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByRole('button', { name: /^Invite site manager/ }).click();
  await page.getByLabel('Name', { exact: true }).fill('Aylin Demir');
  await page.getByLabel('E-mail', { exact: true }).fill('aylin@example.com');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await page.getByRole('button', { name: /^Properties/ }).click();
  await page.getByRole('checkbox', { name: 'Hansa Tower' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Properties Hansa Tower' })).toBeVisible();
  expect(await server.listMessages('aylin@example.com')).toHaveLength(1);
});

test('deactivating a foreman signs their phone out', async ({ company, openPhone }) => {
  const foremanPhone = await openPhone({ user: company.foreman });
  const { page } = await openPhone({ user: company.admin });
  await openTeam(page);

  await page.getByRole('button', { name: /Piotr Nowak/ }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await expect(foremanPhone.page.getByText(/You were signed out/)).toBeVisible();
});
