import { act, render, screen } from '@testing-library/react-native';

import type { Adapters } from '../mobile/src/adapters/types';
import type { Language } from '../mobile/src/i18n';
import { AppNavigator } from '../mobile/src/navigation/AppNavigator';
import { AppProviders } from '../mobile/src/providers/AppProviders';
import { createSessionStore } from '../mobile/src/session/sessionStore';
import { createFakeAdapters } from './fakes/fakeAdapters';
import { createMemoryServer, type MemoryServerOptions } from './server/memoryServer';
import { storeSession } from './server/seededEngine';

const TAB_NAMES = ['Overview', 'Properties', 'Tasks', 'Reports', 'More', 'SettingsTab'];

interface RenderOptions extends MemoryServerOptions {
  /** The tab or stack screen to open. */
  route?: string;
  params?: object;
  language?: Language;
  adapters?: Partial<Adapters>;
  signedOut?: boolean;
  /** Runs before the first render, to set handlers for what a screen requests when it opens. */
  prepare?: (context: ReturnType<typeof createContext>) => unknown;
}

function createContext(options: RenderOptions) {
  const server = createMemoryServer(options);
  return { server, adapters: createFakeAdapters({ ...server.connect(), ...options.adapters }) };
}

function createInitialState({ route: name, params }: RenderOptions) {
  if (!name) return undefined;
  if (!TAB_NAMES.includes(name)) return { routes: [{ name: 'Tabs' }, { name, params }] };
  return { routes: [{ name: 'Tabs', params: { screen: name, params } }] };
}

/** Renders the whole app against an in-memory server, signed in as the server's member. */
export async function renderApp(options: RenderOptions = {}) {
  const { server, adapters } = createContext(options);
  const { updateSettings } = createSessionStore(adapters.tokenStore).getState();
  if (options.language) await updateSettings({ language: options.language });
  if (!options.signedOut) await storeSession(server, adapters);
  await options.prepare?.({ server, adapters });

  async function mountApp() {
    render(
      <AppProviders adapters={adapters}>
        <AppNavigator initialState={createInitialState(options)} />
      </AppProviders>,
    );
    await screen.findAllByRole('heading');
  }

  await mountApp();
  return {
    server,
    adapters,
    /** Starts the app again on the same database and files. */
    async restart() {
      screen.unmount();
      await mountApp();
    },
    /** Delivers rows as a live update does. */
    async deliverRows(rows: Parameters<typeof server.putRows>[0]) {
      server.putRows(rows);
      await act(async () => {
        adapters.notifier.emitMessage({ type: 'revision', revision: server.revision });
      });
    },
  };
}
