import type { ApiClient } from './client';
import type { Schemas } from './types';

export type CompanyInsights = Schemas['CompanyInsights'];
export type ComplianceTrend = Schemas['ComplianceTrend'];
export type PropertyInsights = Schemas['PropertyInsights'];
export type PropertyRanking = Schemas['PropertyRanking'];
export type RecurringDefect = Schemas['RecurringDefect'];

export async function fetchCompanyInsights(
  client: ApiClient,
  month: string,
): Promise<CompanyInsights> {
  return (await client.get<CompanyInsights>('/insights', { params: { month } })).data;
}

export async function fetchPropertyInsights(
  client: ApiClient,
  propertyId: string,
): Promise<PropertyInsights> {
  return (await client.get<PropertyInsights>(`/properties/${propertyId}/insights`)).data;
}
