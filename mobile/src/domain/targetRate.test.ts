import { parseTargetRate } from './targetRate';

test.each([
  ['95', 95],
  ['92,5', 92.5],
  [' 92.50 % ', 92.5],
  ['100', 100],
  [' ', null],
  ['100,1', NaN],
  ['0.95', NaN],
  ['-5', NaN],
  ['high', NaN],
])('reads %j as %s', (text, expectedRate) => {
  expect(parseTargetRate(text)).toBe(expectedRate);
});
