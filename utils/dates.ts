import moment from 'moment-timezone';

// A "date" is the API's YYYY-MM-DD. It is parsed as UTC, so that the phone's time zone cannot shift it.
const DATE_FORMAT = 'YYYY-MM-DD';

/** An ISO 8601 timestamp or milliseconds since the epoch. */
export type Instant = string | number;

export function formatDate(date: string, pattern: string): string {
  return moment.utc(date, DATE_FORMAT).format(pattern);
}

export function formatInstant(instant: Instant, timezone: string, pattern: string): string {
  return moment(instant).tz(timezone).format(pattern);
}

export function getDateInZone(instant: Instant, timezone: string): string {
  return formatInstant(instant, timezone, DATE_FORMAT);
}

export function getPhoneTimezone(): string {
  return moment.tz.guess();
}

/** Positive when `endDate` is after `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate, DATE_FORMAT).diff(moment.utc(startDate, DATE_FORMAT), 'days');
}

export function getMillisecondsUntilMidnight(timezone: string): number {
  return moment.tz(timezone).add(1, 'day').startOf('day').diff(moment());
}

/** "3 minutes", "an hour" or "6 hours". */
export function formatDuration(durationMs: number): string {
  return moment.duration(durationMs).humanize();
}

/** "15 Jan", with the year when it differs from that of `today`. */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
}

export interface Period {
  periodStart: string;
  periodEnd: string;
}

/** "1–31 Dec 2026", "15 Nov – 14 Dec 2026" or "15 Dec 2026 – 14 Jan 2027". */
export function formatDateRange({ periodStart, periodEnd }: Period): string {
  const end = formatDate(periodEnd, 'D MMM YYYY');
  if (periodStart.slice(0, 7) === periodEnd.slice(0, 7)) return `${formatDate(periodStart, 'D')}–${end}`;
  return `${formatShortDate(periodStart, periodEnd)} – ${end}`;
}

/** Names a whole calendar month with `monthPattern`, and any other period by its range. */
export function formatPeriod(period: Period, monthPattern = 'MMMM YYYY'): string {
  const start = moment.utc(period.periodStart, DATE_FORMAT);
  const isWholeMonth = start.date() === 1 && start.clone().endOf('month').format(DATE_FORMAT) === period.periodEnd;
  return isWholeMonth ? start.format(monthPattern) : formatDateRange(period);
}
