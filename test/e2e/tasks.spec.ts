import type { Locator } from '@playwright/test';

import {
  openInspection,
  rateRestSatisfactory,
  recordDefect,
  signAndComplete,
} from './inspectionSteps';
import { expect, test as base } from './support';
import {
  addReworkPhoto,
  approveTask,
  getTaskCard,
  openTask,
  openTaskList,
  reportDone,
  returnTask,
} from './taskSteps';

const POINT_LABEL = 'Floor clean and dry';

const test = base.extend<{ taskId: string; getStoredStatus(): Promise<string | undefined> }>({
  /** An open task of the foreman, for `POINT_LABEL`. */
  async taskId({ company }, use) {
    const area = await company.createArea((await company.createProperty()).id);
    const { tasks } = await company.completeInspection(area, 1);
    await use(tasks[0]!.id);
  },
  getStoredStatus: ({ company }, use) =>
    use(async () => (await company.pullRows()).tasks?.[0]?.status),
});

async function expectDecodedImage(container: Locator): Promise<void> {
  const image = container.locator('img').last();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

test('acceptance 7: a report without a photo is blocked, and with one the task is in review', async ({
  company,
  openPhone,
  taskId,
}) => {
  const { page } = await openPhone({ user: company.foreman });
  const getTask = () => company.admin.api.get(`/tasks/${taskId}`);
  await openTask(page, POINT_LABEL);

  await page.getByRole('button', { name: 'Report done' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Take a photo first.')).toBeVisible();
  expect(await getTask()).toMatchObject({ status: 'open' });

  await addReworkPhoto(page);
  await page.getByRole('button', { name: 'Send report' }).click();

  await openTaskList(page, 'In review');
  await expect(getTaskCard(page, POINT_LABEL)).toContainText('In review');
  await expect
    .poll(getTask)
    .toMatchObject({ status: 'inReview', donePhotoKeys: [expect.any(String)] });
});

test('acceptance 8: the foreman sees a returned task with its reason', async ({
  company,
  openPhone,
  taskId,
}) => {
  await company.reportTaskDone(taskId);
  const foreman = await openPhone({ user: company.foreman });
  const manager = await openPhone({ user: company.siteManager });
  await openTaskList(manager.page);
  await openTask(manager.page, POINT_LABEL);

  await returnTask(manager.page, 'There is still a rim at the drain.');

  const card = getTaskCard(foreman.page, POINT_LABEL);
  await expect(card).toContainText('Returned');
  await expect(card).toContainText('There is still a rim at the drain.');
});

test('a real JPEG goes from the defect to the approved rework', async ({
  company,
  openPhone,
  getStoredStatus,
}) => {
  await company.createArea((await company.createProperty()).id);
  const { page: manager } = await openPhone({ user: company.siteManager });
  const { page: foreman } = await openPhone({ user: company.foreman });

  await openInspection(manager, 'Restroom, 2nd floor');
  await recordDefect(manager, POINT_LABEL, { note: 'Puddle by the door' });
  await rateRestSatisfactory(manager);
  await signAndComplete(manager);
  await manager.getByRole('button', { name: 'Done', exact: true }).click();

  await openTask(foreman, POINT_LABEL);
  await expect(foreman.getByText('Puddle by the door')).toBeVisible();
  await expectDecodedImage(foreman.getByRole('button', { name: /^Defect:/ }));
  await reportDone(foreman);

  await manager.getByRole('button', { name: '1 To review' }).click();
  await openTask(manager, POINT_LABEL);
  await expectDecodedImage(manager.getByRole('button', { name: /^Before:/ }));
  await expectDecodedImage(manager.getByRole('button', { name: /^After:/ }));
  await approveTask(manager);

  await expect.poll(getStoredStatus).toBe('approved');
  await openTaskList(foreman, 'Done');
  await expect(getTaskCard(foreman, POINT_LABEL)).toContainText('Approved');
});

test('an unsent report keeps its photo over a restart', async ({ company, openPhone, taskId }) => {
  const phone = await openPhone({ user: company.foreman });
  await openTask(phone.page, POINT_LABEL);
  await phone.page.getByRole('button', { name: 'Report done' }).click();
  await addReworkPhoto(phone.page);

  await phone.restart();
  await openTask(phone.page, POINT_LABEL);
  await phone.page.getByRole('button', { name: 'Report done' }).click();
  await phone.page.getByRole('button', { name: 'Send report' }).click();

  await expect
    .poll(() => company.admin.api.get(`/tasks/${taskId}`))
    .toMatchObject({ status: 'inReview' });
});

test('a reassigned task moves to the phone of the new foreman', async ({
  company,
  openPhone,
  taskId,
}) => {
  const successor = await company.createForeman('Elena Popescu');
  const previous = await openPhone({ user: company.foreman });
  await expect(getTaskCard(previous.page, POINT_LABEL)).toBeVisible();
  const { page } = await openPhone({ user: company.siteManager });
  await openTaskList(page, 'Open');
  await openTask(page, POINT_LABEL);

  await page.getByRole('button', { name: 'Reassign' }).click();
  await page.getByRole('radio', { name: 'Elena Popescu' }).click();

  await expect(previous.page.getByText('No open tasks')).toBeVisible();
  expect(await successor.api.get(`/tasks/${taskId}`)).toMatchObject({ foremanId: successor.id });
});
