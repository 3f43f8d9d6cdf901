import type { Locator, Page } from '@playwright/test';

import { chooseFile, expect } from './support';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Taps the button or menu item `name` in the topmost sheet. */
export function tapInSheet(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page.getByRole('dialog').last(), name).click();
}

export async function openProperty(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Properties' }).click();
  await getButton(page, /^Hansa Tower/).click();
}

export async function chooseMenuItem(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, 'More actions').click();
  await tapInSheet(page, name);
}

export function chooseWorkbook(trigger: Locator, bytes: Uint8Array): Promise<void> {
  const buffer = Buffer.from(bytes);
  return chooseFile(trigger, {
    name: 'Checklist.xlsx',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

/** During a drag the list dims a wrapper of every other row. */
function isDimmed(row: Locator): Promise<boolean> {
  return row.evaluate((element) => {
    let ancestor: Element | null = element;
    while (ancestor && getComputedStyle(ancestor).opacity === '1')
      ancestor = ancestor.parentElement;
    return ancestor !== null;
  });
}

/** Drags the row `label` by its handle, which is right of it, onto the row `targetLabel`. */
export async function dragRow(page: Page, label: string, targetLabel: string): Promise<void> {
  const targetRow = getButton(page, targetLabel);
  await getButton(page, label).hover();
  await expect.poll(() => isDimmed(targetRow)).toBe(false);
  const row = (await getButton(page, label).boundingBox())!;
  const target = (await targetRow.boundingBox())!;
  const handleX = row.x + row.width + 26;
  await page.mouse.move(handleX, row.y + row.height / 2);
  // The list ignores a press until it has measured its rows. The gesture then activates in a timer,
  // and is cancelled by a movement before that.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect.poll(() => isDimmed(targetRow), { timeout: 3000 }).toBe(true);
  }).toPass({ timeout: 20_000 });
  await page.mouse.move(handleX, target.y + target.height / 2, { steps: 20 });
  await expect.poll(async () => (await targetRow.boundingBox())!.y).not.toBe(target.y);
  await page.mouse.up();
}

export function sortActiveRows<Row extends { active: boolean; sortIndex: number }>(
  rows: Row[] = [],
): Row[] {
  return rows
    .filter((row) => row.active)
    .sort((first, second) => first.sortIndex - second.sortIndex);
}
