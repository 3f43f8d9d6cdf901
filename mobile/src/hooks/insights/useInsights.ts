import type { UseQueryResult } from '@tanstack/react-query';

import {
  fetchCompanyInsights,
  fetchPropertyInsights,
  type CompanyInsights,
  type PropertyInsights,
} from '../../api/insights';
import { useOnlineQuery } from '../useOnlineQuery';

export function useCompanyInsights(month: string): UseQueryResult<CompanyInsights> {
  return useOnlineQuery(['companyInsights', month], (client) =>
    fetchCompanyInsights(client, month),
  );
}

export function usePropertyInsights(propertyId: string): UseQueryResult<PropertyInsights> {
  return useOnlineQuery(['propertyInsights', propertyId], (client) =>
    fetchPropertyInsights(client, propertyId),
  );
}
