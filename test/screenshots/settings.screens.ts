import type { Page } from '@playwright/test';

import { failRequests, openTab, pressButton, test } from './support';

function closeSheet(page: Page, closeLabel: string): Promise<void> {
  return page.getByRole('button', { name: closeLabel }).click({ position: { x: 10, y: 10 } });
}

test('administrator', async ({ capture, company, language, openPhone, t }) => {
  await company.admin.api.patch('/company', { locale: language });
  const { page, goOffline } = await openPhone({ user: company.admin });
  await openTab(page, t('common:tabs.more'));
  await capture(page, 'more');
  await pressButton(page, t('settings:title'));
  await capture(page, 'settings');

  await pressButton(page, t('settings:company.language'));
  await capture(page, 'language');
  await page.getByRole('radio', { checked: false }).click();
  await capture(page, 'report-language');
  await pressButton(page, t(`settings:reportLanguage.keep.${language}`));

  for (const [name, titleKey] of [
    ['export', 'settings:export.title'],
    ['delete-account', 'settings:deleteAccount.title'],
    ['delete-company', 'settings:deleteCompany.title'],
  ]) {
    await pressButton(page, t(titleKey));
    await capture(page, name);
    await closeSheet(page, t('common:close'));
  }

  await pressButton(page, t('settings:signOut.action'));
  await capture(page, 'sign-out');
  await pressButton(page, t('common:cancel'));

  await goOffline();
  await pressButton(page, t('settings:profile.name'));
  await pressButton(page, t('common:save'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'name-offline');
});

test('site manager and foreman', async ({ capture, company, openPhone, t }) => {
  const manager = await openPhone({ user: company.siteManager });
  await openTab(manager.page, t('common:tabs.more'));
  await pressButton(manager.page, t('settings:title'));
  await capture(manager.page, 'site-manager');

  const foreman = await openPhone({ user: company.foreman });
  await openTab(foreman.page, t('common:tabs.settings'));
  await capture(foreman.page, 'foreman');
});

test('holidays', async ({ capture, company, language, openPhone, t }) => {
  await company.admin.api.patch('/company', { locale: language });
  const { page, goOffline } = await openPhone({ user: company.admin });
  await openTab(page, t('common:tabs.more'));
  await pressButton(page, t('settings:title'));
  await pressButton(page, t('settings:holidays.title'));
  await page.getByText(t('settings:holidays.emptyTitle')).waitFor();
  await capture(page, 'holidays-empty');

  await pressButton(page, t('settings:holidays.region'));
  await capture(page, 'holiday-regions');
  await page.getByRole('radio', { name: 'Hamburg' }).click();
  await page.getByRole('heading', { name: '2027' }).waitFor();
  await capture(page, 'holidays');

  await goOffline();
  await capture(page, 'holidays-offline');
  await pressButton(page, t('settings:holidays.add'));
  await page.getByRole('radio', { name: '18' }).click();
  await capture(page, 'holiday-add');
});

test('subscription', async ({ capture, company, expireTrial, openPhone, t }) => {
  const { page, restart } = await openPhone({ user: company.admin });
  await openTab(page, t('common:tabs.more'));
  const restore = await failRequests(page, /^\/company\/subscription/);
  await pressButton(page, t('settings:subscription.title'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'subscription-error');
  await restore();

  await expireTrial();
  await restart();
  await openTab(page, t('common:tabs.more'));
  await capture(page, 'more-read-only');
  await pressButton(page, t('settings:subscription.title'));
  await page.getByText(t('settings:subscription.contact')).waitFor();
  await capture(page, 'subscription-expired');
});
