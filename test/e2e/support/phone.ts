import type { Browser, Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../../dev/browser/storageKeys';
import type { PermissionStatus } from '../../../mobile/src/adapters/types';
import { controlConnectivity } from './connectivity';
import type { TestServer } from './testServer';
import type { User } from './users';

const BROWSER_LOCALES = { de: 'de-DE', en: 'en-GB' };

export interface PhoneOptions {
  /** The phone starts signed in as this member. */
  user?: User;
  /** Both the device's language and the app's setting. */
  language?: 'de' | 'en';
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  /** A deep link, such as `/f/<token>`. */
  path?: string;
  /** Runs before the app loads, to intercept its first requests. */
  beforeStart?(page: Page): Promise<unknown>;
}

/** What the app and the stand-ins have stored after a sign-in. */
function createLocalStorage(apiUrl: string, { user, language = 'en' }: PhoneOptions) {
  const entries = {
    [STORAGE_KEYS.apiUrl]: apiUrl,
    ...(user && {
      [STORAGE_KEYS.token]: user.session.token,
      profile: JSON.stringify({ member: user.session.member, company: user.session.company }),
      settings: JSON.stringify({ language }),
    }),
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
}

/** One browser context is one phone: a second tab could not open the same SQLite database. */
export async function createPhone(browser: Browser, server: TestServer, options: PhoneOptions) {
  const { user, language = 'en', path = '/', beforeStart, ...displayOptions } = options;
  const origin = new URL(process.env.PREVIEW_URL!).origin;
  const context = await browser.newContext({
    ...displayOptions,
    baseURL: origin,
    locale: BROWSER_LOCALES[language],
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage: createLocalStorage(server.url, options) }],
    },
  });
  const uncaughtErrors: Error[] = [];
  context.on('weberror', (event) => uncaughtErrors.push(event.error()));
  const setOffline = await controlConnectivity(context, server.url);
  await context.clock.setSystemTime(await server.getTime());
  const page = await context.newPage();
  await beforeStart?.(page);
  await page.goto(path);

  return {
    page,
    uncaughtErrors,
    goOffline: () => setOffline(page, true),
    goOnline: () => setOffline(page, false),
    /** Ends the app and starts it again. Works offline too. */
    restart: () => page.goto('/'),
    setCameraPermission: (status: PermissionStatus) =>
      page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [STORAGE_KEYS.cameraPermission, status],
      ),
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
