/** Unfinished input that survives a restart. Media whose key occurs in a draft is never evicted. */
import type { Reader, Transaction } from './database';
import { IN_JSON_ARRAY } from './rows';

export function getDefectDraftKey(pointId: string): string {
  return `defect:${pointId}`;
}

export function getSignatureDraftKey(areaId: string): string {
  return `signature:${areaId}`;
}

export function getReworkDraftKey(taskId: string): string {
  return `rework:${taskId}`;
}

export async function getDraft<Content>(reader: Reader, key: string): Promise<Content | null> {
  const draft = await reader.getFirst<{ content: Content }>(
    'SELECT content FROM drafts WHERE key = ?',
    [key],
  );
  return draft?.content ?? null;
}

export async function saveDraft(
  transaction: Transaction,
  key: string,
  content: unknown,
): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO drafts VALUES (?, ?)', [
    key,
    JSON.stringify(content),
  ]);
}

export async function deleteDraft(transaction: Transaction, ...keys: string[]): Promise<void> {
  await transaction.run(`DELETE FROM drafts WHERE key ${IN_JSON_ARRAY}`, [JSON.stringify(keys)]);
}
