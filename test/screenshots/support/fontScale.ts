import type { Page } from '@playwright/test';

/**
 * Imitates the system's font scale, which browsers lack, on the text that is on screen.
 * `useWindowDimensions().fontScale` stays 1, so layouts that switch on it do not switch.
 */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    document.getElementById('font-scale')?.remove();
    if (scale === 1) return;

    // The DOM does not show a text's limit, so it is read from the props of its React component.
    function getMaximumScale(element: Element): number {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
      let fiber = Reflect.get(element, fiberKey)?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea');
    const rules = [...elements].map((element, index) => {
      const factor = Math.min(scale, getMaximumScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: ${parseFloat(fontSize) * factor}px !important;
        line-height: ${parseFloat(lineHeight) * factor}px !important;
      }`;
    });
    const style = Object.assign(document.createElement('style'), { id: 'font-scale' });
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, fontScale);
}
