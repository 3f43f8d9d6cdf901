import { useCompany } from './useCompany';

/** Returns whether the trial has ended without the company being activated. */
export function useIsReadOnly(): boolean {
  return useCompany().status === 'expired';
}
