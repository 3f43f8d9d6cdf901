import { failRequests, holdRequests, test } from './support';

async function openInsights(page, t) {
  await page.getByRole('tab', { name: t('common:tabs.more') }).click();
  await page.getByRole('button', { name: t('settings:more.insights') }).click();
}

test('insights of a working company', async ({ demo, openPhone, t, capture }) => {
  const { page } = await openPhone({ user: demo.admin });
  const release = await holdRequests(page, /^\/insights/);
  await openInsights(page, t);
  await capture(page, 'loading');

  await release();
  await page.getByRole('heading', { name: t('insights:ranking.title') }).waitFor();
  await capture(page, 'company');

  await page.getByRole('button', { name: t('insights:ranking.by.change') }).click();
  const rankingRow = page.getByRole('button', { name: /^\d.*Hansa Tower/ });
  await rankingRow.evaluate((element) => element.scrollIntoView());
  await capture(page, 'ranking');

  await rankingRow.click();
  await page.getByRole('button', { name: t('properties:tabs.recurring') }).click();
  await page
    .getByText(t('insights:recurring.frequency', { deficient: 3, total: 4 }))
    .first()
    .click();
  await capture(page, 'recurring');
});

test('insights of a new company', async ({ company, openPhone, t, capture }) => {
  const { page } = await openPhone({ user: company.admin });
  const restore = await failRequests(page, /^\/insights/);
  await openInsights(page, t);
  await page.getByText(t('common:loadFailed')).waitFor();
  await capture(page, 'error');

  await restore();
  await page.getByRole('button', { name: t('common:retry') }).click();
  await page.getByText(t('insights:empty.title')).waitFor();
  await capture(page, 'empty');
});
