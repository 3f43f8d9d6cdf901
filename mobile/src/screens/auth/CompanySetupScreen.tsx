import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { registerCompany } from '../../api/auth';
import {
  Banner,
  Button,
  ErrorBanner,
  requiredText,
  SelectField,
  Text,
  useAppForm,
  useIsFormDirty,
  useLeaveGuard,
  validateWith,
  z,
} from '../../components';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useApiClient } from '../../hooks/useApiClient';
import { useSession } from '../../hooks/useSession';
import { useLanguage, useLanguageOptions } from '../../i18n';
import { AuthHeading, AuthLayout } from './AuthLayout';
import type { AuthScreenProps } from './routes';

const schema = z.object({
  companyName: requiredText(MAX_NAME_LENGTH),
  name: requiredText(MAX_NAME_LENGTH),
});

export function CompanySetupScreen({ route }: AuthScreenProps<'CompanySetup'>): ReactElement {
  const { setupToken, deactivatedCompanyName: company } = route.params;
  const { t } = useTranslation('auth');
  const client = useApiClient();
  const signIn = useSignIn();
  const locale = useLanguage();
  const languageOptions = useLanguageOptions();
  const updateSettings = useSession((state) => state.updateSettings);
  const registration = useMutation({
    mutationFn: async (values: z.infer<typeof schema>) =>
      signIn(await registerCompany(client, { ...values, setupToken, locale })),
  });
  const form = useAppForm({
    defaultValues: { companyName: '', name: '' },
    ...validateWith(schema),
    onSubmit: ({ value }) => registration.mutate(schema.parse(value)),
  });
  useLeaveGuard(useIsFormDirty(form));

  return (
    <AuthLayout>
      <AuthHeading title={t('setup.title')} message={t('setup.message')} />
      {company ? <Banner tone="warning" message={t('setup.deactivated', { company })} /> : null}
      <form.AppField name="companyName">
        {(field) => <field.Text label={t('setup.companyName')} autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="name">
        {(field) => (
          <field.Text
            label={t('setup.name')}
            hint={t('setup.nameHint')}
            autoCapitalize="words"
            autoComplete="name"
          />
        )}
      </form.AppField>
      <SelectField
        label={t('setup.language')}
        value={locale}
        options={languageOptions}
        onChange={(language) => updateSettings({ language })}
      />
      <ErrorBanner error={registration.error} />
      <Button
        label={t('setup.submit')}
        loading={registration.isPending}
        onPress={() => form.handleSubmit()}
      />
      <Text variant="secondary" align="center">
        {t('setup.joinHint')}
      </Text>
    </AuthLayout>
  );
}
