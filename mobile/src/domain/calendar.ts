/**
 * Days (`YYYY-MM-DD`) and months (`YYYY-MM`) are Europe/Berlin, whatever the device's time zone.
 * The offset follows the EU rule directly, because Hermes's `Intl` time zones differ by platform.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** An ISO 8601 string with an offset, or milliseconds since the Unix epoch. */
type Instant = string | number;

const DAY_FORMAT = 'YYYY-MM-DD';
const HOUR_MS = 3_600_000;
const MARCH = 2;
const OCTOBER = 9;
const SATURDAY = 6;
const SUNDAY = 0;

/** Clocks change at 01:00 UTC on the last Sunday of March and October. */
function getClockChangeTime(year: number, monthIndex: number): number {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}

function getBerlinOffsetMs(time: number): number {
  const year = new Date(time).getUTCFullYear();
  const isSummerTime =
    time >= getClockChangeTime(year, MARCH) && time < getClockChangeTime(year, OCTOBER);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

function formatBerlinDateTime(instant: Instant): string {
  const time = new Date(instant).getTime();
  return new Date(time + getBerlinOffsetMs(time)).toISOString();
}

export function getBerlinDate(instant: Instant): string {
  return formatBerlinDateTime(instant).slice(0, 10);
}

export function getBerlinMonth(instant: Instant): string {
  return formatBerlinDateTime(instant).slice(0, 7);
}

/** Returns `HH:mm`. */
export function getBerlinTime(instant: Instant): string {
  return formatBerlinDateTime(instant).slice(11, 16);
}

/** Returns the month's first instant, in the form in which the database stores instants. */
export function getMonthStart(month: string): string {
  const midnightUtc = dayjs.utc(`${month}-01`).valueOf();
  return new Date(midnightUtc - getBerlinOffsetMs(midnightUtc)).toISOString();
}

export function addDays(day: string, count: number): string {
  return dayjs.utc(day).add(count, 'day').format(DAY_FORMAT);
}

export function addMonths(month: string, count: number): string {
  return dayjs.utc(`${month}-01`).add(count, 'month').format('YYYY-MM');
}

/** Negative when `toDay` precedes `fromDay`. */
export function countDaysBetween(fromDay: string, toDay: string): number {
  return dayjs.utc(toDay).diff(dayjs.utc(fromDay), 'day');
}

function isBusinessDay(day: string, holidays: readonly string[]): boolean {
  const weekday = dayjs.utc(day).day();
  return weekday !== SATURDAY && weekday !== SUNDAY && !holidays.includes(day);
}

/** A preview: the server sets the due date of a task. */
export function computeDueDate(completedAt: Instant, holidays: readonly string[]): string {
  let day = addDays(getBerlinDate(completedAt), 1);
  while (!isBusinessDay(day, holidays)) day = addDays(day, 1);
  return day;
}

/** Counts the business days of `today`'s month that follow `today`. */
export function countBusinessDaysLeft(today: string, holidays: readonly string[]): number {
  const date = dayjs.utc(today);
  return Array.from({ length: date.daysInMonth() - date.date() }, (_, index) =>
    addDays(today, index + 1),
  ).filter((day) => isBusinessDay(day, holidays)).length;
}
