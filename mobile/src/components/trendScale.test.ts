import { buildLinePath, createTrendScale } from './trendScale';

test('maps the highest value to the top and the lowest to the bottom', () => {
  expect([100, 60].map(createTrendScale([60, 100], 20, 80))).toEqual([20, 80]);
});

test('centres a flat line', () => {
  expect(createTrendScale([90, 90], 20, 80)(90)).toBe(50);
});

test('interrupts the line at a month without a value', () => {
  const points = [1, 2, null, 4].map((y, x) => ({ x, y }));

  expect(buildLinePath(points)).toBe('M0 1 L1 2 M3 4');
});
