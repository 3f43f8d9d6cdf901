import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryTokenStore } from '../../../test/fakes/memoryTokenStore';
import { buildCompany, buildForeman, buildMember } from '../../../test/server/rows';
import { createSessionStore } from './sessionStore';

const session = { token: 'secret-token', member: buildMember(), company: buildCompany() };

async function signIn() {
  const tokenStore = createMemoryTokenStore();
  const store = createSessionStore(tokenStore);
  await store.getState().signIn(session);
  async function restart() {
    const restarted = createSessionStore(tokenStore);
    await restarted.getState().restore();
    return restarted.getState();
  }
  return { store, tokenStore, restart };
}

test('the session and the settings survive a restart', async () => {
  const { store, restart } = await signIn();
  await store.getState().updateSettings({ language: 'de' });

  expect(await restart()).toMatchObject({ session, settings: { language: 'de' } });
});

test('the token stays out of AsyncStorage', async () => {
  await signIn();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(session.token);
});

test('signing out deletes the token', async () => {
  const { store, tokenStore } = await signIn();

  await store.getState().signOut();

  expect(await tokenStore.getToken()).toBeNull();
});

test("a late 401 for an earlier token does not end the next member's session", async () => {
  const { store } = await signIn();

  await store.getState().endSession('earlier-token');

  expect(store.getState().session).toEqual(session);
});

test("an interrupted sign-in does not pair its token with the previous member's profile", async () => {
  const { store, restart } = await signIn();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  const nextSession = { ...session, token: 'other-token', member: buildForeman() };
  await expect(store.getState().signIn(nextSession)).rejects.toThrow();

  expect((await restart()).session).toBeNull();
});
