import fc from 'fast-check';

import dueDateCases from '../../../test/cases/due-dates.json';
import {
  addMonths,
  computeDueDate,
  countBusinessDaysLeft,
  countDaysBetween,
  getBerlinDate,
  getBerlinMonth,
  getBerlinTime,
  getMonthStart,
} from './calendar';

const berlinFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});

test.each(dueDateCases)('due date: $name', ({ completedAt, holidays, dueDate }) => {
  expect(computeDueDate(completedAt, holidays)).toBe(dueDate);
});

test('the Berlin date and time agree with the time zone database', () => {
  const times = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(times, (time) => {
      expect(`${getBerlinDate(time)} ${getBerlinTime(time)}`).toBe(berlinFormat.format(time));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
  ['2027-10-31T00:59:00Z', '02:59'],
  ['2027-10-31T01:00:00Z', '02:00'],
])('around a clock change %s is %s', (instant, expected) => {
  expect(getBerlinTime(instant)).toBe(expected);
});

test.each([
  ['2027-01-31T23:30:00Z', '2027-02'],
  ['2027-06-30T22:30:00Z', '2027-07'],
])('00:30 in Berlin on the 1st (%s) counts in the new month', (instant, month) => {
  expect(getBerlinMonth(instant)).toBe(month);
});

test.each([
  ['2027-02', '2027-01-31T23:00:00.000Z'],
  ['2027-11', '2027-10-31T23:00:00.000Z'],
  ['2024-04', '2024-03-31T22:00:00.000Z'],
])('the month %s starts at %s', (month, expected) => {
  expect(getMonthStart(month)).toBe(expected);
});

test('the business days left exclude today, weekends and holidays', () => {
  expect(countBusinessDaysLeft('2027-01-13', ['2027-01-18'])).toBe(11);
});

test('months are added across a year', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('a clock change does not shorten a count of days', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
