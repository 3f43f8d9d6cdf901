import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';

export function OlderTasksFooter({
  query,
}: {
  query: UseInfiniteQueryResult;
}): ReactElement | null {
  const { t } = useTranslation(['tasks', 'common']);
  const loadPage = (): Promise<unknown> =>
    query.hasNextPage ? query.fetchNextPage() : query.refetch();
  if (query.isError && !query.isFetching) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message={t('older.failed')}
        action={{ label: t('common:retry'), onPress: loadPage }}
      />
    );
  }
  if (!query.hasNextPage && !query.isPending) return null;
  return (
    <Button
      variant="outlined"
      label={t('older.load')}
      loading={query.isFetching}
      onPress={loadPage}
    />
  );
}
