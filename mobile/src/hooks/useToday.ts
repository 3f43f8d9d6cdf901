import { getBerlinDate } from '../domain/calendar';
import { useClockValue } from './useClockValue';

/** Returns the current day in Berlin as `YYYY-MM-DD`. */
export function useToday(): string {
  return useClockValue(getBerlinDate);
}
