import { goBack, holdRequests, openTab, pressButton, registerCompany, test } from './support';

const LONG_NAME = 'Maximiliane Schönberger-Wiesenthal zu Oberammergau-Altenried';

test('a new team', async ({ capture, language, openPhone, server, t }) => {
  const user = await registerCompany(server, {
    email: 'anna@example.com',
    name: 'Anna Berger',
    companyName: 'Nordglanz',
    locale: language,
  });
  let release;
  const { page } = await openPhone({
    user,
    beforeStart: async (page) => (release = await holdRequests(page, /^\/sync$/)),
  });
  await openTab(page, t('common:tabs.more'));
  await pressButton(page, t('settings:more.teamHint'));
  await capture(page, 'loading');
  await release();
  await page.getByText(t('team:empty.title')).waitFor();
  await capture(page, 'empty');

  await pressButton(page, t('team:add.action'));
  await capture(page, 'add');
  await pressButton(page, t('team:add.foreman'));
  await pressButton(page, t('team:add.createAndShowLink'));
  await capture(page, 'foreman-invalid');
  await page.getByLabel(t('team:add.name'), { exact: true }).fill('Marek Kowalski');
  await page.getByLabel(t('team:pin.label'), { exact: true }).fill('1234');
  await pressButton(page, t('team:add.createAndShowLink'));
  await page.getByText(t('team:link.copy')).waitFor();
  await capture(page, 'foreman-link');
  await pressButton(page, t('common:done'));
  await capture(page, 'foreman');

  await goBack(page);
  await pressButton(page, t('team:add.action'));
  await pressButton(page, t('team:add.siteManager'));
  await capture(page, 'invitation');
});

test('members', async ({ capture, company, expireTrial, openPhone, server, t }) => {
  await company.createProperty();
  await company.createProperty({
    name: 'Verwaltungsgebäude der Stadtwerke Hamburg-Altona, Nordflügel',
  });
  const { linkToken } = await company.createForeman(LONG_NAME);
  for (let attempt = 1; attempt <= 5; attempt++) {
    await server.api.post('/auth/foreman', { linkToken, pin: '0000' }).catch(() => null);
  }
  const { page, goOffline, restart } = await openPhone({ user: company.admin });
  await openTab(page, t('common:tabs.more'));
  await pressButton(page, t('settings:more.teamHint'));
  await page.getByText(LONG_NAME).waitFor();
  await capture(page, 'list');

  await pressButton(page, LONG_NAME);
  await capture(page, 'foreman-locked');
  await pressButton(page, t('team:properties.title'));
  await page.getByRole('checkbox').first().click();
  await capture(page, 'properties');
  await goBack(page);
  await capture(page, 'discard-changes');
  await pressButton(page, t('common:discard'));
  await goBack(page);

  await goOffline();
  await pressButton(page, company.siteManager.name);
  await capture(page, 'site-manager-offline');

  await expireTrial();
  await restart();
  await openTab(page, t('common:tabs.more'));
  await pressButton(page, t('settings:more.teamHint'));
  await capture(page, 'read-only');
});
