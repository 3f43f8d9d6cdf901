import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { Column, Row, Text } from '../../components';
import { MIN_PIN_LENGTH } from '../../domain/foremanAccess';
import { useErrorMessage, useFormat } from '../../i18n';
import { spacing, useAppTheme } from '../../theme';

interface PinEntryStatusProps {
  digitCount: number;
  error: Error | null;
}

/** The dots that stand for the entered digits, and why the last attempt failed. */
export function PinEntryStatus({ digitCount, error }: PinEntryStatusProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useAppTheme();
  const getErrorMessage = useErrorMessage();
  const attemptsLeft = hasErrorCode(error, 'pin_invalid') ? error.body.attemptsLeft : null;
  const filledStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <Column align="center" gap={spacing.sm}>
      <Text variant="title" role="heading" align="center">
        {t('pin.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('pin.message')}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={t('pin.entered', { count: digitCount })}
        gap={spacing.lg}
        style={styles.dots}
      >
        {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < digitCount ? filledStyle : { borderColor: colors.border }]}
          />
        ))}
      </Row>
      <Text variant="label" color="error" align="center" role="alert" style={styles.error}>
        {attemptsLeft ? t('pin.wrong', { count: attemptsLeft }) : error && getErrorMessage(error)}
      </Text>
    </Column>
  );
}

export function PinLockStatus({ secondsLeft }: { secondsLeft: number }): ReactElement {
  const { t } = useTranslation('auth');
  const format = useFormat();
  return (
    <Column align="center" gap={spacing.sm} role="alert">
      <Text variant="title" role="heading" align="center">
        {t('pin.lockedTitle')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('pin.lockedMessage')}
      </Text>
      <Text variant="display" color="error" role="timer" style={styles.countdown}>
        {format.countdown(secondsLeft)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  dots: { paddingVertical: spacing.md },
  dot: { borderRadius: 8, borderWidth: 2, height: 16, width: 16 },
  error: { minHeight: 20 },
  countdown: { fontVariant: ['tabular-nums'], paddingTop: spacing.md },
});
