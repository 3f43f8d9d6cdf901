import { act, render, screen, waitFor } from '@testing-library/react-native';
import { memo } from 'react';
import { Text } from 'react-native';

import { createFakeAdapters } from '../../../test/fakes/fakeAdapters';
import { buildStructure } from '../../../test/server/inspectionFixture';
import { createMemoryServer, Refusal } from '../../../test/server/memoryServer';
import { buildInspection, buildMember, buildRating } from '../../../test/server/rows';
import { storeSession } from '../../../test/server/seededEngine';
import { useCommands } from '../hooks/useCommands';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useMember } from '../hooks/useMember';
import { useSession } from '../hooks/useSession';
import { useUnsentCount } from '../hooks/useUnsentCount';
import type { SessionState } from '../session/sessionStore';
import { listRatings } from '../storage/queries/common';
import type { LocalRating } from '../storage/rows';
import type { Commands } from '../sync/commands';
import { AdaptersContext } from './AdaptersProvider';
import { DataProvider } from './DataProvider';
import { SessionProvider } from './SessionProvider';

const DEFECT = { pointId: 'point-1', result: 'deficient', note: 'Wet' } as const;
const ROWS = {
  ...buildStructure(),
  inspections: [buildInspection()],
  ratings: [buildRating(), buildRating({ id: 'rating-2', pointId: 'point-2' })],
};

const onRowRender = jest.fn();
const onCommands = jest.fn<void, [Commands]>();
const onSession = jest.fn<void, [SessionState]>();
const getCommands = () => onCommands.mock.lastCall![0];
const getSession = () => onSession.mock.lastCall![0];

const RatingRow = memo(function RatingRow({ rating }: { rating: LocalRating }) {
  onRowRender(rating.pointId);
  return <Text>{`${rating.pointId} ${rating.result}`}</Text>;
});

function RatingList() {
  onCommands(useCommands());
  const query = useLiveQuery(['ratings'], (reader) => listRatings(reader, 'inspection-1'));
  return (
    <>
      <Text>{useMember().name}</Text>
      <Text>{`${useUnsentCount()} unsent`}</Text>
      <Text>{query.status}</Text>
      {query.data?.map((rating) => (
        <RatingRow key={rating.pointId} rating={rating} />
      ))}
    </>
  );
}

function SessionProbe() {
  onSession(useSession((state) => state));
  return null;
}

async function startApp({ isReachable = true } = {}) {
  const server = createMemoryServer({ rows: ROWS });
  server.isReachable = isReachable;
  const adapters = createFakeAdapters(server.connect());
  await storeSession(server, adapters);
  const mountApp = () =>
    render(
      <AdaptersContext value={adapters}>
        <SessionProvider>
          <SessionProbe />
          <DataProvider>
            <RatingList />
          </DataProvider>
        </SessionProvider>
      </AdaptersContext>,
    );
  mountApp();
  await screen.findByText(isReachable ? 'success' : 'error');
  return { server, adapters, mountApp, session: getSession().session! };
}

async function startWithUnsentDefect() {
  const app = await startApp();
  app.server.isReachable = false;
  await act(() => getCommands().ratePoint('area-1', DEFECT));
  await screen.findByText('1 unsent');
  return app;
}

test('a rating renders only its own row again', async () => {
  await startApp();
  onRowRender.mockClear();

  await act(() => getCommands().ratePoint('area-1', DEFECT));

  await screen.findByText('point-1 deficient');
  expect(onRowRender.mock.calls).toEqual([['point-1']]);
});

test('a failed first pull shows as an error and not as an empty company, until it succeeds', async () => {
  const { server, adapters } = await startApp({ isReachable: false });

  server.isReachable = true;
  act(() => adapters.notifier.emitMessage({ type: 'revision', revision: server.revision }));

  expect(await screen.findByText('point-1 ok')).toBeOnTheScreen();
});

test('the app opens offline, signed in, with its data and unsent work', async () => {
  const { mountApp } = await startWithUnsentDefect();
  screen.unmount();

  mountApp();

  expect(await screen.findByText('point-1 deficient')).toBeOnTheScreen();
});

test("a live update changes the member's profile", async () => {
  const { server, adapters } = await startApp();
  server.putRows({ members: [buildMember({ name: 'Anna Lang' })] });

  act(() => adapters.notifier.emitMessage({ type: 'revision', revision: server.revision }));

  expect(await screen.findByText('Anna Lang')).toBeOnTheScreen();
});

test('work left at sign-out is sent after signing in again', async () => {
  const { server, session } = await startWithUnsentDefect();
  await act(() => getSession().signOut());
  server.isReachable = true;

  await act(() => getSession().signIn(session));

  await waitFor(() => expect(server.changes).toMatchObject([DEFECT]));
});

test('a 401 signs out and keeps the outbox', async () => {
  const { server, session } = await startApp();
  server.setHandler('POST /sync', () => {
    throw new Refusal(401, 'unauthenticated');
  });
  await act(() => getCommands().ratePoint('area-1', DEFECT));
  await waitFor(() => expect(getSession().wasSessionEnded).toBe(true));
  server.setHandler('POST /sync', ({ body }) => server.receiveChanges(body as never));

  await act(() => getSession().signIn({ ...session, token: 'new-token' }));

  await waitFor(() => expect(server.changes).toMatchObject([DEFECT]));
});

test("the next member on the phone neither sees nor sends the previous one's data", async () => {
  const { session } = await startWithUnsentDefect();
  await act(() => getSession().signOut());
  const member = buildMember({ id: 'member-2', name: 'Tom Keller' });
  const nextServer = createMemoryServer({ member });
  nextServer.connect();

  await act(() => getSession().signIn({ ...session, member, token: 'other-token' }));

  await screen.findByText('success');
  expect(screen.queryByText(/point-/)).toBeNull();
  expect(nextServer.listRequests('POST /sync')).toEqual([]);
});
