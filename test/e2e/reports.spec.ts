import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { readFirstPage } from './pdfText';
import { captureSharedFile, expect, test } from './support';

const SEND_TIME = '2027-02-01T06:00:00+01:00';

// The company registers then, so its trial still runs when the report goes out.
test.use({ startTime: '2027-01-27T09:41:00+01:00' });

function findViewerUrl(text: string): string {
  return text.match(/http\S+\/r\/\S+/)![0];
}

test('acceptance 9: the monthly job mails a 90.0% report whose link opens without sign-in', async ({
  browser,
  clock,
  company,
  openPhone,
  server,
}) => {
  const emails = ['client@example.com', 'owner@example.com'];
  const property = await company.createProperty();
  for (const email of emails) {
    await company.admin.api.post(`/properties/${property.id}/recipients`, {
      id: randomUUID(),
      email,
    });
  }
  const labels = Array.from({ length: 20 }, (_, index) => `Point ${index + 1}`);
  await company.completeInspection(await company.createArea(property.id, { labels }), 2);

  await clock.set(SEND_TIME);
  await server.runDueJobs();

  for (const email of emails) {
    const messages = await server.listMessages(email);
    expect(messages).toHaveLength(1);
    expect(readFirstPage(Buffer.from(messages[0].attachments[0].base64, 'base64'))).toContain(
      '90.0%',
    );
  }

  const [message] = await server.listMessages(emails[0]);
  const viewer = await browser.newPage();
  const origins = new Set<string>();
  viewer.on('request', (request) => origins.add(new URL(request.url()).origin));
  await viewer.goto(findViewerUrl(message.text));
  await expect(viewer.getByRole('img', { name: 'Compliance rate 90.0%' })).toBeVisible();
  await viewer
    .getByRole('button', { name: /^Enlarge photo/ })
    .first()
    .click();
  await expect(viewer.locator(':popover-open img')).not.toHaveJSProperty('naturalWidth', 0);
  expect([...origins]).toEqual([server.url]);
  await viewer.close();

  const { page } = await openPhone({ user: company.siteManager });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('1 Feb · 2 recipients')).toBeVisible();
  const file = await captureSharedFile(page.getByRole('button', { name: 'Open PDF' }));
  expect(file.fileName).toBe('Quality-report-Hansa-Tower-2027-01.pdf');
  expect(readFirstPage(readFileSync(file.path))).toContain('90.0%');
});

test('a report without recipients is sent after adding one, under a new link', async ({
  clock,
  company,
  openPhone,
  request,
  server,
}) => {
  await company.createProperty();
  await clock.set(SEND_TIME);
  await server.runDueJobs();
  const [report] = (await company.pullRows()).reports!;
  const { url: oldUrl } = await company.admin.api.get(`/reports/${report.id}/link`);
  const { page, readClipboard } = await openPhone({ user: company.admin });
  await page.getByRole('tab', { name: 'Reports' }).click();

  await page.getByRole('button', { name: 'Add recipient' }).click();
  const sheet = page.getByRole('dialog', { name: 'Add recipient' });
  await sheet.getByLabel('E-mail address').fill('client@example.com');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Send now' }).click();
  await expect(page.getByText('Being prepared and sent')).toBeVisible();
  await server.runDueJobs();
  await expect(page.getByText('1 Feb · 1 recipient')).toBeVisible();
  await page.getByRole('button', { name: 'Copy link' }).click();

  const [message] = await server.listMessages('client@example.com');
  await expect.poll(readClipboard).toBe(findViewerUrl(message.text));
  expect((await request.get(oldUrl)).status()).toBe(404);
});

test('the running month opens as a preview', async ({ company, openPhone }) => {
  const property = await company.createProperty();
  await company.completeInspection(await company.createArea(property.id), 1);
  const { page } = await openPhone({ user: company.siteManager });

  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByText('January goes out on 1 Feb').click();
  const file = await captureSharedFile(page.getByText('1 of 1 area inspected'));

  expect(readFirstPage(readFileSync(file.path))).toMatch(/January 2027 · Preview[\s\S]*75\.0%/);
});
