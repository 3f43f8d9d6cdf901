import { failRequests, pressButton, test } from './support';

test('e-mail sign-in and company setup', async ({ capture, openPhone, server, t }) => {
  const email = 'geschaeftsfuehrung@gebaeudereinigung-nordglanz.example.com';
  const { page } = await openPhone();
  await page.getByRole('heading', { name: 'Reinblick' }).waitFor();
  await capture(page, 'sign-in');

  await page.getByRole('textbox').fill(email);
  const restore = await failRequests(page, /^\/auth/);
  await pressButton(page, t('auth:signIn.submit'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'sign-in-error');
  await restore();

  const code = await server.receiveCode(email, () => pressButton(page, t('auth:signIn.submit')));
  const codeInput = page.getByLabel(t('auth:code.label'));
  await codeInput.fill(code.slice(0, 3));
  await capture(page, 'code');
  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await capture(page, 'code-wrong');

  await codeInput.fill(code);
  await page.getByLabel(t('auth:setup.companyName')).waitFor();
  await capture(page, 'company-setup');
  await pressButton(page, t('auth:setup.submit'));
  await capture(page, 'company-setup-invalid');
});

test('foreman sign-in', async ({ capture, company, language, openPhone, t }) => {
  await company.foreman.api.patch('/me', { locale: language });
  const { page } = await openPhone();
  await pressButton(page, t('auth:signIn.foremanLink'));
  await pressButton(page, t('common:continue'));
  await capture(page, 'link-invalid');

  async function submitWrongPin(): Promise<void> {
    for (const digit of '0000') await pressButton(page, digit);
    const response = page.waitForResponse('**/auth/foreman');
    await pressButton(page, t('auth:pin.submit'));
    await response;
  }

  await page.goto(`/f/${company.foreman.linkToken}`);
  await page.getByText(company.foreman.name).waitFor();
  await capture(page, 'pin');
  await submitWrongPin();
  await capture(page, 'pin-wrong');
  for (let attempt = 2; attempt <= 5; attempt++) await submitWrongPin();
  await page.getByRole('timer').waitFor();
  await capture(page, 'pin-locked');

  await page.goto(`/f/${'a'.repeat(43)}`);
  await page.getByText(t('auth:pin.unavailableTitle')).waitFor();
  await capture(page, 'link-revoked');
});

test('foreman link while signed in', async ({ capture, company, openPhone }) => {
  const path = `/f/${company.foreman.linkToken}`;
  const { page } = await openPhone({ user: company.admin, path });
  await page.getByRole('alertdialog').waitFor();
  await capture(page, 'account-switch');
});
