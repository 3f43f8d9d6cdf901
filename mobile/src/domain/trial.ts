import type { Company, CompanyStatus } from '../api/types';

/** `company.status` dates from the last pull, and a trial also ends while the phone is offline. */
export function getCompanyStatus(company: Company, now: number): CompanyStatus {
  const hasTrialEnded = company.status === 'trial' && Date.parse(company.trialEndsAt) <= now;
  return hasTrialEnded ? 'expired' : company.status;
}
