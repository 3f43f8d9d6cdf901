import type { Page } from '@playwright/test';

/** Presses the topmost button whose name contains `name`. */
export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function goBack(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^(Back|Zurück)$/ }).click();
}
