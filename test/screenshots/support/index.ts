import path from 'node:path';

import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { de } from '../../../mobile/src/i18n/de';
import { en } from '../../../mobile/src/i18n/en';
import { test as base } from '../../e2e/support';
import { captureVariants } from './capture';

export {
  expect,
  pullRows,
  pushChange,
  registerCompany,
  signInByEmail,
  uploadImage,
  type Phone,
} from '../../e2e/support';
export * from '../../e2e/support/gestures';
export * from './requests';
export * from './steps';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const TRIAL_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

export interface ScreenshotOptions {
  language: 'de' | 'en';
}

interface Fixtures {
  /** The app's own texts in `language`: `t('settings:title')`. */
  t: TFunction;
  /** Writes screenshots/<file name of the test>/<name>.<language>-<variant>.png. */
  capture(page: Page, name: string): Promise<void>;
  /** Moves all clocks past the trial of the `company` fixture. Open or restart the phone afterwards. */
  expireTrial(): Promise<void>;
}

export const test = base.extend<ScreenshotOptions & Fixtures>({
  language: ['en', { option: true }],

  openPhone: ({ openPhone, language }, use) =>
    use((options) => openPhone({ language, ...options })),

  async t({ language }, use) {
    const options = { lng: language, resources: { de, en }, interpolation: { escapeValue: false } };
    await use(await createInstance().init(options));
  },

  async capture({ language }, use, { file }) {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(file, '.screens.ts'));
    await use((page, name) => captureVariants(page, path.join(directory, `${name}.${language}`)));
  },

  expireTrial: ({ clock }, use) => use(() => clock.advance(TRIAL_DURATION_MS + 60_000)),
});
