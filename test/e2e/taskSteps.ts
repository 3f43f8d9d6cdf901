/** The steps of rework and review, on a phone whose language is English. */
import type { Locator, Page } from '@playwright/test';

import { getAddPhotoButton } from './inspectionSteps';
import { expect, PHOTOS, takePhoto } from './support';

export function getTaskCard(page: Page, pointLabel: string): Locator {
  return page.getByRole('button', { name: pointLabel });
}

/** `filterLabel` names a chip. Without it, foremen see open tasks and managers those in review. */
export async function openTaskList(page: Page, filterLabel?: string): Promise<void> {
  await page.getByRole('tab', { name: /^Tasks/ }).click();
  if (!filterLabel) return;
  await page.getByRole('button', { name: new RegExp(`^${filterLabel}( \\d+)?$`) }).click();
}

/** Starts on the task list. */
export async function openTask(page: Page, pointLabel: string): Promise<void> {
  await getTaskCard(page, pointLabel).click();
  await expect(page.getByRole('heading', { name: pointLabel })).toBeVisible();
}

export async function addReworkPhoto(page: Page, photo = PHOTOS.rework): Promise<void> {
  await takePhoto(getAddPhotoButton(page), photo);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
}

/** Starts on the task and ends on the task list. */
export async function reportDone(page: Page, photo = PHOTOS.rework): Promise<void> {
  await page.getByRole('button', { name: 'Report done' }).click();
  await addReworkPhoto(page, photo);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Reported as done')).toBeVisible();
}

/** Starts on the task. The next task in review, or else the list, opens shortly afterwards. */
export async function approveTask(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByText(/^Approved: /)).toBeVisible();
}

/** Starts on the task. The next task in review, or else the list, opens shortly afterwards. */
export async function returnTask(page: Page, reason: string): Promise<void> {
  await page.getByRole('button', { name: 'Return', exact: true }).click();
  await page.getByLabel('Reason', { exact: true }).fill(reason);
  await page.getByRole('button', { name: 'Return task' }).click();
  await expect(page.getByText(/^Returned: /)).toBeVisible();
}
