import { openInspection, rateRestSatisfactory, signAndComplete } from '../e2e/inspectionSteps';
import { LONG_AREA_NAME, LONG_POINT_LABEL, POINT_LABELS } from './fieldContent';
import { drawSignature, PHOTOS, takePhoto, test } from './support';

const [, TAPS, MIRRORS] = POINT_LABELS;

function getButton(page, name) {
  return page.getByRole('button', { name }).last();
}

function getToggle(page, t, label, result) {
  return page.getByRole('radio', { name: `${label}: ${t(`inspection:result.${result}`)}` });
}

/** The area was inspected last month, and the task for its first point is still open. */
async function createDueArea(company, clock) {
  const property = await company.createProperty();
  const area = await company.createArea(property.id, {
    name: LONG_AREA_NAME,
    labels: POINT_LABELS,
  });
  await company.createArea(property.id, { name: 'Treppenhaus A', kind: 'stairwell' });
  await company.completeInspection(area, 1);
  await clock.set('2027-01-06T09:41:00+01:00');
}

test.use({ startTime: '2026-12-30T10:00:00+01:00' });

test('a round without signal', async ({ company, clock, openPhone, t, capture }) => {
  await createDueArea(company, clock);
  const { page, goOffline, goOnline } = await openPhone({ user: company.siteManager });
  await getButton(page, LONG_AREA_NAME).click();
  await getButton(page, t('inspection:previous.openTask')).click();
  await capture(page, 'previous-defect');

  await getButton(page, t('common:close')).click();
  await goOffline();
  await getToggle(page, t, MIRRORS, 'ok').click();
  await getToggle(page, t, TAPS, 'deficient').click();
  await getButton(page, t('inspection:defect.save')).click();
  await capture(page, 'defect-empty');

  await takePhoto(getButton(page, t('photos:add')));
  await getButton(page, t('photos:edit', { number: 1 })).click();
  await drawSignature(page.getByLabel(t('photos:marks.canvas')));
  await capture(page, 'marks');

  await getButton(page, t('common:done')).click();
  await takePhoto(getButton(page, t('photos:add')), PHOTOS.portrait);
  await getButton(page, t('photos:edit', { number: 2 })).waitFor();
  await getButton(page, t('inspection:commonDefect.limescale')).click();
  await capture(page, 'defect');

  await getButton(page, t('inspection:defect.save')).click();
  await getButton(page, t('inspection:defect.edit', { label: TAPS })).waitFor();
  await capture(page, 'checklist');

  await getButton(page, t('common:moreActions')).click();
  await capture(page, 'menu');

  await getButton(page, t('inspection:rateRest.action')).click();
  await getButton(page, t('inspection:finish')).click();
  await drawSignature(page.getByLabel(t('inspection:signature.manager'), { exact: true }));
  await capture(page, 'signature');

  await getButton(page, t('inspection:signature.complete')).click();
  await page.getByText(t('inspection:pdf.pending')).waitFor();
  await capture(page, 'completed-offline');

  await goOnline();
  await getButton(page, t('inspection:view')).click();
  await page.getByText(t('inspection:detail.openTask')).waitFor();
  await capture(page, 'detail');
});

test('an interrupted round', async ({ company, clock, openPhone, t, capture, expireTrial }) => {
  await createDueArea(company, clock);
  const { page, goOffline, goOnline, restart, setCameraPermission } = await openPhone({
    user: company.siteManager,
  });
  await getButton(page, LONG_AREA_NAME).click();
  await getToggle(page, t, LONG_POINT_LABEL, 'deficient').click();
  await setCameraPermission('blocked');
  await getButton(page, t('photos:add')).click();
  await getButton(page, t('inspection:commonDefect.empty')).click();
  await capture(page, 'camera-blocked');

  await restart();
  await getButton(page, LONG_AREA_NAME).waitFor();
  await capture(page, 'draft-on-overview');

  await getButton(page, LONG_AREA_NAME).click();
  await getToggle(page, t, TAPS, 'ok').click();
  await page
    .getByText(t('inspection:progress', { ratedCount: 1, total: 4 }))
    .last()
    .waitFor();
  await capture(page, 'draft');

  await page.getByText(t('sync:notSynced')).last().waitFor({ state: 'hidden' });
  await goOffline();
  await getToggle(page, t, MIRRORS, 'ok').click();
  const colleague = await openPhone({ user: company.admin, language: 'en' });
  await openInspection(colleague.page, LONG_AREA_NAME);
  await rateRestSatisfactory(colleague.page);
  await signAndComplete(colleague.page);
  await colleague.page.getByText('Not synced').last().waitFor({ state: 'hidden' });
  await goOnline();
  await page.getByText(t('inspection:ended.completedTitle')).waitFor();
  await capture(page, 'completed-elsewhere');

  await expireTrial();
  await restart();
  await getButton(page, 'Treppenhaus A').click();
  await page.getByRole('radio').first().waitFor();
  await capture(page, 'read-only');
});

test('door label scanner', async ({ company, openPhone, t, capture }) => {
  const { page, setCameraPermission } = await openPhone({ user: company.foreman });
  await getButton(page, t('overview:scan')).click();
  await page.getByLabel('QR code text').fill('https://example.com');
  await page.keyboard.press('Enter');
  await page.getByText(t('scanner:problem.foreignCode')).waitFor();
  await capture(page, 'scanner');

  await getButton(page, t('common:close')).click();
  await setCameraPermission('blocked');
  await getButton(page, t('overview:scan')).click();
  await page.getByText(t('scanner:permission.title')).waitFor();
  await capture(page, 'scanner-blocked');
});
