import { failRequests, openTab, pressButton, pushChange, test } from './support';

test('sync status', async ({ capture, company, openPhone, server, t }) => {
  const name = 'Sanitärraum für Besucherinnen und Besucher, 2. Obergeschoss';
  await company.createArea((await company.createProperty()).id, { name });
  const { page, goOffline, goOnline, restart } = await openPhone({ user: company.siteManager });

  async function openSyncStatus(): Promise<void> {
    await restart();
    await openTab(page, t('common:tabs.more'));
    await pressButton(page, t('settings:more.sync'));
  }

  await openSyncStatus();
  await page.getByRole('heading', { name: t('sync:empty.title') }).waitFor();
  await capture(page, 'empty');

  await restart();
  await pressButton(page, name);
  const toggles = page.getByRole('radio', { name: `: ${t('inspection:result.ok')}` });
  const push = page.waitForResponse((response) => response.request().method() === 'POST');
  await toggles.first().click();
  await push;
  await goOffline();
  await toggles.nth(1).click();
  await toggles
    .nth(1)
    .and(page.getByRole('radio', { checked: true }))
    .waitFor();
  await openSyncStatus();
  await page.getByText(t('sync:waiting')).waitFor();
  await capture(page, 'offline');

  const [inspection] = (await company.pullRows()).inspections;
  const change = { type: 'discardInspection', inspectionId: inspection.id };
  await pushChange(server, company.siteManager, change);
  const restore = await failRequests(page, /^\/sync$/);
  await goOnline();
  await page.getByText(t('sync:failed.title')).waitFor();
  await capture(page, 'error');

  await restore();
  await page.getByText(t('sync:action.keepAsNew')).waitFor({ timeout: 60_000 });
  await page.getByText(t('sync:failed.title')).waitFor({ state: 'hidden' });
  await capture(page, 'rejected');
});
