import { LONG_AREA_NAME, LONG_PROPERTY_NAME } from './fieldContent';
import { failRequests, holdRequests, test } from './support';

test('overview of a working company', async ({ demo, openPhone, t, capture }) => {
  const { page, goOffline } = await openPhone({ user: demo.admin });
  await page.getByRole('heading', { name: 'Campus Nord' }).waitFor();
  await capture(page, 'due');

  await goOffline();
  await page.getByText(t('sync:offline.title')).waitFor();
  await capture(page, 'offline');
});

test('overview of a new company', async ({ company, openPhone, t, capture, expireTrial }) => {
  const { page, restart } = await openPhone({ user: company.admin });
  await page.getByText(t('overview:setup.title')).waitFor();
  await capture(page, 'empty');

  const property = await company.createProperty({ name: LONG_PROPERTY_NAME });
  await company.completeInspection(await company.createArea(property.id), 1);
  await page.getByText(t('overview:allDone.title')).waitFor();
  await capture(page, 'all-inspected');

  await company.createArea(property.id, { name: LONG_AREA_NAME });
  await company.createArea(property.id, { name: 'Lobby', kind: 'other', labels: [] });
  await page.getByText('Lobby').waitFor();
  await capture(page, 'long-content');

  await expireTrial();
  await restart();
  await page.getByText(t('settings:trial.readOnly')).waitFor();
  await capture(page, 'read-only');
});

test('overview before the first pull', async ({ company, openPhone, t, capture }) => {
  const { page, restart } = await openPhone({
    user: company.siteManager,
    beforeStart: (page) => holdRequests(page, /^\/sync$/),
  });
  await page.getByRole('progressbar', { name: t('common:loading') }).waitFor();
  await capture(page, 'loading');

  await failRequests(page, /^\/sync$/);
  await restart();
  await page.getByText(t('common:loadFailed')).waitFor();
  await capture(page, 'error');

  await page.unrouteAll();
  await restart();
  await page.getByText(t('overview:unassigned.title')).waitFor();
  await capture(page, 'no-properties');
});
