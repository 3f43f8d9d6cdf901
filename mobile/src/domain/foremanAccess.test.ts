import { getLockSecondsLeft, parseForemanLink } from './foremanAccess';

const TOKEN = `${'a'.repeat(41)}-_`;

test.each([
  `https://reinblick.example/f/${TOKEN}`,
  `reinblick://f/${TOKEN}`,
  `Hallo Marek, hier ist Ihr Link: https://reinblick.example/f/${TOKEN}?utm=chat Danke!`,
])('finds the token in %s', (text) => {
  expect(parseForemanLink(text)).toBe(TOKEN);
});

test.each(['', 'https://reinblick.example/f/truncated', `reinblick://f/${TOKEN}x`])(
  'finds no token in "%s"',
  (text) => {
    expect(parseForemanLink(text)).toBeNull();
  },
);

test.each([
  ['2027-01-13T10:14:00Z', 60],
  ['2027-01-12T10:00:00Z', 900],
  ['2027-01-13T10:16:00Z', 0],
])('at phone time %s the lock has %d seconds left', (now, expectedSeconds) => {
  expect(getLockSecondsLeft('2027-01-13T10:15:00Z', Date.parse(now))).toBe(expectedSeconds);
});
