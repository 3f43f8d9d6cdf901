import { buildCompany } from '../../../test/server/rows';
import { getCompanyStatus } from './trial';

const trialEndsAt = '2027-01-20T08:00:00Z';

test.each([
  ['trial', -1, 'trial'],
  ['trial', 0, 'expired'],
  ['active', 1, 'active'],
] as const)('status %s, %d ms after the end of the trial, is %s', (status, offsetMs, expected) => {
  const company = buildCompany({ status, trialEndsAt });

  expect(getCompanyStatus(company, Date.parse(trialEndsAt) + offsetMs)).toBe(expected);
});
