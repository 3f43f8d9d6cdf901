import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { createFakeNetwork } from '../../../../test/fakes/fakeNetwork';
import { renderApp } from '../../../../test/render';
import { Refusal } from '../../../../test/server/memoryServer';
import {
  buildCompany,
  buildMember,
  buildProperty,
  buildReport,
  NOW,
} from '../../../../test/server/rows';
import type { Report } from '../../api/types';

const RECIPIENT = {
  id: 'recipient-1',
  propertyId: 'property-1',
  email: 'a@example.com',
  name: null,
};
const DOWNLOAD = { url: 'https://media.reinblick.test', expiresAt: NOW, fileName: 'Report.pdf' };
const NO_RECIPIENTS = {
  status: 'failed',
  failureReason: 'noRecipients',
  recipientCount: 0,
} as const;

type Options = NonNullable<Parameters<typeof renderApp>[0]>;

function renderReports(report: Partial<Report> = {}, { rows, ...options }: Options = {}) {
  const defaultRows = {
    properties: [buildProperty({ name: 'Hansa Tower' })],
    recipients: [RECIPIENT],
    reports: [buildReport(report)],
  };
  return renderApp({ route: 'Reports', rows: { ...defaultRows, ...rows }, ...options });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('reports are listed by month, latest first, and by property name', async () => {
  const properties = [
    buildProperty({ name: 'Zentrum' }),
    buildProperty({ id: 'b', name: 'Ärztehaus' }),
  ];
  const reports = [
    buildReport({ id: 'november', month: '2026-11' }),
    buildReport(),
    buildReport({ id: 'other', propertyId: 'b' }),
  ];

  await renderReports({}, { rows: { properties, reports } });

  const texts = await screen.findAllByText(/^(Zentrum|Ärztehaus|\w+ 2026)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'December 2026',
    'Ärztehaus',
    'Zentrum',
    'November 2026',
    'Zentrum',
  ]);
});

test.each<[Partial<Report>, string, string]>([
  [{ recipientCount: 2 }, 'Sent', '1 Jan · 2 recipients'],
  [{ outdated: true }, 'Outdated', 'An inspection is missing'],
  [{ status: 'pending', outdated: true }, 'Sending', 'Being prepared and sent'],
  [{ status: 'pending', failureReason: 'sendFailed' }, 'Delayed', 'We will try again'],
  [{ status: 'failed', failureReason: 'sendFailed' }, 'Not sent', 'Reached only 1 recipient'],
  [{ status: 'failed', failureReason: 'buildFailed' }, 'Not sent', 'PDF not created'],
  [NO_RECIPIENTS, 'Not sent', 'Ready to send'],
])('a report with %j shows "%s"', async (report, status, subtitle) => {
  await renderReports(report);

  expect(await screen.findByText(subtitle)).toBeOnTheScreen();
  expect(screen.getByText(status)).toBeOnTheScreen();
});

test('a company without reports is pointed to the preview', async () => {
  await renderReports({}, { rows: { reports: [] } });

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(screen.getByText('January goes out on 1 Feb')).toBeOnTheScreen();
});

test('the search matches the month', async () => {
  const reports = [buildReport(), buildReport({ id: 'november', month: '2026-11' })];
  await renderReports({}, { rows: { reports } });

  fireEvent.changeText(await screen.findByLabelText('Search property or month'), 'nov');

  expect(screen.getByText('November 2026')).toBeOnTheScreen();
  expect(screen.queryByText('December 2026')).toBeNull();
});

test('opening the PDF hands the downloaded file to a viewer', async () => {
  const { server, adapters } = await renderReports();
  server.setHandler('GET /reports/report-1/pdf', () => DOWNLOAD);

  await pressButton('Open PDF');

  await waitFor(() =>
    expect(adapters.sharing.openFile).toHaveBeenCalledWith(
      expect.stringContaining('Report.pdf'),
      'application/pdf',
    ),
  );
});

test('opening a PDF deletes the one before it and no photo', async () => {
  const { server, adapters } = await renderReports();
  server.setHandler('GET /reports/report-1/pdf', () => DOWNLOAD);
  const files = await adapters.openFileStore(server.member.id);
  for (const name of ['Earlier.pdf', 'photo.jpg']) await files.writeBytes(name, new Uint8Array(1));

  await pressButton('Open PDF');

  await waitFor(() => expect(adapters.sharing.openFile).toHaveBeenCalled());
  expect((await files.listFiles()).map(({ name }) => name)).toEqual(['photo.jpg', 'Report.pdf']);
});

test('a PDF that is not ready says so', async () => {
  const { server } = await renderReports();
  server.setHandler('GET /reports/report-1/pdf', () => {
    throw new Refusal(409, 'report_not_ready');
  });

  await pressButton('Open PDF');

  expect(await screen.findByText(/being prepared/)).toBeOnTheScreen();
});

test('copying puts the viewer link on the clipboard', async () => {
  const { server } = await renderReports();
  server.setHandler('GET /reports/report-1/link', () => ({ url: 'https://example.com/r/token' }));

  await pressButton('Copy link');

  expect(await screen.findByText(/^Link copied/)).toBeOnTheScreen();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('https://example.com/r/token');
});

test('resending warns that the link is revoked, and shows the new status', async () => {
  const { server } = await renderReports();
  server.setHandler('POST /reports/report-1/resend', () =>
    server.putRows({ reports: [buildReport({ status: 'pending' })] }),
  );

  await pressButton('Resend');
  await screen.findByText(/The current link will stop working/);
  await pressButton('Resend now');

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
});

test('a cancelled resend sends nothing', async () => {
  const { server } = await renderReports();

  await pressButton('Resend');
  await pressButton('Cancel');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Resend' })).not.toBeBusy());
  expect(server.listRequests('POST /reports/report-1/resend')).toEqual([]);
});

test.each([
  ['admin', 1],
  ['siteManager', 0],
] as const)('without recipients, role %s has %i "Add recipient" buttons', async (role, count) => {
  await renderReports(NO_RECIPIENTS, { member: buildMember({ role }), rows: { recipients: [] } });

  await screen.findByText('No recipients');

  expect(screen.queryAllByRole('button', { name: 'Add recipient' })).toHaveLength(count);
});

test('the details name the address that was not reached', async () => {
  const { server } = await renderReports({ status: 'failed', failureReason: 'sendFailed' });
  server.setHandler('GET /reports/report-1/deliveries', () => [
    { email: 'typo@example.com', name: null, status: 'failed', sentAt: null },
  ]);

  fireEvent.press(await screen.findByText('Hansa Tower'));

  expect(await screen.findByText('typo@example.com')).toBeOnTheScreen();
  expect(screen.getByText(/Please check the addresses/)).toBeOnTheScreen();
});

test('the details open the page that the client sees', async () => {
  const { server } = await renderReports();
  server.setHandler('GET /reports/report-1/link', () => ({ url: 'https://example.com/r/token' }));
  fireEvent.press(await screen.findByText('Hansa Tower'));

  await pressButton('View in browser');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/r/token'));
});

test('the details share the PDF', async () => {
  const { server, adapters } = await renderReports();
  server.setHandler('GET /reports/report-1/pdf', () => DOWNLOAD);
  fireEvent.press(await screen.findByText('Hansa Tower'));

  await pressButton('Share PDF');

  await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalledTimes(1));
});

test('offline, the list stays and says what needs a connection', async () => {
  const network = createFakeNetwork();
  await renderReports({}, { adapters: { network } });
  await screen.findByText('Hansa Tower');

  act(() => network.setConnected(false));

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
  expect(screen.getByText('Hansa Tower')).toBeOnTheScreen();
});

test('after the trial, resending leads to the subscribe prompt', async () => {
  const company = buildCompany({ status: 'expired', trialEndsAt: '2027-01-02T00:00:00.000Z' });
  await renderReports({}, { company });

  await pressButton('Resend');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull());
  expect(screen.queryByText('Resend the report?')).toBeNull();
});

test('the preview opens the PDF of the chosen property', async () => {
  const { server, adapters } = await renderReports();
  server.setHandler('POST /properties/property-1/report-preview', () => DOWNLOAD);

  fireEvent.press(await screen.findByText('Preview it so far'));
  fireEvent.press(await screen.findByText(/areas inspected/));

  await waitFor(() => expect(adapters.sharing.openFile).toHaveBeenCalledTimes(1));
});
