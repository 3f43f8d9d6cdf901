import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TokenStore } from '../adapters/types';
import type { Company, Locale, Member } from '../api/types';

const PROFILE_KEY = 'profile';
const SETTINGS_KEY = 'settings';

export interface Profile {
  member: Member;
  company: Company;
}

export interface Session extends Profile {
  token: string;
}

export interface Settings {
  /** Null until the user chooses a language. */
  language: Locale | null;
}

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The server refused the token, as opposed to the user signing out. */
  wasSessionEnded: boolean;
  settings: Settings;
  /** Loads the stored session without the network, so the app opens signed in while offline. */
  restore(): Promise<void>;
  signIn(session: Session): Promise<void>;
  /** Keeps the member's database and files, so their next sign-in sends any unsent work. */
  signOut(): Promise<void>;
  /** Signs out because the server refused `token`, unless another session has replaced it. */
  endSession(token: string): Promise<void>;
  updateProfile(profile: Profile): Promise<void>;
  updateSettings(settings: Partial<Settings>): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

function saveProfile({ member, company }: Profile): Promise<void> {
  return AsyncStorage.setItem(PROFILE_KEY, JSON.stringify({ member, company }));
}

export function createSessionStore(tokenStore: TokenStore): SessionStore {
  const mutex = new Mutex();

  // The profile is removed first and saved last, so an interrupted write never pairs it with
  // another member's token.
  async function deleteSession(): Promise<void> {
    await AsyncStorage.removeItem(PROFILE_KEY);
    await tokenStore.deleteToken();
  }

  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    session: null,
    wasSessionEnded: false,
    settings: { language: null },

    async restore() {
      try {
        const [token, profile, settings] = await Promise.all([
          tokenStore.getToken(),
          readJson<Profile>(PROFILE_KEY),
          readJson<Settings>(SETTINGS_KEY),
        ]);
        set({
          session: token && profile ? { ...profile, token } : null,
          settings: { ...get().settings, ...settings },
        });
      } finally {
        set({ isRestored: true });
      }
    },

    signIn: (session) =>
      mutex.runExclusive(async () => {
        await deleteSession();
        await tokenStore.setToken(session.token);
        await saveProfile(session);
        set({ session, wasSessionEnded: false });
      }),

    signOut: () =>
      mutex.runExclusive(async () => {
        await deleteSession();
        set({ session: null, wasSessionEnded: false });
      }),

    endSession: (token) =>
      mutex.runExclusive(async () => {
        if (get().session?.token !== token) return;
        await deleteSession();
        set({ session: null, wasSessionEnded: true });
      }),

    updateProfile: (profile) =>
      mutex.runExclusive(async () => {
        const { session } = get();
        if (session?.member.id !== profile.member.id) return;
        set({ session: { ...session, ...profile } });
        await saveProfile(profile);
      }),

    async updateSettings(settings) {
      set({ settings: { ...get().settings, ...settings } });
      await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(get().settings));
    },
  }));
}
