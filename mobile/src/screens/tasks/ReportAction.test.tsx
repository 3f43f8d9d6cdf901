import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_PHOTO } from '../../../../test/fakes/fakeAdapters';
import { renderApp } from '../../../../test/render';
import { pressButton } from '../../../../test/server/checklistFixture';
import { buildCompany, buildForeman, buildTask } from '../../../../test/server/rows';

async function openReportSheet(company = buildCompany()) {
  const app = await renderApp({
    company,
    member: buildForeman(),
    rows: { tasks: [buildTask()] },
    route: 'TaskDetail',
    params: { taskId: 'task-1' },
  });
  await pressButton('Report done');
  return app;
}

async function addPhoto() {
  await pressButton(/^Add photo/);
  await screen.findByRole('button', { name: /^Remove photo 1/ });
}

test('a report with only a note is blocked', async () => {
  const { server } = await openReportSheet();

  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Mopped');
  await pressButton('Send report');

  expect(await screen.findByText('Take a photo first.')).toBeOnTheScreen();
  expect(server.changes).toEqual([]);
});

test('a report is sent with its photo and note', async () => {
  const { server } = await openReportSheet();

  await addPhoto();
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' Mopped ');
  await pressButton('Send report');

  await waitFor(() => expect(server.changes).toHaveLength(1));
  expect(server.changes[0]).toMatchObject({
    type: 'reportTaskDone',
    taskId: 'task-1',
    note: 'Mopped',
    photoKeys: [server.uploadedKeys[0]],
  });
});

test('offline, a reported task is in review and marked as not synced', async () => {
  const { server } = await openReportSheet();
  server.isReachable = false;

  await addPhoto();
  await pressButton('Send report');
  await pressButton('In review 1');

  expect(await screen.findByRole('button', { name: /Floor clean/ })).toHaveTextContent(
    /Not synced/,
  );
});

test('a refused report is announced above the task list', async () => {
  const { server } = await openReportSheet();
  server.answerChange = () => ({ status: 'rejected', code: 'not_found' });
  await addPhoto();

  await pressButton('Send report');

  expect(await screen.findByText('Some of your work did not go through')).toBeOnTheScreen();
});

test('the draft is back after a restart', async () => {
  const { restart } = await openReportSheet();
  await addPhoto();

  await restart();

  expect(await screen.findByText(/started but not sent/)).toBeOnTheScreen();
  await pressButton('Report done');
  expect(await screen.findByRole('button', { name: /^Remove photo 1/ })).toBeOnTheScreen();
});

test('the sheet reopens with the pending photo after Android ended the app', async () => {
  const { adapters, restart } = await openReportSheet();
  adapters.camera.takePhoto.mockReturnValue(new Promise(() => {}));
  adapters.camera.getPendingPhoto.mockResolvedValueOnce(FAKE_PHOTO);
  await pressButton(/^Add photo/);
  await waitFor(() => expect(adapters.camera.takePhoto).toHaveBeenCalled());

  await restart();

  expect(await screen.findByRole('button', { name: /^Remove photo 1/ })).toBeOnTheScreen();
});

test('the task list marks a report that was started and not sent', async () => {
  await openReportSheet();
  await addPhoto();
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByText('Unsent draft')).toBeOnTheScreen();
});

test('a blocked camera is explained', async () => {
  const { adapters } = await openReportSheet();
  jest.mocked(adapters.camera.requestPermission).mockResolvedValue('blocked');

  await pressButton(/^Add photo/);

  expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
});

test('after the trial the report sheet does not open', async () => {
  await openReportSheet(buildCompany({ status: 'expired', trialEndsAt: '2027-01-01T00:00:00Z' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Report done' })).toBeNull());
  expect(screen.queryByText('Photo of your work')).toBeNull();
});
