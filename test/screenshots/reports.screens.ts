import { randomUUID } from 'node:crypto';

import { failRequests, goBack, holdRequests, openTab, pressButton, test } from './support';

const LONG_NAME = 'Verwaltungsgebäude der Stadtwerke Hamburg-Altona, Nordflügel';

// The company registers then, so its trial still runs when the reports go out.
test.use({ startTime: '2027-01-27T09:41:00+01:00' });

test('before the first report', async ({ capture, company, openPhone, t }) => {
  let release;
  const { page } = await openPhone({
    user: company.admin,
    beforeStart: async (page) => (release = await holdRequests(page, /^\/sync$/)),
  });
  await openTab(page, t('common:tabs.reports'));
  await capture(page, 'loading');
  await release();
  await page.getByText(t('reports:emptyTitle')).waitFor();
  await capture(page, 'empty');
  await pressButton(page, t('reports:previewSoFar'));
  await capture(page, 'preview-empty');
});

test('reports', async ({ capture, clock, company, expireTrial, openPhone, server, t }) => {
  for (const name of ['Hansa Tower', 'Parkklinik', LONG_NAME]) {
    const { id } = await company.createProperty({ name });
    await company.completeInspection(await company.createArea(id), name === LONG_NAME ? 0 : 1);
    if (name === 'Parkklinik') continue;
    const recipient = { id: randomUUID(), name: 'Sabine Roth', email: 's.roth@example.com' };
    await company.admin.api.post(`/properties/${id}/recipients`, recipient);
  }
  await clock.set('2027-02-01T06:00:00+01:00');
  await server.runDueJobs();
  const { page, goOffline, restart } = await openPhone({ user: company.admin });
  await openTab(page, t('common:tabs.reports'));
  await page.getByText(t('reports:status.failed')).waitFor();
  await capture(page, 'list');

  await page
    .getByRole('button', { name: t('reports:delivery.resend.action') })
    .first()
    .click();
  await capture(page, 'resend');
  await pressButton(page, t('common:cancel'));

  const restore = await failRequests(page, /\/deliveries$/);
  await pressButton(page, 'Hansa Tower');
  await page.getByText(t('common:loadFailed')).waitFor();
  await capture(page, 'details-error');
  await restore();
  await pressButton(page, t('common:retry'));
  await page.getByText('Sabine Roth').waitFor();
  await capture(page, 'details');

  await restart();
  await openTab(page, t('common:tabs.reports'));
  await pressButton(page, t('reports:previewSoFar'));
  await capture(page, 'preview');
  await goBack(page);

  await goOffline();
  await page.getByLabel(t('reports:search')).fill('Rathaus');
  await capture(page, 'offline-no-matches');

  await expireTrial();
  await restart();
  await openTab(page, t('common:tabs.reports'));
  await page.getByText(t('reports:status.failed')).waitFor();
  await capture(page, 'read-only');
});
