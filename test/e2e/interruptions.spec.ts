import {
  getAddPhotoButton,
  getRatingToggle,
  openInspection,
  rateRestSatisfactory,
  rateSatisfactory,
  recordDefect,
  saveDefect,
  signAndComplete,
} from './inspectionSteps';
import { drawSignature, expect, PHOTOS, takePhoto, test } from './support';

const AREA = 'Restroom, 2nd floor';
const FLOOR = 'Floor clean and dry';
const TAPS = 'Taps free of limescale';
const DOUBLE_TAP = { delay: 60 };

async function openNewArea({ company, openPhone }) {
  await company.createArea((await company.createProperty()).id);
  const phone = await openPhone({ user: company.siteManager });
  await openInspection(phone.page, AREA);
  return phone;
}

test('a defect being typed when a colleague signs still becomes a task', async ({
  company,
  openPhone,
}) => {
  const { page } = await openNewArea({ company, openPhone });
  await rateSatisfactory(page, FLOOR);
  await getRatingToggle(page, TAPS, 'Deficient').click();
  await takePhoto(getAddPhotoButton(page));
  await page.getByLabel('Note', { exact: true }).fill('Around the left tap');
  const colleague = await openPhone({ user: company.admin });
  await openInspection(colleague.page, `Continue: ${AREA}`);
  await rateRestSatisfactory(colleague.page);
  await signAndComplete(colleague.page);

  await page.getByRole('button', { name: 'Continue in a new inspection' }).click();
  await page.getByRole('button', { name: 'Draft, not saved yet' }).click();
  await saveDefect(page);
  await rateRestSatisfactory(page);
  await signAndComplete(page);

  await expect
    .poll(async () => (await company.pullRows()).tasks)
    .toMatchObject([{ note: 'Around the left tap', photoKeys: [expect.any(String)] }]);
});

test('a double tap on ✗ leaves the defect sheet open', async ({ company, openPhone }) => {
  const { page } = await openNewArea({ company, openPhone });

  await getRatingToggle(page, FLOOR, 'Deficient').dblclick(DOUBLE_TAP);
  await page.getByLabel('Note', { exact: true }).fill('Puddle');
  await saveDefect(page);

  await expect(getRatingToggle(page, FLOOR, 'Deficient')).toBeChecked();
});

test('a double tap on "Complete inspection" signs once', async ({ company, openPhone }) => {
  const { page } = await openNewArea({ company, openPhone });
  await rateRestSatisfactory(page);
  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  await drawSignature(page.getByLabel('Your signature', { exact: true }));

  await page.getByRole('button', { name: 'Complete inspection' }).dblclick(DOUBLE_TAP);

  const listInspections = async () => (await company.pullRows()).inspections;
  await expect.poll(listInspections).toMatchObject([{ status: 'completed' }]);
  await expect(page.getByText('Not synced').filter({ visible: true })).toHaveCount(0);
  expect(await listInspections()).toHaveLength(1);
});

test('a sheet with five photos can be saved on a small phone', async ({ company, openPhone }) => {
  await company.createArea((await company.createProperty()).id);
  const viewport = { width: 320, height: 568 };
  const { page } = await openPhone({ user: company.siteManager, viewport });
  await openInspection(page, AREA);

  await recordDefect(page, FLOOR, { note: 'Puddle', photos: Array(5).fill(PHOTOS.portrait) });

  await expect(page.getByText('+3')).toBeVisible();
});
