import type { ApiClient } from './client';
import type { Schemas, Task } from './types';

type TaskPage = Schemas['TaskPage'];

export async function fetchTask(client: ApiClient, taskId: string): Promise<Task> {
  return (await client.get<Task>(`/tasks/${taskId}`)).data;
}

export async function fetchApprovedTasks(
  client: ApiClient,
  cursor: string | null,
): Promise<TaskPage> {
  return (await client.get<TaskPage>('/tasks', { params: { cursor } })).data;
}

export async function reassignTask(
  client: ApiClient,
  taskId: string,
  foremanId: string | null,
): Promise<void> {
  await client.put(`/tasks/${taskId}/foreman`, { foremanId });
}
