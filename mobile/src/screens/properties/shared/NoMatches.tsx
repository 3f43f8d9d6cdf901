import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

export function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common:noResults')}
      action={{ label: t('showAll'), onPress: onClear }}
    />
  );
}
