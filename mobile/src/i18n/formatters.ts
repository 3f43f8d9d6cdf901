import dayjs from 'dayjs';
import 'dayjs/locale/de';

import { getBerlinDate, getBerlinTime } from '../domain/calendar';
import { i18n, type Language } from './instance';

const DAY_LENGTH = 'YYYY-MM-DD'.length;
const NO_VALUE = '—';

/** Takes a `YYYY-MM-DD` day, or an ISO instant, which is shown in Berlin time. */
type DateFormatter = (dayOrInstant: string) => string;
type InstantFormatter = (instant: string) => string;
/** Takes a `YYYY-MM` month. */
type MonthFormatter = (month: string) => string;

export interface Formatters {
  /** 9 Dec */
  dayMonth: DateFormatter;
  /** 9 Dec 2026 */
  date: DateFormatter;
  /** Thu */
  weekday: DateFormatter;
  /** Thu 14 Jan */
  weekdayDate: DateFormatter;
  /** Thursday 14 Jan */
  longWeekdayDate: DateFormatter;
  /** Wednesday, 13 January */
  fullDate: DateFormatter;
  /** 09:41 */
  time: InstantFormatter;
  /** Wed 09:41 */
  weekdayTime: InstantFormatter;
  /** Thu 14 Jan, 06:15 */
  dateTime: InstantFormatter;
  /** January */
  month: MonthFormatter;
  /** Jan */
  shortMonth: MonthFormatter;
  /** January 2027 */
  monthYear: MonthFormatter;
  /** 14:05 */
  countdown: (seconds: number) => string;
  number: (value: number, fractionDigits?: number) => string;
  /** 90.0%, or a dash for null. */
  rate: (rate: number | null) => string;
}

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language, 'common');
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const numberFormats: Intl.NumberFormat[] = [];

  function createDateFormatter(pattern: string): DateFormatter {
    return (value) =>
      dayjs(value.length > DAY_LENGTH ? getBerlinDate(value) : value)
        .locale(language)
        .format(pattern);
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return numberFormats[fractionDigits].format(value);
  }

  const weekdayDate = createDateFormatter(t('datePattern.weekdayDate'));
  const weekday = createDateFormatter('ddd');
  return {
    dayMonth: createDateFormatter(t('datePattern.dayMonth')),
    date: createDateFormatter(t('datePattern.date')),
    weekday,
    weekdayDate,
    longWeekdayDate: createDateFormatter(t('datePattern.longWeekdayDate')),
    fullDate: createDateFormatter(t('datePattern.fullDate')),
    time: getBerlinTime,
    weekdayTime: (instant) => `${weekday(instant)} ${getBerlinTime(instant)}`,
    dateTime: (instant) => `${weekdayDate(instant)}, ${getBerlinTime(instant)}`,
    month: createDateFormatter('MMMM'),
    shortMonth: createDateFormatter('MMM'),
    monthYear: createDateFormatter('MMMM YYYY'),
    countdown: (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    number: formatNumber,
    rate: (rate) => (rate === null ? NO_VALUE : t('percent', { value: formatNumber(rate, 1) })),
  };
}
