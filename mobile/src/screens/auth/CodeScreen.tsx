import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { verifyCode } from '../../api/auth';
import { hasErrorCode } from '../../api/errors';
import { Button, useToast } from '../../components';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useApiClient } from '../../hooks/useApiClient';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorMessage, useFormat } from '../../i18n';
import { AuthHeading, AuthLayout } from './AuthLayout';
import { CODE_LENGTH, CodeField } from './CodeField';
import type { AuthScreenProps } from './routes';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const format = useFormat();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const request = useRequestCode();
  const { secondsLeft, start } = useCountdown(RESEND_DELAY_SECONDS);

  function resendCode(): void {
    request.mutate(email, {
      onSuccess: () => {
        start(RESEND_DELAY_SECONDS);
        showToast({ message: t('code.resent'), tone: 'success' });
        onSent();
      },
      onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    });
  }

  const time = format.countdown(secondsLeft);
  return (
    <Button
      variant="text"
      label={secondsLeft > 0 ? t('code.resendIn', { time }) : t('code.resend')}
      disabled={secondsLeft > 0}
      loading={request.isPending}
      onPress={resendCode}
    />
  );
}

export function CodeScreen({ route, navigation }: AuthScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const client = useApiClient();
  const signIn = useSignIn();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(client, { email, code: enteredCode }),
    onSuccess: async ({ session, setupToken, deactivatedCompanyName }) => {
      if (session) await signIn(session);
      if (setupToken) navigation.replace('CompanySetup', { setupToken, deactivatedCompanyName });
    },
    onError: (error) => {
      if (hasErrorCode(error, 'code_invalid', 'code_expired')) setCode('');
    },
  });

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  return (
    <AuthLayout>
      <AuthHeading title={t('code.title')} message={t('code.message', { email })} />
      <CodeField
        label={t('code.label')}
        value={code}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        onChange={changeCode}
      />
      <Button
        label={t('code.submit')}
        disabled={code.length < CODE_LENGTH}
        loading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <ResendButton email={email} onSent={verification.reset} />
    </AuthLayout>
  );
}
