import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { de } from '../../mobile/src/i18n/de';
import { en } from '../../mobile/src/i18n/en';
import { readFirstPage } from './pdfText';
import { captureSharedFile, expect, test } from './support';

function listTexts(node: object): string[] {
  return Object.values(node).flatMap((value) =>
    typeof value === 'string' ? [value] : listTexts(value),
  );
}

const GERMAN_TEXTS = new Set(listTexts(de));
const ENGLISH_ONLY_TEXTS = new Set(listTexts(en).filter((text) => !GERMAN_TEXTS.has(text)));

/** Each entry: a tab, the buttons to press from there, and a text of the resulting screen. */
const SCREENS: [string, string[], string][] = [
  ['Übersicht', [], 'Guten Morgen'],
  ['Übersicht', ['Treppenhaus A'], 'Noch 1 Prüfpunkt offen'],
  ['Objekte', [], 'Objekt anlegen'],
  ['Objekte', ['Hansa Tower'], 'Kontrollen'],
  ['Objekte', ['Hansa Tower', 'Treppenhaus A'], 'Prüfpunkt hinzufügen'],
  ['Objekte', ['Hansa Tower', 'Objekteinstellungen'], 'Empfänger hinzufügen'],
  ['Aufgaben', ['Spiegel streifenfrei'], 'Abnehmen'],
  ['Berichte', [], 'Noch keine Berichte'],
  ['Mehr', ['Auswertung'], 'Auswertung'],
  ['Mehr', ['Team', 'Piotr Nowak'], 'PIN zurücksetzen'],
  ['Mehr', ['Vorlagen'], 'Standardvorlagen'],
  ['Mehr', ['Einstellungen', 'Feiertage'], 'Keine Feiertage'],
  ['Mehr', ['Abonnement'], 'E-Mail schreiben'],
];

async function chooseGerman(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: /^App language/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Berichte umstellen' }).click();
  await expect(page.getByText(/^Deutsch · /)).toBeVisible();
}

async function openScreen(page: Page, tabName: string, buttonNames: string[]): Promise<void> {
  const backButton = page.getByRole('button', { name: 'Zurück', exact: true });
  while (await backButton.isVisible()) await backButton.click();
  await page.getByRole('tab', { name: tabName }).click();
  for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
}

async function listEnglishTexts(page: Page): Promise<string[]> {
  const lines = (await page.locator('body').innerText()).split('\n');
  const labels = await page
    .locator('[aria-label]')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return [...lines, ...labels].filter((text) => ENGLISH_ONLY_TEXTS.has(text));
}

test('acceptance 11: with German chosen, all screens and new PDFs are in German', async ({
  company,
  openPhone,
}) => {
  test.slow();
  const { page, restart } = await openPhone({ user: company.admin, language: 'en' });
  const { id } = await company.createProperty();
  await chooseGerman(page);
  await company.createArea(id, { name: 'Treppenhaus A', labels: ['Stufen sauber'] });
  const area = await company.createArea(id, { name: 'WC', labels: ['Spiegel streifenfrei'] });
  const { tasks } = await company.completeInspection(area, 1);
  await company.reportTaskDone(tasks[0].id);

  await restart();

  for (const [tabName, buttonNames, expectedText] of SCREENS) {
    await openScreen(page, tabName, buttonNames);
    await expect.poll(() => page.locator('body').ariaSnapshot()).toContain(expectedText);
    expect(await listEnglishTexts(page)).toEqual([]);
  }
  await openScreen(page, 'Berichte', ['Vorschau ansehen']);
  const { path } = await captureSharedFile(page.getByRole('button', { name: 'Hansa Tower' }));
  expect(readFirstPage(readFileSync(path))).toMatch(
    /Qualitätsbericht Januar 2027[^]*Erfüllungsquote/,
  );
});
