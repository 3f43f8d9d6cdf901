import { computeDueDate } from '../../domain/calendar';
import { listHolidayDates } from '../../storage/queries/common';
import { useLiveQuery } from '../useLiveQuery';
import { useLocalStore } from '../useLocalStore';

/** Returns the due date of tasks from `completedAt`, which defaults to now. Undefined while loading. */
export function useDueDatePreview(completedAt: string | null = null): string | undefined {
  const { clock } = useLocalStore();
  const { data: holidays } = useLiveQuery(['holidayDates'], listHolidayDates);
  return holidays && computeDueDate(completedAt ?? clock.now(), holidays);
}
