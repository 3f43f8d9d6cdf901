import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  getGroupPosition,
  GroupItem,
  List,
  ListHeader,
  matchesSearch,
  NoMatches,
  QueryView,
} from '../../../components';
import {
  useInspectionHistory,
  type HistoryEntry,
} from '../../../hooks/properties/useInspectionHistory';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { AreaSummary } from '../../../storage/queries/areas';
import type { PropertyDetail } from '../../../storage/queries/properties';
import { RecurringDefectList } from '../../insights/RecurringDefectList';
import { HistoryFooter } from './HistoryFooter';
import { AreaRow, InspectionRow } from './rows';

export type PropertyTab = 'areas' | 'inspections' | 'recurring';

interface PropertyListProps {
  property: PropertyDetail;
  areasQuery: UseQueryResult<AreaSummary[]>;
  tab: PropertyTab;
  /** Filters the areas. */
  search: string;
  onClearSearch: () => void;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

/** One list serves all tabs, so that its header stays mounted and in place when the tab changes. */
export function PropertyList({
  property,
  areasQuery,
  tab,
  search,
  onClearSearch,
  children,
}: PropertyListProps): ReactElement {
  const { t } = useTranslation('properties');
  const syncNow = useSyncNow();
  const history = useInspectionHistory(property.id, { isEnabled: tab === 'inspections' });
  const areas = areasQuery.data ?? [];
  const matchingAreas = areas.filter((area) => matchesSearch(search, area.name));

  function renderAreasFooter(): ReactElement | null {
    if (areas.length === 0) {
      return (
        <EmptyState
          icon="floor-plan"
          title={t('area.emptyListTitle')}
          message={t('area.emptyListMessage')}
        />
      );
    }
    return matchingAreas.length === 0 ? <NoMatches onClear={onClearSearch} /> : null;
  }

  const rows = { areas: matchingAreas, inspections: history.entries, recurring: [] }[tab];
  const footer = {
    areas: (
      <QueryView inline query={areasQuery}>
        {renderAreasFooter}
      </QueryView>
    ),
    inspections: <HistoryFooter history={history} />,
    recurring: <RecurringDefectList propertyId={property.id} />,
  }[tab];

  return (
    <List<AreaSummary | HistoryEntry>
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={() => tab}
      renderItem={({ item, index }) => (
        <GroupItem position={getGroupPosition(index, rows.length)}>
          {'pointCount' in item ? <AreaRow area={item} /> : <InspectionRow inspection={item} />}
        </GroupItem>
      )}
      ListHeaderComponent={<ListHeader>{children}</ListHeader>}
      ListFooterComponent={footer}
      onEndReached={history.loadMore}
      onRefresh={() => Promise.all([syncNow(), tab === 'inspections' && history.reload()])}
    />
  );
}
