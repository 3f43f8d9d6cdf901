import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createChecklistFile } from '../fixtures/workbooks';
import { chooseWorkbook, getButton, openProperty } from './propertySteps';
import { captureSharedFile, expect, test } from './support';

function previewFile(page: Page, bytes: Uint8Array): Promise<void> {
  return chooseWorkbook(getButton(page, 'Choose file'), bytes);
}

test('acceptance 10: 2 blank labels of 20 rows are flagged and 18 points are created', async ({
  company,
  openPhone,
}) => {
  const rows = Array.from({ length: 20 }, (_, index) => [
    index < 10 ? 'Restroom' : 'Kitchen',
    [5, 13].includes(index) ? '' : `Point ${index}`,
  ]);
  await company.createProperty();
  const { page } = await openPhone({ user: company.admin });
  await openProperty(page);
  await getButton(page, 'Import').click();

  await previewFile(page, createChecklistFile(rows));
  await expect(page.getByText('The point has no name')).toHaveCount(2);
  await expect(page.getByText(/Row 7\s*The point has no name/).last()).toBeVisible();
  await expect(page.getByText(/Row 15\s*The point has no name/).last()).toBeVisible();
  await getButton(page, 'Import 18 points').click();

  await expect(getButton(page, /9 points/)).toHaveText([/Restroom/, /Kitchen/]);
  expect((await company.pullRows()).points).toHaveLength(18);
});

test('the sample file imports once, and adds nothing the second time', async ({
  company,
  openPhone,
}) => {
  await company.createProperty();
  const { page } = await openPhone({ user: company.siteManager });
  await openProperty(page);
  await getButton(page, 'Import').click();
  const sample = readFileSync((await captureSharedFile(getButton(page, 'Get a sample file'))).path);

  await previewFile(page, sample);
  await getButton(page, 'Import 16 points').click();
  await getButton(page, 'Import').click();
  await previewFile(page, sample);

  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
});

test('the server matches names as the preview does', async ({ company, openPhone }) => {
  await company.createArea((await company.createProperty()).id, {
    name: 'Große Halle',
    labels: ['Fußboden sauber'],
  });
  const { page } = await openPhone({ user: company.admin });
  await openProperty(page);
  await getButton(page, 'Import').click();

  await previewFile(
    page,
    createChecklistFile([
      ['GROSSE HALLE', 'FUSSBODEN  SAUBER'],
      ['GROSSE HALLE', 'Türen sauber'],
    ]),
  );
  await getButton(page, 'Import 1 point').click();

  await expect(getButton(page, /^Große Halle.*2 points/)).toBeVisible();
  expect((await company.pullRows()).areas).toHaveLength(1);
});
