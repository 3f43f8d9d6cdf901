import { getMonthStart } from '../domain/calendar';
import type { Transaction } from './database';

/** Deletes work that ended before `month`, except each area's latest completed inspection. */
export async function pruneHistory(transaction: Transaction, month: string): Promise<void> {
  const monthStart = getMonthStart(month);
  const oldInspectionIds = `
    SELECT id FROM inspections AS old
    WHERE status = 'completed' AND completedAt < ? AND EXISTS (
      SELECT 1 FROM inspections
      WHERE areaId = old.areaId AND status = 'completed' AND completedAt > old.completedAt
    )`;
  await transaction.run(`DELETE FROM ratings WHERE inspectionId IN (${oldInspectionIds})`, [
    monthStart,
  ]);
  await transaction.run(`DELETE FROM inspections WHERE id IN (${oldInspectionIds})`, [monthStart]);
  await transaction.run("DELETE FROM tasks WHERE status = 'approved' AND approvedAt < ?", [
    monthStart,
  ]);
}
