import { test as base, expect } from '@playwright/test';

import { createCompany, createDemoCompany } from './company';
import { createPhone, type Phone, type PhoneOptions } from './phone';
import { startServerProcess } from './serverProcess';
import { connectToTestServer, type TestServer } from './testServer';

export { expect };
export * from './gestures';
export { pullRows, pushChange, uploadImage } from './inspections';
export { registerCompany, signInByEmail } from './users';
export type { Phone };

const WEDNESDAY_MORNING = '2027-01-13T09:41:00+01:00';

interface Fixtures {
  /** The time at which the server and the phones start. Override it with `test.use`. */
  startTime: string;
  /** This worker's server, emptied and set to `startTime`. */
  server: TestServer;
  company: Awaited<ReturnType<typeof createCompany>>;
  demo: Awaited<ReturnType<typeof createDemoCompany>>;
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Moves the clocks of the server and of every open phone, which then keep running. */
  clock: { set(isoTime: string): Promise<void>; advance(milliseconds: number): Promise<void> };
}

export const test = base.extend<Fixtures, { serverUrl: string }>({
  serverUrl: [
    async ({}, use) => {
      const serverProcess = await startServerProcess(`reinblick_e2e_${process.pid}`);
      await use(serverProcess.url);
      await serverProcess.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  startTime: [WEDNESDAY_MORNING, { option: true }],

  async server({ serverUrl, startTime }, use) {
    const server = connectToTestServer(serverUrl);
    await server.reset();
    await server.setTime(new Date(startTime));
    await use(server);
  },

  company: async ({ server }, use) => use(await createCompany(server)),

  demo: [async ({ server }, use) => use(await createDemoCompany(server)), { timeout: 180_000 }],

  async openPhone({ browser, server }, use) {
    const phones: Phone[] = [];
    await use(async (options = {}) => {
      const phone = await createPhone(browser, server, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },

  async clock({ browser, server }, use) {
    async function setTime(now: Date): Promise<void> {
      await server.setTime(now);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(now)));
    }
    await use({
      set: (isoTime) => setTime(new Date(isoTime)),
      advance: async (milliseconds) =>
        setTime(new Date((await server.getTime()).getTime() + milliseconds)),
    });
  },
});
