import { randomUUID } from 'node:crypto';

import {
  getRatingToggle,
  openInspection,
  rateRestSatisfactory,
  rateSatisfactory,
  recordDefect,
  signAndComplete,
} from './inspectionSteps';
import { captureSharedFile, expect, test } from './support';

const AREA = 'Restroom, 2nd floor';
const TAPS = 'Taps free of limescale';
const OTHER_POINTS = ['Floor clean and dry', 'Mirrors free of streaks', 'Bins emptied'];
const TAPS_PER_SYSTEM_CAMERA_PHOTO = 2;

async function openNewArea({ company, openPhone }, areaValues = {}) {
  const area = await company.createArea((await company.createProperty()).id, areaValues);
  const phone = await openPhone({ user: company.siteManager });
  await openInspection(phone.page, AREA);
  return { ...phone, area };
}

async function inspectWithOneDefect(page, contactName?) {
  await rateSatisfactory(page, ...OTHER_POINTS);
  await recordDefect(page, TAPS);
  await signAndComplete(page, contactName);
}

async function waitForTasks(company, taskCount) {
  await expect.poll(async () => (await company.pullRows()).tasks).toHaveLength(taskCount);
  return company.pullRows();
}

test('acceptance 2: an inspection on a Wednesday creates a task due Thursday', async ({
  company,
  openPhone,
}) => {
  const { page } = await openNewArea({ company, openPhone });

  await inspectWithOneDefect(page);

  await expect(page.getByText('1 task, due Thursday 14 Jan')).toBeVisible();
  const { inspections, tasks } = await waitForTasks(company, 1);
  expect(inspections).toMatchObject([{ status: 'completed', okCount: 3, deficientCount: 1 }]);
  expect(tasks[0]).toMatchObject({
    pointLabel: TAPS,
    dueDate: '2027-01-14',
    foremanId: company.foreman.id,
    photoKeys: [expect.any(String)],
  });
});

test.describe(() => {
  test.use({ startTime: '2027-01-15T10:00:00+01:00' });

  test('acceptance 3: on a Friday before a holiday Monday the task is due Tuesday', async ({
    company,
    openPhone,
  }) => {
    await company.admin.api.post('/holidays', { id: randomUUID(), date: '2027-01-18' });
    const { page } = await openNewArea({ company, openPhone });

    await inspectWithOneDefect(page);

    await expect(page.getByText('1 task, due Tuesday 19 Jan')).toBeVisible();
    expect((await waitForTasks(company, 1)).tasks[0].dueDate).toBe('2027-01-19');
  });
});

test('30 points with 5 photographed defects take at most 41 taps', async ({
  company,
  openPhone,
}) => {
  const labels = Array.from({ length: 30 }, (_, index) => `Point ${index + 1}`);
  await company.createArea((await company.createProperty()).id, { labels });
  const { page } = await openPhone({ user: company.siteManager });
  let tapCount = 0;
  page.on('filechooser', () => (tapCount += TAPS_PER_SYSTEM_CAMERA_PHOTO));
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));

  await openInspection(page, AREA);
  for (const number of [3, 9, 15, 21, 27]) {
    await recordDefect(page, `Point ${number}`);
    await page.mouse.wheel(0, 450);
  }
  await rateRestSatisfactory(page);
  await signAndComplete(page);

  const { inspections } = await waitForTasks(company, 5);
  expect(inspections).toMatchObject([{ status: 'completed', okCount: 25, deficientCount: 5 }]);
  expect(tapCount).toBeLessThanOrEqual(41);
});

test('the unfinished Finish button scrolls to the first unrated point', async ({
  company,
  openPhone,
}) => {
  const labels = Array.from({ length: 30 }, (_, index) => `Point ${index + 1}`);
  const { page } = await openNewArea({ company, openPhone }, { labels });
  await rateSatisfactory(page, 'Point 1');
  await page.mouse.wheel(0, 3000);
  await expect(getRatingToggle(page, 'Point 30', 'Satisfactory')).toBeInViewport();

  await page.getByRole('button', { name: '29 points left to rate' }).click();

  await expect(getRatingToggle(page, 'Point 2', 'Satisfactory')).toBeInViewport();
});

test('a pull leaves the note being typed and the scroll position alone', async ({
  company,
  openPhone,
}) => {
  const labels = Array.from({ length: 30 }, (_, index) => `Point ${index + 1}`);
  const { page } = await openNewArea({ company, openPhone }, { labels });
  const other = await openPhone({ user: company.admin });
  await openInspection(other.page, AREA);
  await getRatingToggle(page, 'Point 1', 'Deficient').hover();
  await page.mouse.wheel(0, 900);
  const toggle = page.getByLabel('Point 20: Deficient');
  await toggle.click();
  await page.getByLabel('Note', { exact: true }).click();
  await page.keyboard.type('Behind the ');
  const expectedBox = await toggle.boundingBox();

  await rateSatisfactory(other.page, 'Point 1');
  await expect(page.getByText('1 of 30', { exact: true })).toBeVisible();
  await page.keyboard.type('door');

  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Behind the door');
  expect(await toggle.boundingBox()).toEqual(expectedBox);
});

test('an inspection that another phone completes says so', async ({ company, openPhone }) => {
  const { page } = await openNewArea({ company, openPhone });
  await rateSatisfactory(page, TAPS);
  const other = await openPhone({ user: company.admin });
  await openInspection(other.page, `Continue: ${AREA}`);

  await rateRestSatisfactory(other.page);
  await signAndComplete(other.page);

  await expect(page.getByText('Anna Berger has signed this inspection')).toBeVisible();
});

test("the confirmation shares the PDF and shows the contact's signature", async ({
  company,
  openPhone,
}) => {
  const { page } = await openNewArea({ company, openPhone });
  await inspectWithOneDefect(page, 'Eva Lang');

  const { fileName } = await captureSharedFile(page.getByRole('button', { name: 'Share PDF' }));
  await page.getByRole('button', { name: 'View inspection' }).click();

  expect(fileName).toMatch(/\.pdf$/);
  await expect(page.getByRole('img', { name: 'Signature of Eva Lang' })).toBeVisible();
});

test('a door label opens its inspection offline', async ({ company, openPhone }) => {
  const area = await company.createArea((await company.createProperty()).id);
  const { page, goOffline } = await openPhone({ user: company.siteManager });
  await expect(page.getByText(AREA)).toBeVisible();
  await goOffline();

  await page.getByRole('button', { name: /^Scan/ }).click();
  await page.getByLabel('QR code text').fill(`reinblick://area/${area.id}`);
  await page.keyboard.press('Enter');

  await expect(getRatingToggle(page, TAPS, 'Satisfactory')).toBeVisible();
});
