/** One company's first month, through the screens alone. Each step builds on the previous ones. */
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { createChecklistFile } from '../fixtures/workbooks';
import {
  openInspection,
  rateRestSatisfactory,
  rateSatisfactory,
  recordDefect,
  signAndComplete,
} from './inspectionSteps';
import { readFirstPage } from './pdfText';
import { chooseWorkbook, getButton, tapInSheet } from './propertySteps';
import {
  captureSharedText,
  expect,
  PHOTOS,
  pullRows,
  signInByEmail,
  takePhoto,
  test,
} from './support';
import type { TestServer } from './support/testServer';
import { approveTask, openTask, openTaskList, returnTask } from './taskSteps';

const ADMIN_EMAIL = 'nina@example.com';
const MANAGER_EMAIL = 'aylin@example.com';
const CLIENT_EMAIL = 'client@example.com';
const FOREMAN_PIN = '8241';
const DEFECT_LABEL = 'Worktop wiped';
const CHECKLIST_ROWS = [
  ['Kitchen', DEFECT_LABEL],
  [null, 'Bins emptied'],
  ['Lobby', 'Glass clean'],
];

test.use({ startTime: '2027-01-05T09:00:00+01:00' });

async function signIn(page: Page, server: TestServer, email: string): Promise<void> {
  await page.getByLabel('Work e-mail').fill(email);
  const code = await server.receiveCode(email, () => getButton(page, 'Send code').click());
  await page.getByLabel('6-digit code').fill(code);
}

async function fillSheet(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole('dialog').last().getByLabel(label, { exact: true }).fill(value);
  }
}

async function inspectFirstArea(page: Page): Promise<void> {
  await page.getByLabel('Company name').fill('Blitzblank GmbH');
  await page.getByLabel('Your name').fill('Nina Vogel');
  await getButton(page, 'Start free trial').click();
  await getButton(page, 'Add property').click();
  await page.getByLabel('Name', { exact: true }).fill('Hansa Tower');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add area').click();
  await fillSheet(page, { Name: 'Restroom, 1st floor' });
  await tapInSheet(page, 'Save');
  await getButton(page, 'Inspect').click();
  await recordDefect(page, 'Basins clean', { note: 'Limescale at the drain' });
  await rateRestSatisfactory(page);
  await signAndComplete(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
}

/** Starts on the property, and returns the path of the foreman's link. */
async function completePropertySetup(page: Page): Promise<string> {
  await getButton(page, 'Import').click();
  await chooseWorkbook(getButton(page, 'Choose file'), createChecklistFile(CHECKLIST_ROWS));
  await getButton(page, 'Import 3 points').click();

  await getButton(page, /^Choose a foreman/).click();
  await fillSheet(page, { Name: 'Marek Kowalski', PIN: FOREMAN_PIN });
  await tapInSheet(page, 'Deutsch');
  await tapInSheet(page, 'Create and show link');
  const message = await captureSharedText(getButton(page, 'Share link'));
  await tapInSheet(page, 'Done');

  await getButton(page, /^Add recipient/).click();
  await fillSheet(page, { 'E-mail address': CLIENT_EMAIL });
  await tapInSheet(page, 'Save');

  await getButton(page, /^Site managers/).click();
  await fillSheet(page, { Name: 'Aylin Demir', 'E-mail': MANAGER_EMAIL });
  await tapInSheet(page, 'Send invitation');
  await expect(getButton(page, /^Site managers.*Aylin Demir/)).toBeVisible();
  return message.match(/\/f\/\S+/)![0];
}

async function reportDoneInGerman(page: Page): Promise<void> {
  await openTask(page, DEFECT_LABEL);
  await getButton(page, 'Erledigt melden').click();
  await takePhoto(page.getByRole('button', { name: 'Foto aufnehmen' }), PHOTOS.rework);
  await expect(getButton(page, 'Foto 1 entfernen')).toBeVisible();
  await getButton(page, 'Meldung senden').click();
}

test('a month of work leads from sign-up to the client’s report', async ({
  browser,
  clock,
  openPhone,
  server,
}) => {
  test.slow();
  const adminPhone = await openPhone();
  const admin = adminPhone.page;

  await test.step('the administrator signs up and inspects', async () => {
    await signIn(admin, server, ADMIN_EMAIL);
    await inspectFirstArea(admin);
  });

  const foremanPath = await test.step('the administrator imports a list and adds the team', () =>
    completePropertySetup(admin));

  await clock.set('2027-01-08T08:00:00+01:00');
  const managerPhone = await openPhone();
  const manager = managerPhone.page;

  await test.step('the site manager works a Friday offline', async () => {
    await signIn(manager, server, MANAGER_EMAIL);
    await expect(getButton(manager, /^Kitchen/)).toBeVisible();
    await managerPhone.goOffline();
    await openInspection(manager, 'Kitchen');
    await recordDefect(manager, DEFECT_LABEL, { photos: [PHOTOS.defect, PHOTOS.portrait] });
    await rateSatisfactory(manager, 'Bins emptied');
    await signAndComplete(manager, 'Herr Brandt');
    await managerPhone.restart();
    await expect(getButton(manager, 'Sync: offline')).toBeVisible();
    await clock.set('2027-01-11T06:00:00+01:00');
    await managerPhone.goOnline();
  });

  await test.step('the foreman’s rework is returned, then approved', async () => {
    const { page: foreman } = await openPhone({ language: 'de', path: foremanPath });
    for (const digit of FOREMAN_PIN) await getButton(foreman, digit).click();
    await getButton(foreman, 'Anmelden').click();
    await expect(foreman.getByText('2 offene Aufgaben')).toBeVisible();
    await reportDoneInGerman(foreman);

    await openTaskList(manager);
    await openTask(manager, DEFECT_LABEL);
    await returnTask(manager, 'Fleck neben der Spüle');
    await expect(getButton(foreman, /Fleck neben der Spüle/)).toBeVisible();
    await reportDoneInGerman(foreman);
    await expect(getButton(foreman, 'In Prüfung 1')).toBeVisible();

    await openTask(manager, DEFECT_LABEL);
    await approveTask(manager);
    await expect(getButton(foreman, 'In Prüfung 1')).toBeHidden();
    await Promise.all([foreman.close(), manager.close()]);
  });

  await test.step('the trial ends, and work resumes after the activation', async () => {
    await clock.set('2027-01-21T09:00:00+01:00');
    await adminPhone.restart();
    await expect(admin.getByText('Trial ended')).toBeVisible();
    const adminUser = await signInByEmail(server, ADMIN_EMAIL);
    await server.activateCompany(adminUser.session.company.id);
    await expect(admin.getByText('Trial ended')).toBeHidden();
    await openInspection(admin, 'Lobby');
    await rateSatisfactory(admin, 'Glass clean');
    await signAndComplete(admin);
    await getButton(admin, 'Done').click();
    await expect
      .poll(async () => (await pullRows(adminUser)).inspections?.map(({ status }) => status))
      .toEqual(['completed', 'completed', 'completed']);
  });

  await test.step('the client gets the report on the 1st', async () => {
    await clock.set('2027-02-01T06:00:00+01:00');
    await server.runDueJobs();
    const [message] = await server.listMessages(CLIENT_EMAIL);
    // 12 of 14 points were satisfactory.
    expect(readFirstPage(Buffer.from(message.attachments[0].base64, 'base64'))).toContain('85.7%');
    const viewer = await browser.newPage();
    await viewer.goto(message.text.match(/http\S+\/r\/\S+/)![0]);
    await expect(viewer.getByText('Fixed and approved')).toBeVisible();
    await viewer.close();
  });

  await test.step('the administrator exports the month', async () => {
    await admin.getByRole('tab', { name: 'More' }).click();
    await getButton(admin, /^Settings/).click();
    await getButton(admin, /^Export data/).click();
    const url = await captureSharedText(getButton(admin, /^Share download link/));
    const archive = unzipSync(await (await admin.request.get(url)).body());
    // Three photos of defects and two of rework.
    expect(Object.keys(archive).filter((name) => name.startsWith('photos/'))).toHaveLength(5);
  });
});
