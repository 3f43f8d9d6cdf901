import type { Company } from '../api/types';
import { countDaysBetween, getBerlinDate } from '../domain/calendar';
import { useCompany } from './useCompany';
import { useToday } from './useToday';

interface Trial {
  status: Company['status'];
  /** Calendar days until the trial's last day; 0 on that day. */
  daysLeft: number;
}

export function useTrial(): Trial {
  const { status, trialEndsAt } = useCompany();
  const today = useToday();
  return { status, daysLeft: Math.max(countDaysBetween(today, getBerlinDate(trialEndsAt)), 0) };
}
