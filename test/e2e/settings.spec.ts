import type { Page } from '@playwright/test';

import { captureSharedText, chooseFile, expect, PHOTOS, test } from './support';

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
}

async function openHolidays(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: /^Holidays/ }).click();
}

test('a region adds its public holidays, and each stays removable', async ({
  company,
  openPhone,
}) => {
  const { page } = await openPhone({ user: company.admin });
  await openHolidays(page);

  await page.getByRole('button', { name: /^Public holidays/ }).click();
  await page.getByRole('searchbox').fill('hamburg');
  await page.getByRole('radio', { name: /Hamburg/ }).click();
  const removeButton = page.getByRole('button', { name: 'Remove Good Friday on 26 Mar 2027' });
  await removeButton.click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(removeButton).toBeHidden();
  await expect(page.getByText('Monday, 29 March')).toBeVisible();
});

test('a day picked in the calendar becomes a holiday', async ({ company, openPhone }) => {
  const { page } = await openPhone({ user: company.admin });
  await openHolidays(page);

  await page.getByRole('button', { name: 'Add holiday' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: 'Monday, 8 February' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Company holiday')).toBeVisible();
  expect((await company.pullRows()).holidays).toMatchObject([{ date: '2027-02-08' }]);
});

test('a picked image becomes the company logo', async ({ company, openPhone }) => {
  const { page } = await openPhone({ user: company.admin });
  await openSettings(page);

  await chooseFile(page.getByRole('button', { name: /^Logo/ }), PHOTOS.defect);

  await expect(page.getByRole('img', { name: 'Your logo' }).first()).toBeVisible();
});

test('after the trial an edit leads to the subscribe prompt', async ({
  company,
  openPhone,
  clock,
}) => {
  await clock.set('2027-01-29T09:00:00+01:00');
  const { page } = await openPhone({ user: company.admin });
  await openSettings(page);

  await page.getByRole('button', { name: /^Company name/ }).click();

  await expect(page.getByText(/Buying in the app is not available. Write to \S+@/)).toBeVisible();
});

test('the company is deleted only after its name is typed', async ({ company, openPhone }) => {
  const { page } = await openPhone({ user: company.admin });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete company' }).click();
  const confirmation = page.getByLabel('Type the company’s name to confirm');
  const deleteButton = page.getByRole('button', { name: 'Delete company for good' });

  await confirmation.fill('Berger');
  await deleteButton.click();
  await expect(page.getByText('That does not match the company’s name.')).toBeVisible();
  await confirmation.fill('Berger Cleaning');
  await deleteButton.click();

  await expect(page.getByText('The company was deleted.')).toBeVisible();
  await expect(page.getByText(/You were signed out/)).toBeHidden();
  await expect(company.pullRows()).rejects.toThrow(/401/);
});

test('the shared export link downloads a ZIP file', async ({ company, openPhone }) => {
  const { page } = await openPhone({ user: company.admin });
  await openSettings(page);

  await page.getByRole('button', { name: /^Export data/ }).click();
  const url = await captureSharedText(page.getByRole('button', { name: /^Share download link/ }));

  expect((await page.request.get(url)).headers()['content-type']).toBe('application/zip');
});

test('a site manager deletes their own account', async ({ company, openPhone }) => {
  const { page } = await openPhone({ user: company.siteManager });
  await openSettings(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete account for good' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(company.siteManager.api.get('/sync')).rejects.toThrow(/401/);
});
