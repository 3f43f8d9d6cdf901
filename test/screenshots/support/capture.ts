import type { Page } from '@playwright/test';

import { setFontScale } from './fontScale';

const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

/** Ordered so that each step changes as little as possible. The first is the phone's default. */
const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', viewport: REGULAR, fontScale: 1 },
  { name: 'dark-390', colorScheme: 'dark', viewport: REGULAR, fontScale: 1 },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL, fontScale: 1 },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL, fontScale: 1 },
  { name: 'large-font', colorScheme: 'light', viewport: REGULAR, fontScale: 1.5 },
] as const;

const IDLE_FRAME_COUNT = 12;
/** Bounds the wait on a screen that never stops changing. */
const MAX_FRAME_COUNT = 180;

/** Resolves once the DOM has stopped changing and its images have loaded. */
function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    async ({ idleFrameCount, maxFrameCount }) => {
      let remainingCount = idleFrameCount;
      const observer = new MutationObserver(() => (remainingCount = idleFrameCount));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      for (let index = 0; remainingCount-- > 0 && index < maxFrameCount; index++) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      // A lazy image that is out of view would never load.
      for (const image of document.images) image.loading = 'eager';
      await Promise.allSettled([...document.images].map((image) => image.decode()));
    },
    { idleFrameCount: IDLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await setFontScale(page, variant.fontScale);
  await waitUntilIdle(page);
}

/** SCREENSHOT_VARIANTS is a regular expression that selects variants by name. */
export async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  const selection = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  for (const variant of VARIANTS.filter(({ name }) => selection.test(name))) {
    await applyVariant(page, variant);
    await page.screenshot({ path: `${pathPrefix}-${variant.name}.png` });
  }
  await applyVariant(page, VARIANTS[0]);
}
