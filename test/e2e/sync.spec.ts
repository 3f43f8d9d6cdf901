import type { Page } from '@playwright/test';

import {
  getRatingToggle,
  openInspection,
  rateRestSatisfactory,
  rateSatisfactory,
  recordDefect,
  signAndComplete,
} from './inspectionSteps';
import { expect, pushChange, test as base } from './support';
import type { TestArea } from './support/inspections';
import { getTaskCard, openTask, reportDone } from './taskSteps';

const AREA = 'Restroom, 2nd floor';
const FLOOR = 'Floor clean and dry';
const TAPS = 'Taps free of limescale';
const LIVE_UPDATE = { timeout: 2000 };

const test = base.extend<{ area: TestArea }>({
  area: [
    async ({ company }, use) => use(await company.createArea((await company.createProperty()).id)),
    { auto: true },
  ],
});

function getBadges(page: Page) {
  return page.getByText('Not synced', { exact: true }).filter({ visible: true });
}

function getSyncButton(page: Page, status: string) {
  return page.getByRole('button', { name: `Sync: ${status}` }).filter({ visible: true });
}

test('acceptance 4: a second phone resumes the inspection with its ratings', async ({
  company,
  openPhone,
}) => {
  const first = await openPhone({ user: company.siteManager });
  await openInspection(first.page, AREA);
  await rateSatisfactory(first.page, FLOOR);
  await recordDefect(first.page, TAPS, { note: 'Around the left tap' });
  await expect.poll(async () => (await company.pullRows()).ratings).toHaveLength(2);

  const { page } = await openPhone({ user: company.siteManager });
  await openInspection(page, AREA);

  await expect(getRatingToggle(page, FLOOR, 'Satisfactory')).toBeChecked();
  await expect(getRatingToggle(page, TAPS, 'Deficient')).toBeChecked();
  await expect(page.getByText('Around the left tap')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toBeVisible();
  await rateSatisfactory(page, 'Bins emptied');
  await expect(getRatingToggle(first.page, 'Bins emptied', 'Satisfactory')).toBeChecked();
  expect((await company.pullRows()).inspections).toHaveLength(1);
});

test('acceptance 5: an inspection finished in airplane mode syncs after reconnecting', async ({
  company,
  openPhone,
}) => {
  const foreman = await openPhone({ user: company.foreman });
  const { page, goOffline, goOnline } = await openPhone({ user: company.siteManager });
  await expect(page.getByText(AREA)).toBeVisible();
  await goOffline();

  await openInspection(page, AREA);
  await recordDefect(page, TAPS);
  await expect(getBadges(page)).toHaveCount(1);
  await rateRestSatisfactory(page);
  await signAndComplete(page);
  await expect(getBadges(page)).toHaveCount(1);
  expect((await company.pullRows()).inspections).toEqual([]);
  await goOnline();

  await expect(getBadges(page)).toHaveCount(0);
  await expect(getTaskCard(foreman.page, TAPS)).toBeVisible();
});

test('a foreman starts the app offline, sees the photo and reports the task done', async ({
  area,
  company,
  openPhone,
}) => {
  await company.completeInspection(area, 1);
  const { page, goOffline, goOnline, restart } = await openPhone({ user: company.foreman });
  await openTask(page, FLOOR);
  await expect(page.locator('img[src^="blob:"]').last()).toBeVisible();
  await goOffline();

  await restart();
  await openTask(page, FLOOR);
  await expect(page.locator('img[src^="blob:"]').last()).toBeVisible();
  await reportDone(page);
  await restart();
  await expect(getSyncButton(page, 'offline')).toBeVisible();
  await goOnline();

  await expect.poll(async () => (await company.pullRows()).tasks[0].status).toBe('inReview');
});

test('new, reported and returned tasks reach the other phone within 2 seconds', async ({
  area,
  company,
  openPhone,
  server,
}) => {
  const foreman = await openPhone({ user: company.foreman });
  const manager = await openPhone({ user: company.siteManager });
  await expect(foreman.page.getByText('No open tasks')).toBeVisible();
  await expect(manager.page.getByText(AREA)).toBeVisible();

  const taskId = (await company.completeInspection(area, 1)).tasks[0].id;
  await expect(foreman.page.getByText(`New task: ${FLOOR}`)).toBeVisible(LIVE_UPDATE);

  await company.reportTaskDone(taskId);
  await expect(manager.page.getByText(`Ready for review: ${FLOOR}`)).toBeVisible(LIVE_UPDATE);

  const change = { type: 'returnTask', taskId, attemptCount: 1, reason: 'Still wet' };
  await pushChange(server, company.siteManager, change);
  await expect(foreman.page.getByText(`Returned to you: ${FLOOR}`)).toBeVisible(LIVE_UPDATE);
});

test('ratings that arrive after a colleague signed become a new inspection', async ({
  company,
  openPhone,
}) => {
  const { page, goOffline, goOnline, restart } = await openPhone({ user: company.siteManager });
  await openInspection(page, AREA);
  await rateSatisfactory(page, FLOOR);
  await expect(getBadges(page)).toHaveCount(0);
  await goOffline();
  await recordDefect(page, TAPS, { note: 'Around the left tap' });
  const colleague = await openPhone({ user: company.admin });
  await openInspection(colleague.page, AREA);
  await rateRestSatisfactory(colleague.page);
  await signAndComplete(colleague.page);
  await expect(getBadges(colleague.page)).toHaveCount(0);
  await restart();
  await goOnline();

  await getSyncButton(page, 'needs your attention').click();
  await page.getByRole('button', { name: 'Keep as new inspection' }).click();

  await expect(getRatingToggle(page, TAPS, 'Deficient')).toBeChecked();
  await expect
    .poll(async () => (await company.pullRows()).ratings)
    .toContainEqual(expect.objectContaining({ note: 'Around the left tap' }));
});

test("a newly assigned site manager gets the property's existing data", async ({
  area,
  company,
  openPhone,
}) => {
  await company.completeInspection(area, 1);
  const newcomer = await company.inviteSiteManager('Eva Lang', 'eva@example.com');
  const { page } = await openPhone({ user: newcomer });
  await expect(page.getByText('No properties yet')).toBeVisible();
  const propertyIds = [(await company.pullRows()).properties[0].id];

  await company.admin.api.put(`/members/${newcomer.id}/properties`, { propertyIds });

  await expect(page.getByText('All areas inspected')).toBeVisible();
});
