import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../i18n/useErrorMessage';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './useExclusivePress';

interface ErrorStateProps {
  error: unknown;
  onRetry: PressHandler;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
