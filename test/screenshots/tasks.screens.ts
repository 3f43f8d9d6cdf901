import { LONG_AREA_NAME, LONG_POINT_LABEL, POINT_LABELS } from './fieldContent';
import { expect, failRequests, holdRequests, PHOTOS, takePhoto, test } from './support';

async function createTasks(company) {
  const property = await company.createProperty();
  const area = await company.createArea(property.id, {
    name: LONG_AREA_NAME,
    labels: POINT_LABELS,
  });
  return (await company.completeInspection(area, 3)).tasks;
}

function getButton(page, name) {
  return page.getByRole('button', { name });
}

function waitForPhotos(page, t) {
  return expect(page.getByRole('img', { name: t('sync:image.loading') })).toHaveCount(0);
}

test('tasks of a foreman', async ({ company, openPhone, t, capture, expireTrial }) => {
  const { page, goOffline, goOnline, restart } = await openPhone({ user: company.foreman });
  await page.getByText(t('tasks:empty.open.title')).waitFor();
  await capture(page, 'foreman-empty');

  await createTasks(company);
  await getButton(page, LONG_POINT_LABEL).click();
  await getButton(page, t('tasks:report.action')).waitFor();
  await waitForPhotos(page, t);
  await capture(page, 'foreman-detail');

  await getButton(page, t('tasks:report.action')).click();
  await getButton(page, t('tasks:report.submit')).click();
  await capture(page, 'report-without-photo');

  await goOffline();
  await takePhoto(getButton(page, t('photos:add')), PHOTOS.rework);
  await getButton(page, t('photos:remove', { number: 1 })).waitFor();
  await capture(page, 'report');

  await restart();
  await getButton(page, LONG_POINT_LABEL).waitFor();
  await capture(page, 'foreman-offline');

  await goOnline();
  await expireTrial();
  await restart();
  await page.getByText(t('settings:trial.readOnly')).waitFor();
  await capture(page, 'foreman-read-only');
});

test('tasks of a site manager', async ({ company, openPhone, t, capture }) => {
  for (const task of await createTasks(company)) await company.reportTaskDone(task.id);
  const { page } = await openPhone({ user: company.siteManager });
  await page.getByRole('tab', { name: t('common:tabs.tasks') }).click();
  await getButton(page, POINT_LABELS[1]).waitFor();
  await waitForPhotos(page, t);
  await capture(page, 'to-review');

  await getButton(page, POINT_LABELS[1]).click();
  await getButton(page, t('tasks:review.approve')).waitFor();
  await capture(page, 'review');

  await getButton(page, t('tasks:review.return')).click();
  await getButton(page, t('tasks:review.suggestion.stillDirty')).click();
  await capture(page, 'return');

  await getButton(page, t('tasks:review.returnTitle')).click();
  await page.getByRole('button', { name: t('tasks:review.approve'), disabled: false }).waitFor();
  await page.getByRole('button', { name: t('common:back'), exact: true }).click();
  await getButton(page, new RegExp(`^${t('tasks:filter.open')}`)).click();
  await getButton(page, POINT_LABELS[1]).waitFor();
  await capture(page, 'open');

  await getButton(page, POINT_LABELS[1]).click();
  await getButton(page, t('tasks:assign.change')).waitFor();
  await capture(page, 'returned');

  await getButton(page, t('tasks:assign.change')).click();
  await capture(page, 'assign');
});

test('tasks before the first pull', async ({ company, openPhone, t, capture }) => {
  const { page, restart } = await openPhone({
    user: company.foreman,
    beforeStart: (page) => holdRequests(page, /^\/sync$/),
  });
  await page.getByRole('progressbar', { name: t('common:loading') }).waitFor();
  await capture(page, 'loading');

  await failRequests(page, /^\/sync$/);
  await restart();
  await page.getByText(t('common:loadFailed')).waitFor();
  await capture(page, 'error');
});
