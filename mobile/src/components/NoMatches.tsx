import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('noResults')}
      action={{ label: t('showAll'), onPress: onClear }}
    />
  );
}
