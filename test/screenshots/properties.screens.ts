import { randomUUID } from 'node:crypto';

import { getButton, tapInSheet } from '../e2e/propertySteps';
import { LONG_AREA_NAME, LONG_PROPERTY_NAME, POINT_LABELS } from './fieldContent';
import { failRequests, holdRequests, test } from './support';

const HISTORY_PATH = /\/inspections$/;

test('first property', async ({ company, openPhone, t, capture }) => {
  const { page } = await openPhone({ user: company.admin });
  await page.getByRole('tab', { name: t('common:tabs.properties') }).click();
  await getButton(page, t('properties:property.add')).waitFor();
  await capture(page, 'list-empty');

  await getButton(page, t('properties:property.add')).click();
  await getButton(page, t('common:save')).click();
  await capture(page, 'new-property-invalid');

  await page.getByLabel(t('common:name'), { exact: true }).fill('Hansa Tower');
  await getButton(page, t('common:save')).click();
  await page.getByText(t('properties:area.emptyListTitle')).waitFor();
  await capture(page, 'property-empty');

  await getButton(page, t('properties:area.add')).click();
  await page.getByRole('dialog').getByLabel(t('common:name')).fill('Foyer');
  await capture(page, 'new-area');

  await tapInSheet(page, t('common:save'));
  await page.getByText(t('properties:area.emptyTitle')).waitFor();
  await capture(page, 'area-empty');

  await getButton(page, t('properties:point.add')).click();
  await capture(page, 'new-point');
  await page.getByLabel(t('properties:point.label'), { exact: true }).fill(POINT_LABELS[0]);
  await tapInSheet(page, t('common:save'));
  await getButton(page, t('common:back')).click();
  await capture(page, 'property-setup');
});

test('property with history', async ({ demo, openPhone, t, capture }) => {
  const { page } = await openPhone({ user: demo.admin });
  await page.getByRole('tab', { name: t('common:tabs.properties') }).click();
  await getButton(page, /^Hansa Tower/).waitFor();
  await capture(page, 'list');

  await getButton(page, /^Hansa Tower/).click();
  await page.getByLabel(t('insights:trend.chart')).waitFor();
  await capture(page, 'property');

  await getButton(page, t('properties:tabs.inspections')).click();
  await capture(page, 'history');

  await getButton(page, t('properties:tabs.recurring')).click();
  await capture(page, 'recurring');

  await getButton(page, t('properties:settings.title')).click();
  await capture(page, 'settings');

  await page.getByRole('button', { name: t('properties:siteManagers.title') }).click();
  await capture(page, 'site-managers');
});

test('long content, offline and read-only', async ({
  company,
  openPhone,
  t,
  capture,
  expireTrial,
}) => {
  const property = await company.createProperty({
    name: LONG_PROPERTY_NAME,
    addressText: 'Friedrich-Ebert-Damm 160a, Hinterhaus, 22047 Hamburg-Wandsbek',
  });
  await company.admin.api.post(`/properties/${property.id}/recipients`, {
    id: randomUUID(),
    email: 'gebaeudemanagement@hanseatische-versicherung.example.com',
  });
  await company.createArea(property.id, { name: LONG_AREA_NAME, labels: POINT_LABELS });
  await company.createArea(property.id, { name: 'Foyer', kind: 'other', labels: [] });
  const { page, goOffline, goOnline, restart } = await openPhone({ user: company.admin });
  const propertiesTab = page.getByRole('tab', { name: t('common:tabs.properties') });
  const propertyCard = page.getByRole('button', { name: LONG_PROPERTY_NAME });

  await propertiesTab.click();
  await propertyCard.waitFor();
  await goOffline();
  await capture(page, 'list-offline');
  await goOnline();

  await propertyCard.click();
  await capture(page, 'property-long');
  await getButton(page, t('common:moreActions')).click();
  await tapInSheet(page, t('properties:property.reorderAreas'));
  await capture(page, 'area-order');
  await getButton(page, t('common:done')).click();

  await page.getByRole('button', { name: LONG_AREA_NAME }).click();
  await capture(page, 'area-long');
  await getButton(page, POINT_LABELS[0]).click();
  await capture(page, 'point-actions');
  await tapInSheet(page, t('common:delete'));
  await capture(page, 'point-deletion');

  await expireTrial();
  await restart();
  await propertiesTab.click();
  await propertyCard.click();
  await capture(page, 'property-read-only');
  await getButton(page, t('properties:settings.title')).click();
  await capture(page, 'settings-read-only');
});

test('200 properties and 40 areas', async ({ company, openPhone, t, capture }) => {
  const property = await company.createProperty({ name: 'Alsterhaus' });
  const areas = Array.from({ length: 40 }, (_, index) => ({
    name: `Büro ${101 + index}`,
    kind: 'office',
    points: POINT_LABELS,
  }));
  await company.admin.api.post(`/properties/${property.id}/import`, { areas });
  for (let number = 1; number < 200; number++) {
    await company.createProperty({ name: `Filiale ${number}` });
  }
  const { page } = await openPhone({ user: company.admin });
  await page.getByRole('tab', { name: t('common:tabs.properties') }).click();
  await getButton(page, /^Alsterhaus/).waitFor();
  await capture(page, 'list-long');

  await getButton(page, /^Alsterhaus/).click();
  await capture(page, 'property-many-areas');

  await page.getByPlaceholder(t('properties:area.search'), { exact: true }).fill('12');
  await capture(page, 'property-search');
});

test('loading', async ({ company, openPhone, t, capture }) => {
  const { page } = await openPhone({
    user: company.admin,
    beforeStart: (page) => holdRequests(page, /^\/sync$/),
  });
  await page.getByRole('tab', { name: t('common:tabs.properties') }).click();
  await capture(page, 'list-loading');
});

test('history error', async ({ company, openPhone, t, capture }) => {
  await company.createProperty();
  const { page } = await openPhone({ user: company.admin });
  await page.getByRole('tab', { name: t('common:tabs.properties') }).click();
  await getButton(page, /^Hansa Tower/).click();
  await failRequests(page, HISTORY_PATH);
  await getButton(page, t('properties:tabs.inspections')).click();
  await getButton(page, t('common:retry')).waitFor();
  await capture(page, 'history-error');
});
