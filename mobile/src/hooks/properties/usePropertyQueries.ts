import type { UseQueryResult } from '@tanstack/react-query';

import { getMonthStart } from '../../domain/calendar';
import {
  getAreaDetail,
  listAreaSummaries,
  type AreaDetail,
  type AreaSummary,
} from '../../storage/queries/areas';
import {
  getPropertyDetail,
  listPropertySummaries,
  type PropertyDetail,
  type PropertySummary,
} from '../../storage/queries/properties';
import { useLiveQuery } from '../useLiveQuery';
import { useToday } from '../useToday';

export function useCurrentMonth(): string {
  return useToday().slice(0, 7);
}

export function usePropertySummaries(): UseQueryResult<PropertySummary[]> {
  const monthStart = getMonthStart(useCurrentMonth());
  return useLiveQuery(['propertySummaries', monthStart], (reader) =>
    listPropertySummaries(reader, monthStart),
  );
}

export function usePropertyDetail(propertyId: string): UseQueryResult<PropertyDetail | null> {
  return useLiveQuery(['propertyDetail', propertyId], (reader) =>
    getPropertyDetail(reader, propertyId),
  );
}

export function useAreaSummaries(propertyId: string): UseQueryResult<AreaSummary[]> {
  return useLiveQuery(['areaSummaries', propertyId], (reader) =>
    listAreaSummaries(reader, propertyId),
  );
}

export function useAreaDetail(areaId: string): UseQueryResult<AreaDetail | null> {
  return useLiveQuery(['areaDetail', areaId], (reader) => getAreaDetail(reader, areaId));
}
