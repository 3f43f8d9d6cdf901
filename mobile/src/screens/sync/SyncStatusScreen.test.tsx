import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_PHOTO } from '../../../../test/fakes/fakeAdapters';
import { renderApp } from '../../../../test/render';
import {
  buildStructure,
  recordDefect,
  signInspection,
} from '../../../../test/server/inspectionFixture';
import { Refusal } from '../../../../test/server/memoryServer';
import { buildForeman, buildTask } from '../../../../test/server/rows';
import { openEngine } from '../../../../test/server/seededEngine';
import { getFileName } from '../../storage/media';

type Phone = Awaited<ReturnType<typeof openEngine>>;

/** Runs `recordWork` before the app starts, and opens the screen. */
function openWithWork(recordWork: (phone: Phone) => Promise<unknown>, options = {}) {
  return renderApp({
    route: 'SyncStatus',
    rows: buildStructure(),
    ...options,
    async prepare({ server, adapters }) {
      const phone = await openEngine(server, adapters);
      await phone.sync();
      await recordWork(phone);
      await phone.close();
    },
  });
}

function deleteImage(phone: Phone, key: string, kind: 'photo' | 'signature') {
  return phone.store.files.deleteFile(getFileName({ key, kind, rendition: 'full' }));
}

async function signOffline(phone: Phone) {
  await recordDefect(phone);
  await signInspection(phone);
  phone.server.isReachable = false;
}

async function rejectDefect(phone: Phone, code: 'not_found' | 'inspection_completed') {
  await recordDefect(phone);
  phone.server.answerChange = () => ({ status: 'rejected', code });
  await phone.sync();
  phone.server.answerChange = () => ({ status: 'applied' });
  phone.server.changes.length = 0;
}

test('lists what is waiting while offline', async () => {
  await openWithWork(signOffline);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('2 ratings · 1 photo · signature')).toBeOnTheScreen();
  expect(screen.getByText('Last synced today, 09:41')).toBeOnTheScreen();
});

test('renders only the first rows of a long outbox', async () => {
  const tasks = Array.from({ length: 100 }, (_, index) =>
    buildTask({ id: `task-${index}`, status: 'inReview', pointLabel: `Point ${index}` }),
  );
  await openWithWork(async ({ commands, server }) => {
    server.isReachable = false;
    for (const task of tasks) await commands.approveTask(task);
  });

  expect(await screen.findByText('Point 0')).toBeOnTheScreen();
  expect(screen.queryByText('Point 99')).toBeNull();
});

test('"Try now" sends what is waiting', async () => {
  const { server } = await openWithWork(signOffline);
  const button = await screen.findByText('Try now');
  server.isReachable = true;

  fireEvent.press(button);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('words a rejected approval, which can be dismissed', async () => {
  const task = buildTask({ status: 'inReview', pointLabel: 'Bins emptied' });
  await openWithWork(async ({ commands, server }) => {
    server.answerChange = () => ({
      status: 'rejected',
      code: 'task_status_changed',
      taskStatus: 'returned',
    });
    await commands.approveTask(task);
  });
  await screen.findByText('A colleague had already returned “Bins emptied”.');

  fireEvent.press(screen.getByText('Dismiss'));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('work refused for lost access can be sent again', async () => {
  const { server } = await openWithWork((phone) => rejectDefect(phone, 'not_found'));

  fireEvent.press(await screen.findByText('Send again'));

  await screen.findByText('Everything is sent');
  await waitFor(() =>
    expect(server.changes).toMatchObject([{ type: 'startInspection' }, { type: 'ratePoint' }]),
  );
});

test('discarding rejected ratings asks first and names what goes', async () => {
  await openWithWork((phone) => rejectDefect(phone, 'inspection_completed'));

  fireEvent.press(await screen.findByText('Discard'));

  expect(await screen.findByText(/1 rating · 1 photo\. This exists only/)).toBeOnTheScreen();
});

describe('a missing photo', () => {
  async function openWithMissingPhoto() {
    const app = await openWithWork(async (phone) => {
      await deleteImage(phone, await recordDefect(phone), 'photo');
      await signInspection(phone);
      await phone.commands.ratePoint('area-2', { pointId: 'point-3', result: 'ok' });
    });
    await screen.findByText('A photo can’t be sent');
    const getSignedDefect = () =>
      app.server.changes.find((change) => change.type === 'completeInspection')?.ratings[0];
    return { ...app, getSignedDefect };
  }

  test('is flagged while the rest syncs', async () => {
    const { server } = await openWithMissingPhoto();

    expect(screen.getByText('Floor clean and dry')).toBeOnTheScreen();
    expect(server.changes).toContainEqual(expect.objectContaining({ pointId: 'point-3' }));
  });

  test('can be retaken', async () => {
    const { server, getSignedDefect } = await openWithMissingPhoto();

    fireEvent.press(screen.getByText('Retake photo'));

    await screen.findByText('Everything is sent');
    expect(getSignedDefect()?.photoKeys).toEqual([server.uploadedKeys.at(-1)]);
  });

  test('can be left out, which gives the defect a note', async () => {
    const { getSignedDefect } = await openWithMissingPhoto();

    fireEvent.press(screen.getByText('Send without'));

    await screen.findByText('Everything is sent');
    expect(getSignedDefect()).toMatchObject({
      photoKeys: [],
      note: 'The photo could not be sent.',
    });
  });
});

test('a missing signature can be drawn again', async () => {
  const { server } = await openWithWork(async (phone) =>
    deleteImage(phone, await signInspection(phone), 'signature'),
  );

  fireEvent.press(await screen.findByText('Sign again'));
  fireEvent.press(await screen.findByLabelText('Signature'));
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Everything is sent');
  expect(server.changes.at(-1)).toMatchObject({ managerSignatureKey: server.uploadedKeys[0] });
});

test('a truncated photo is no proof of rework, and its report can be withdrawn', async () => {
  const task = buildTask();
  const { server } = await openWithWork(
    async ({ commands, server }) => {
      server.setHandler('POST /media', () => {
        throw new Refusal(422, 'media_invalid');
      });
      const photoKeys = [await commands.importMedia(FAKE_PHOTO.uri, 'photo')];
      await commands.reportTaskDone(task, { photoKeys, note: null });
    },
    { member: buildForeman(), rows: { tasks: [task] } },
  );
  await screen.findByText('The photo of your report can’t be sent');
  expect(screen.queryByText('Send without')).toBeNull();

  fireEvent.press(screen.getByText('Withdraw report'));

  await screen.findByText('Everything is sent');
  expect(server.changes).toEqual([]);
});

test('the cloud icon does not claim success after a failed pull', async () => {
  await renderApp({
    prepare: ({ server }) =>
      server.setHandler('GET /sync', () => {
        throw new Refusal(503, 'service_unavailable');
      }),
  });

  expect(await screen.findByLabelText('Sync: failed')).toBeOnTheScreen();
});
