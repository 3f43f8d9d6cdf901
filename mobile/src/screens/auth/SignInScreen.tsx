import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Column,
  emailAddress,
  emailInputProps,
  ErrorBanner,
  Logo,
  Text,
  useAppForm,
  validateWith,
  z,
} from '../../components';
import { parseForemanLink } from '../../domain/foremanAccess';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useSession } from '../../hooks/useSession';
import { useIncomingLink } from '../../providers/IncomingLinkProvider';
import { spacing } from '../../theme';
import { AuthLayout } from './AuthLayout';
import type { AuthScreenProps } from './routes';

const schema = z.object({ email: emailAddress });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const wasSessionEnded = useSession((state) => state.wasSessionEnded);
  const request = useRequestCode();
  const form = useAppForm({
    defaultValues: { email: '' },
    ...validateWith(schema),
    onSubmit: ({ value }) => {
      if (request.isPending) return;
      const { email } = schema.parse(value);
      request.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
    },
  });
  useIncomingLink(parseForemanLink, (linkToken) => navigation.navigate('Pin', { linkToken }));

  return (
    <AuthLayout>
      <Column style={styles.intro}>
        <Logo size={72} />
        <Text variant="display" role="heading" style={styles.name}>
          Reinblick
        </Text>
        <Text color="textSecondary" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </Column>
      {wasSessionEnded && <Banner tone="warning" message={t('signIn.sessionEnded')} />}
      <form.AppField name="email">
        {(field) => (
          <field.Text
            {...emailInputProps}
            label={t('signIn.email')}
            placeholder={t('signIn.emailPlaceholder')}
            autoComplete="email"
            returnKeyType="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <ErrorBanner error={request.error} />
      <Button
        label={t('signIn.submit')}
        loading={request.isPending}
        onPress={() => form.handleSubmit()}
      />
      <Text variant="secondary" align="center" style={styles.trialHint}>
        {t('signIn.trialHint')}
      </Text>
      <Button
        variant="outlined"
        icon="link-variant"
        label={t('signIn.foremanLink')}
        onPress={() => navigation.navigate('ForemanLink')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.md },
  name: { paddingTop: spacing.md },
  tagline: { fontSize: 18, lineHeight: 25 },
  trialHint: { flexGrow: 1 },
});
