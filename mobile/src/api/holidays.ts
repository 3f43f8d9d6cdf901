import type { ApiClient } from './client';
import type { Schemas } from './types';

export type HolidayCreation = Schemas['HolidayCreation'];

export async function fetchHolidayRegions(client: ApiClient): Promise<Schemas['HolidayRegion'][]> {
  return (await client.get('/holiday-regions')).data;
}

export async function setHolidayRegion(client: ApiClient, region: string | null): Promise<void> {
  await client.put('/company/holiday-region', { region });
}

export async function createHoliday(client: ApiClient, body: HolidayCreation): Promise<void> {
  await client.post('/holidays', body);
}

export async function deleteHoliday(client: ApiClient, holidayId: string): Promise<void> {
  await client.delete(`/holidays/${holidayId}`);
}
