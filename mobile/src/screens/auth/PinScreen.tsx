import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError } from '../../api/errors';
import { Column, EmptyState, Logo, Text } from '../../components';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/foremanAccess';
import { useForemanSignIn } from '../../hooks/auth/useForemanSignIn';
import { useErrorMessage } from '../../i18n';
import { useAdapters } from '../../providers/AdaptersProvider';
import { AuthLayout } from './AuthLayout';
import { PinPad } from './PinPad';
import { PinEntryStatus, PinLockStatus } from './PinStatus';
import type { AuthScreenProps } from './routes';
import { useIsCompactHeight } from './useIsCompactHeight';

export function PinScreen({ route, navigation }: AuthScreenProps<'Pin'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsCompactHeight();
  const [pin, setPin] = useState('');
  const { greeting, blockingCode, lockSecondsLeft, error, isSubmitting, submit, clearError } =
    useForemanSignIn(route.params.linkToken);

  function appendDigit(digit: string): void {
    haptics.play('selection');
    clearError();
    setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH));
  }

  function handleFailure(failure: Error): void {
    haptics.play('error');
    // After a network failure the same PIN can be sent again.
    if (failure instanceof ApiError) setPin('');
  }

  if (blockingCode) {
    return (
      <AuthLayout>
        <EmptyState
          icon="lock-outline"
          tone="error"
          title={t('pin.unavailableTitle')}
          message={getErrorMessage(blockingCode)}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout>
      <Column align="center" style={styles.status}>
        {!isCompact && <Logo size={56} />}
        <Text variant="label" color="primary" numberOfLines={1} style={styles.greeting}>
          {greeting && `${greeting.memberName} · ${greeting.companyName}`}
        </Text>
        {lockSecondsLeft > 0 ? (
          <PinLockStatus secondsLeft={lockSecondsLeft} />
        ) : (
          <PinEntryStatus digitCount={pin.length} error={error} />
        )}
      </Column>
      <PinPad
        keyHeight={isCompact ? 52 : 74}
        canSubmit={pin.length >= MIN_PIN_LENGTH}
        isSubmitting={isSubmitting}
        disabled={lockSecondsLeft > 0}
        onDigit={appendDigit}
        onDelete={() => setPin((digits) => digits.slice(0, -1))}
        onSubmit={() => submit(pin, { onError: handleFailure })}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1 }, greeting: { minHeight: 20 } });
