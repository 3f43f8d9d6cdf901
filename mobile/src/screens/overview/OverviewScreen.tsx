import { useState, type ReactElement } from 'react';

import { ListSkeleton, QueryView, Row, Screen, Skeleton } from '../../components';
import { useOverview } from '../../hooks/overview/useOverview';
import { radius } from '../../theme';
import { EmptyCompany } from './EmptyCompany';
import { OverviewHeader } from './OverviewHeader';
import { OverviewList } from './OverviewList';

function OverviewSkeleton(): ReactElement {
  return (
    <>
      <Row>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={74} radius={radius.card} />
        ))}
      </Row>
      <ListSkeleton />
    </>
  );
}

export function OverviewScreen(): ReactElement {
  const query = useOverview();
  const [search, setSearch] = useState('');
  return (
    <Screen
      header={
        <OverviewHeader
          overview={query.data}
          isLoading={query.isPending}
          isCompact={search !== ''}
        />
      }
    >
      <QueryView query={query} skeleton={<OverviewSkeleton />}>
        {(overview) =>
          overview.properties.length === 0 ? (
            <EmptyCompany />
          ) : (
            <OverviewList overview={overview} search={search} onSearchChange={setSearch} />
          )
        }
      </QueryView>
    </Screen>
  );
}
