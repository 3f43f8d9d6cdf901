import { defineConfig } from '@playwright/test';

import endToEndConfig from '../../playwright.config';
import type { ScreenshotOptions } from './support';

export default defineConfig<ScreenshotOptions>({
  ...endToEndConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 600_000,
  projects: [
    { name: 'de', use: { language: 'de' } },
    { name: 'en', use: { language: 'en' } },
  ],
});
