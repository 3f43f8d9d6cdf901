import {
  chooseMenuItem,
  dragRow,
  getButton,
  openProperty,
  sortActiveRows,
  tapInSheet,
} from './propertySteps';
import { captureSharedFile, expect, test } from './support';

test('acceptance 1: a new property with the restroom template is due on the overview', async ({
  company,
  openPhone,
}) => {
  const { page } = await openPhone({ user: company.admin });

  await getButton(page, 'Add property').click();
  await page.getByLabel('Name', { exact: true }).fill('Hansa Tower');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add area').click();
  await page.getByRole('dialog').getByLabel('Name').fill('Ground floor');
  await tapInSheet(page, 'Save');
  await getButton(page, 'Apply template').click();
  await page.getByRole('radio', { name: /^Restroom/ }).click();

  await expect(getButton(page, 'Mirrors free of streaks')).toBeVisible();
  expect((await company.pullRows()).points).toHaveLength(11);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('1 due')).toBeVisible();
  await expect(getButton(page, /^Ground floor/)).toBeVisible();
});

test('a site manager adds an area with its template and starts inspecting', async ({
  company,
  openPhone,
}) => {
  await company.createProperty();
  const { page } = await openPhone({ user: company.siteManager });
  await openProperty(page);

  await getButton(page, 'Add area').click();
  await page.getByRole('dialog').getByLabel('Name').fill('North wing');
  await tapInSheet(page, /^Template/);
  await page.getByRole('radio', { name: /^Stairwell/ }).click();
  await tapInSheet(page, 'Save');
  await getButton(page, 'Inspect').click();

  await expect(page.getByText('0 of 9')).toBeVisible();
  expect((await company.pullRows()).areas).toMatchObject([{ kind: 'stairwell' }]);
});

test('points are dragged, renamed, added and deleted', async ({ company, openPhone }) => {
  await company.createArea((await company.createProperty()).id, {
    name: 'Lobby',
    labels: ['Floor', 'Doors', 'Mats'],
  });
  const listLabels = async () =>
    sortActiveRows((await company.pullRows()).points).map((point) => point.label);
  const { page } = await openPhone({ user: company.siteManager });
  await openProperty(page);
  await getButton(page, /^Lobby/).click();

  await dragRow(page, 'Mats', 'Floor');
  await expect.poll(listLabels).toEqual(['Mats', 'Floor', 'Doors']);
  await getButton(page, 'Floor').click();
  await tapInSheet(page, 'Edit');
  await page.getByLabel('Inspection point').fill('Floor dry');
  await tapInSheet(page, 'Save');
  await getButton(page, 'Add point').click();
  await page.getByLabel('Inspection point').fill('Glass');
  await tapInSheet(page, 'Save');
  await getButton(page, 'Doors').click();
  await tapInSheet(page, 'Delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect.poll(listLabels).toEqual(['Mats', 'Floor dry', 'Glass']);
});

test('an area is duplicated and moved to the front', async ({ company, openPhone }) => {
  await company.createArea((await company.createProperty()).id, { name: 'Lobby' });
  const { page } = await openPhone({ user: company.siteManager });
  await openProperty(page);
  await getButton(page, /^Lobby/).click();

  await chooseMenuItem(page, 'Duplicate area');
  await page.getByRole('dialog').getByLabel('Name').fill('Annex');
  await tapInSheet(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Annex' })).toBeVisible();
  await getButton(page, 'Back').click();
  await chooseMenuItem(page, 'Reorder areas');
  await dragRow(page, 'Annex', 'Lobby');
  await getButton(page, 'Done').click();

  // A virtualized list positions its rows without reordering their elements.
  const getTop = async (name: RegExp) => (await getButton(page, name).boundingBox())!.y;
  await expect
    .poll(async () => (await getTop(/^Annex.*4 points/)) < (await getTop(/^Lobby.*4 points/)))
    .toBe(true);
});

test('a deleted area stays in the inspection history', async ({ company, openPhone }) => {
  const area = await company.createArea((await company.createProperty()).id, { name: 'Lobby' });
  await company.completeInspection(area, 1);
  const { page } = await openPhone({ user: company.admin });
  await openProperty(page);
  await getButton(page, /^Lobby/).click();

  await chooseMenuItem(page, 'Delete area');
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await getButton(page, 'Inspections').click();
  await getButton(page, /^Lobby.*75\.0%/).click();

  await expect(page.getByText('Mirrors free of streaks')).toBeVisible();
});

test('the settings reach the server', async ({ company, openPhone }) => {
  await company.createProperty({ siteManagerIds: [], defaultForemanId: null });
  const { page } = await openPhone({ user: company.admin });
  await openProperty(page);
  await getButton(page, 'Property settings').click();

  await getButton(page, /^Site managers/).click();
  await page.getByRole('checkbox', { name: /Tom Keller/ }).click();
  await tapInSheet(page, 'Save');
  await getButton(page, /^Default foreman/).click();
  await page.getByRole('radio', { name: /Piotr Nowak/ }).click();
  await getButton(page, /^Add recipient/).click();
  await page.getByLabel('E-mail address').fill('client@example.com');
  await tapInSheet(page, 'Save');
  await getButton(page, /^Report language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await getButton(page, /^Target rate/).click();
  await page.getByLabel('Compliance rate in %').fill('92,5');
  await tapInSheet(page, 'Save');

  await expect.poll(company.pullRows).toMatchObject({
    properties: [
      {
        siteManagerIds: [company.siteManager.id],
        defaultForemanId: company.foreman.id,
        reportLocale: 'de',
        targetRate: 92.5,
      },
    ],
    recipients: [{ email: 'client@example.com', name: null }],
  });
});

test('a foreman created in the settings becomes the default', async ({ company, openPhone }) => {
  await company.createArea((await company.createProperty({ defaultForemanId: null })).id);
  const { page } = await openPhone({ user: company.admin });
  await openProperty(page);

  await getButton(page, /^Choose a foreman/).click();
  await tapInSheet(page, 'New foreman');
  await page.getByRole('dialog').getByLabel('Name').fill('Elena Popescu');
  await page.getByRole('dialog').getByLabel('PIN').fill('8241');
  await tapInSheet(page, 'Create and show link');
  await tapInSheet(page, 'Done');

  await expect(getButton(page, /^Default foreman.*Elena Popescu/)).toBeVisible();
});

test('a property is renamed and deleted', async ({ company, openPhone }) => {
  await company.createProperty();
  const { page } = await openPhone({ user: company.admin });
  await openProperty(page);
  await getButton(page, 'Property settings').click();

  await getButton(page, /^Name and address/).click();
  await page.getByLabel('Name', { exact: true }).fill('Dockside');
  await getButton(page, 'Save').click();
  await getButton(page, 'Delete property').click();
  await getButton(page.getByRole('alertdialog', { name: /Dockside/ }), 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Add your first property' })).toBeVisible();
});

test('door labels are shared as a PDF', async ({ company, openPhone }) => {
  await company.createArea((await company.createProperty()).id);
  const { page } = await openPhone({ user: company.siteManager });
  await openProperty(page);
  await getButton(page, 'More actions').click();

  const { fileName } = await captureSharedFile(getButton(page, /^Door labels/));

  expect(fileName).toMatch(/\.pdf$/);
});

test('an area becomes a template, which is edited and deleted', async ({ company, openPhone }) => {
  await company.createArea((await company.createProperty()).id, {
    name: 'Lift',
    labels: ['Floor'],
  });
  const listTemplates = async () => (await company.pullRows()).templates ?? [];
  const { page } = await openPhone({ user: company.admin });
  await openProperty(page);
  await getButton(page, /^Lift/).click();

  await chooseMenuItem(page, 'Save as template');
  await tapInSheet(page, 'Save');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Templates/).click();
  await getButton(page, /^Lift/).click();
  await getButton(page, 'Add point').click();
  await page.getByLabel('Inspection point').fill('Mirror');
  await tapInSheet(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Save').click();
  await expect.poll(listTemplates).toMatchObject([{ name: 'Lift', items: ['Floor', 'Mirror'] }]);
  await getButton(page, /^Lift/).click();
  await getButton(page, 'Delete template').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect.poll(listTemplates).toEqual([]);
});
