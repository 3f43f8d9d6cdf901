import { createFormatters } from './formatters';

test.each([
  ['rate', 90, '90,0\u00a0%', '90.0%'],
  ['rate', null, '—', '—'],
  ['number', 1200, '1.200', '1,200'],
  ['fullDate', '2027-01-13', 'Mittwoch, 13.\u00a0Januar', 'Wednesday, 13\u00a0January'],
  ['monthYear', '2026-12', 'Dezember 2026', 'December 2026'],
  ['countdown', 845, '14:05', '14:05'],
  ['dateTime', '2027-01-31T23:30:00Z', 'Mo., 1.\u00a0Feb., 00:30', 'Mon 1\u00a0Feb, 00:30'],
  ['dateTime', '2027-06-30T22:30:00Z', 'Do., 1.\u00a0Juli, 00:30', 'Thu 1\u00a0Jul, 00:30'],
])('%s formats %s in both languages', (name, value, expectedGerman, expectedEnglish) => {
  expect(createFormatters('de')[name](value)).toBe(expectedGerman);
  expect(createFormatters('en')[name](value)).toBe(expectedEnglish);
});
