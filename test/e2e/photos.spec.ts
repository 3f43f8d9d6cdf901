import { readFile } from 'node:fs/promises';

import {
  getAddPhotoButton,
  getRatingToggle,
  openInspection,
  rateRestSatisfactory,
  saveDefect,
  signAndComplete,
} from './inspectionSteps';
import { expect, PHOTOS, takePhoto, test } from './support';
import { openTask } from './taskSteps';

const TAPS = 'Taps free of limescale';

async function openDefectSheet({ company, openPhone }) {
  const area = await company.createArea((await company.createProperty()).id);
  const phone = await openPhone({ user: company.siteManager });
  await openInspection(phone.page, area.name);
  await getRatingToggle(phone.page, TAPS, 'Deficient').click();
  return phone;
}

/** `from` and `to` are fractions of the photo's width and height. */
async function drawMark(page, tool, from, to) {
  await page.getByRole('radio', { name: tool }).click();
  const { x, y, width, height } = await page.getByLabel('Drawing area').boundingBox();
  await page.mouse.move(x + from[0] * width, y + from[1] * height);
  await page.mouse.down();
  await page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 5 });
  await page.mouse.up();
}

const closeToPoint = (x, y) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });

test("marks on a portrait photo reach the foreman's task", async ({ company, openPhone }) => {
  const { page } = await openDefectSheet({ company, openPhone });
  await takePhoto(getAddPhotoButton(page), PHOTOS.portrait);
  await page.getByRole('button', { name: 'Draw on photo 1' }).click();

  await drawMark(page, 'Arrow', [0.1, 0.2], [0.5, 0.6]);
  await drawMark(page, 'Freehand', [0.1, 0.9], [0.9, 0.9]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await drawMark(page, 'Circle', [0.3, 0.4], [0.7, 0.8]);
  await page.getByRole('button', { name: 'Done' }).click();
  await saveDefect(page);
  await rateRestSatisfactory(page);
  await signAndComplete(page);

  const foreman = await openPhone({ user: company.foreman });
  await openTask(foreman.page, TAPS);
  await expect(foreman.page.getByTestId('photo-marks').last()).toBeVisible();
  const [task] = (await company.pullRows()).tasks;
  expect(task.photoMarks[task.photoKeys[0]]).toEqual([
    { kind: 'arrow', points: [closeToPoint(0.1, 0.2), closeToPoint(0.5, 0.6)] },
    { kind: 'circle', points: [closeToPoint(0.3, 0.4), closeToPoint(0.7, 0.8)] },
  ]);
});

for (const [name, keptFraction] of [
  ['zero-byte', 0],
  ['truncated', 0.5],
] as const) {
  test(`a ${name} photo is refused and can be retaken`, async ({ company, openPhone }) => {
    const { page } = await openDefectSheet({ company, openPhone });
    const bytes = await readFile(PHOTOS.defect);
    const buffer = bytes.subarray(0, Math.floor(bytes.length * keptFraction));

    await takePhoto(getAddPhotoButton(page), { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await expect(page.getByText('The photo was not added')).toBeVisible();
    await takePhoto(page.getByRole('button', { name: 'Take it again' }));

    await expect(page.getByText('1 of 5')).toBeVisible();
  });
}

test('a draft with its photo survives an offline restart', async ({ company, openPhone }) => {
  const { page, goOffline, restart } = await openDefectSheet({ company, openPhone });
  await goOffline();
  await takePhoto(getAddPhotoButton(page));
  await expect(page.getByText('1 of 5')).toBeVisible();

  await restart();
  await openInspection(page, 'Restroom, 2nd floor');
  await page.getByRole('button', { name: 'Draft, not saved yet' }).click();

  await expect(page.getByRole('button', { name: 'Draw on photo 1' }).locator('img')).toBeVisible();
});
