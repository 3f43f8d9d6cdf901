import type { ApiClient } from './client';
import type { Schemas } from './types';

export type PdfDownload = Schemas['PdfDownload'];
export type Delivery = Schemas['DeliveryState'];

/** A preview with a thousand photos takes the server longer than the default timeout. */
const RENDER_TIMEOUT_MS = 120_000;

async function renderPdf(client: ApiClient, path: string): Promise<PdfDownload> {
  return (await client.post<PdfDownload>(path, undefined, { timeout: RENDER_TIMEOUT_MS })).data;
}

export function createReportPreview(client: ApiClient, propertyId: string): Promise<PdfDownload> {
  return renderPdf(client, `/properties/${propertyId}/report-preview`);
}

export function createDoorLabels(client: ApiClient, propertyId: string): Promise<PdfDownload> {
  return renderPdf(client, `/properties/${propertyId}/door-labels`);
}

export function createInspectionPdf(client: ApiClient, inspectionId: string): Promise<PdfDownload> {
  return renderPdf(client, `/inspections/${inspectionId}/pdf`);
}

export async function fetchReportPdf(client: ApiClient, reportId: string): Promise<PdfDownload> {
  return (await client.get<PdfDownload>(`/reports/${reportId}/pdf`)).data;
}

export async function fetchViewerUrl(client: ApiClient, reportId: string): Promise<string> {
  return (await client.get<Schemas['ViewerLink']>(`/reports/${reportId}/link`)).data.url;
}

export async function fetchDeliveries(client: ApiClient, reportId: string): Promise<Delivery[]> {
  return (await client.get<Delivery[]>(`/reports/${reportId}/deliveries`)).data;
}

export async function resendReport(
  client: ApiClient,
  reportId: string,
  body: Schemas['ResendRequest'],
): Promise<void> {
  await client.post(`/reports/${reportId}/resend`, body);
}
