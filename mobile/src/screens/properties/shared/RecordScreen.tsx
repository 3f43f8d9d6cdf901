import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, QueryView, Screen, ScrollContent } from '../../../components';

interface RecordScreenProps<Row> {
  /** Its data is null when the record was deleted or access to it was lost. */
  query: UseQueryResult<Row | null>;
  /** The header's title until the record has loaded. */
  title: string;
  children: (record: Row) => ReactNode;
}

/** Renders `children` as the whole screen, or else a loading, error or not-found screen. */
export function RecordScreen<Row>({ query, title, children }: RecordScreenProps<Row>): ReactNode {
  const { t } = useTranslation(['properties', 'common']);
  const navigation = useNavigation();
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="office-building-remove-outline"
              tone="neutral"
              title={t('notFound.title')}
              message={t('notFound.message')}
              action={{ label: t('common:back'), onPress: () => navigation.goBack() }}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
