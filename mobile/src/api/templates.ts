import type { ApiClient } from './client';
import type { Template } from './types';

/** Creates or replaces the template. */
export async function saveTemplate(client: ApiClient, { id, ...body }: Template): Promise<void> {
  await client.put(`/templates/${id}`, body);
}

export async function deleteTemplate(client: ApiClient, templateId: string): Promise<void> {
  await client.delete(`/templates/${templateId}`);
}
