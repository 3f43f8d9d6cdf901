import cases from '../../../test/cases/compliance-rates.json';
import { computeComplianceRate } from './compliance';

test.each(cases)('$okCount ok and $deficientCount deficient give $rate', (testCase) => {
  expect(computeComplianceRate(testCase.okCount, testCase.deficientCount)).toBe(testCase.rate);
});
