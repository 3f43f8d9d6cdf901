import { strToU8 } from 'fflate';

import { chooseWorkbook, getButton } from '../e2e/propertySteps';
import { createChecklistFile } from '../fixtures/workbooks';
import { LONG_AREA_NAME, POINT_LABELS } from './fieldContent';
import { test } from './support';

const ROWS = [
  ...POINT_LABELS.map((label) => [LONG_AREA_NAME, label]),
  [LONG_AREA_NAME, ''],
  ['Foyer', 'Boden sauber'],
  ['Foyer', 'Glastüren ohne Griffspuren'],
];

test('import', async ({ company, openPhone, t, capture }) => {
  const property = await company.createProperty();
  await company.createArea(property.id, { name: 'Foyer', labels: ['Boden sauber'] });
  const { page, goOffline } = await openPhone({ user: company.admin });
  await page.getByRole('tab', { name: t('common:tabs.properties') }).click();
  await getButton(page, /^Hansa Tower/).click();
  await getButton(page, t('properties:property.import')).click();
  await capture(page, 'start');

  await chooseWorkbook(getButton(page, t('import:pick')), strToU8('Area;Point'));
  await page.getByText(t('import:refused')).waitFor();
  await capture(page, 'refused');

  await chooseWorkbook(getButton(page, t('import:pickAnother')), createChecklistFile(ROWS));
  const confirmButton = getButton(page, t('import:confirm', { count: 5 }));
  await confirmButton.waitFor();
  await capture(page, 'preview');

  await goOffline();
  await confirmButton.click();
  await capture(page, 'preview-offline');
});
