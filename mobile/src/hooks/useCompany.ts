import { useMemo } from 'react';

import type { Company } from '../api/types';
import { getCompanyStatus } from '../domain/trial';
import { useClockValue } from './useClockValue';
import { ProfileContext } from './useMember';
import { useRequiredContext } from './useRequiredContext';

/** Its `status` turns to `expired` when the trial ends, also while the phone is offline. */
export function useCompany(): Company {
  const { company } = useRequiredContext(ProfileContext, 'DataProvider');
  const status = useClockValue((now) => getCompanyStatus(company, now));
  return useMemo(() => ({ ...company, status }), [company, status]);
}
