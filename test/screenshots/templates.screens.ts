import { getButton } from '../e2e/propertySteps';
import { test } from './support';

test('templates', async ({ company, openPhone, t, capture }) => {
  const { page } = await openPhone({ user: company.admin });
  await page.getByRole('tab', { name: t('common:tabs.more') }).click();
  await page.getByRole('button', { name: t('settings:more.templates') }).click();
  await page.getByText(t('templates:empty.title')).waitFor();
  await capture(page, 'list-empty');

  await page.getByRole('button', { name: t('common:areaKind.kitchen') }).click();
  await capture(page, 'built-in');

  await getButton(page, t('templates:customize')).click();
  await capture(page, 'editor');

  await getButton(page, t('common:save')).click();
  await getButton(page, t('templates:new')).waitFor();
  await capture(page, 'list');

  await getButton(page, t('templates:new')).click();
  await getButton(page, t('common:save')).click();
  await capture(page, 'editor-invalid');
});
