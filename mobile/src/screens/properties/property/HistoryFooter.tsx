import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, EmptyState, ErrorState, ListSkeleton } from '../../../components';
import type { InspectionHistory } from '../../../hooks/properties/useInspectionHistory';
import { spacing } from '../../../theme';

export function HistoryFooter({ history }: { history: InspectionHistory }): ReactElement | null {
  const { t } = useTranslation(['properties', 'common']);
  const { entries, isLoading, error, reload } = history;
  if (entries.length === 0) {
    if (isLoading) return <ListSkeleton />;
    if (error) return <ErrorState error={error} onRetry={reload} />;
    return (
      <EmptyState
        icon="clipboard-text-clock-outline"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }
  if (!isLoading && !error) return null;
  return (
    <View style={{ paddingTop: spacing.md }}>
      {isLoading ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <Banner
          tone="warning"
          message={t('history.incomplete')}
          action={{ label: t('common:retry'), onPress: reload }}
        />
      )}
    </View>
  );
}
