/** The steps of an inspection, on a phone whose language is English. */
import type { Locator, Page } from '@playwright/test';

import { drawSignature, expect, PHOTOS, takePhoto } from './support';

export function getRatingToggle(
  page: Page,
  pointLabel: string,
  result: 'Satisfactory' | 'Deficient',
): Locator {
  return page.getByRole('radio', { name: `${pointLabel}: ${result}`, exact: true });
}

export function getAddPhotoButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Add photo' });
}

/** Starts on the overview. */
export async function openInspection(page: Page, areaName: string): Promise<void> {
  await page.getByRole('button', { name: areaName }).first().click();
  await expect(page.getByRole('progressbar', { name: /points rated/ })).toBeVisible();
}

export async function rateSatisfactory(page: Page, ...pointLabels: string[]): Promise<void> {
  for (const label of pointLabels) {
    await getRatingToggle(page, label, 'Satisfactory').click();
    await expect(getRatingToggle(page, label, 'Satisfactory')).toBeChecked();
  }
}

/** Takes one photo unless `photos` says otherwise. */
export async function recordDefect(
  page: Page,
  pointLabel: string,
  { note, photos = [PHOTOS.defect] }: { note?: string; photos?: string[] } = {},
): Promise<void> {
  await getRatingToggle(page, pointLabel, 'Deficient').click();
  for (const [index, photo] of photos.entries()) {
    await takePhoto(getAddPhotoButton(page), photo);
    await expect(page.getByRole('button', { name: `Remove photo ${index + 1}` })).toBeVisible();
  }
  if (note) await page.getByLabel('Note', { exact: true }).fill(note);
  await saveDefect(page);
}

export async function saveDefect(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save defect' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function rateRestSatisfactory(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Rate the rest satisfactory' }).click();
  await expect(page.getByRole('button', { name: 'Finish', exact: true })).toBeVisible();
}

/** Ends on the confirmation, whose "Done" button returns to the overview. */
export async function signAndComplete(page: Page, contactName?: string): Promise<void> {
  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  await drawSignature(page.getByLabel('Your signature', { exact: true }));
  if (contactName) {
    await page.getByLabel('Name', { exact: true }).fill(contactName);
    await drawSignature(page.getByLabel('Signature of the on-site contact', { exact: true }));
  }
  await page.getByRole('button', { name: 'Complete inspection' }).click();
  await expect(page.getByRole('heading', { name: 'Inspection completed' })).toBeVisible();
}
