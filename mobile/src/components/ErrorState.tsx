import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../i18n/useErrorMessage';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './useExclusivePress';

interface ErrorStateProps {
  error: unknown;
  onRetry: PressHandler;
  /** Shows a banner, for a part of a screen whose other parts have loaded. */
  inline?: boolean;
}

export function ErrorState({ error, onRetry, inline }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const Container = inline ? Banner : EmptyState;
  return (
    <Container
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
