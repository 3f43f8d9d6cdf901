import path from 'node:path';

import type { Locator } from '@playwright/test';

/** Drawn JPEG files. `defect` exceeds 1600 px; `portrait` is upright only through its EXIF tag. */
export const PHOTOS = {
  defect: path.join(__dirname, 'photos/defect.jpg'),
  rework: path.join(__dirname, 'photos/rework.jpg'),
  portrait: path.join(__dirname, 'photos/portrait.jpg'),
  signature: path.join(__dirname, 'photos/signature.jpg'),
};

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Taps `trigger` and answers the picker that it opens with `file`. */
export async function chooseFile(trigger: Locator, file: ChosenFile): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(file);
}

export function takePhoto(trigger: Locator, photo: ChosenFile = PHOTOS.defect): Promise<void> {
  return chooseFile(trigger, photo);
}

export async function drawSignature(pad: Locator): Promise<void> {
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  const { mouse } = pad.page();
  await mouse.move(x + width * 0.15, y + height * 0.55);
  await mouse.down();
  for (let step = 1; step <= 24; step++) {
    const amplitude = 0.3 / (1 + step / 8);
    await mouse.move(
      x + width * (0.15 + step * 0.028),
      y + height * (0.55 - amplitude * Math.sin(step * 0.8)),
    );
  }
  await mouse.up();
}

/** Taps `trigger` and returns the text that it hands to the share sheet. */
export async function captureSharedText(trigger: Locator): Promise<string> {
  const sharedText = trigger
    .page()
    .waitForEvent('dialog')
    .then(async (dialog) => {
      await dialog.dismiss();
      return dialog.defaultValue();
    });
  await trigger.click();
  return sharedText;
}

/** Taps `trigger` and returns the file that it hands to the share sheet. */
export async function captureSharedFile(trigger: Locator) {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return { fileName: download.suggestedFilename(), path: await download.path() };
}
