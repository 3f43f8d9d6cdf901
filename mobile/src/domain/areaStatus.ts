import { getBerlinMonth } from './calendar';

export interface AreaProgress {
  pointCount: number;
  isInProgress: boolean;
  lastCompletedAt: string | null;
}

type AreaStatus = 'inProgress' | 'inspected' | 'empty' | 'due';

/** `month` is the current month, as `YYYY-MM`. */
export function getAreaStatus(area: AreaProgress, month: string): AreaStatus {
  if (area.isInProgress) return 'inProgress';
  if (area.pointCount === 0) return 'empty';
  const isInspected =
    area.lastCompletedAt !== null && getBerlinMonth(area.lastCompletedAt) >= month;
  return isInspected ? 'inspected' : 'due';
}
