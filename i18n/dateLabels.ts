import { countDaysBetween, formatInstant, formatShortDate, getDateInZone, type Instant } from '@/utils/dates';
import { t } from './i18n';

function getDayAndTime(instant: Instant, timezone: string): { daysAgo: number; date: string; time: string } {
  const date = getDateInZone(instant, timezone);
  const today = getDateInZone(Date.now(), timezone);
  return {
    daysAgo: countDaysBetween(date, today),
    date: formatShortDate(date, today),
    time: formatInstant(instant, timezone, 'HH:mm'),
  };
}

function getDayKey(daysAgo: number): 'today' | 'yesterday' | 'other' {
  if (daysAgo === 0) return 'today';
  return daysAgo === 1 ? 'yesterday' : 'other';
}

/** "Today, 09:41", "Yesterday, 18:04" or "7 Jan, 18:04". */
export function formatDayAndTime(instant: Instant, timezone: string): string {
  const { daysAgo, date, time } = getDayAndTime(instant, timezone);
  return t(`common.dayAndTime.${getDayKey(daysAgo)}`, { date, time });
}

/** "Today, 09:41", "Yesterday, 18:04", "Friday" within the last week, or "7 Jan". */
export function formatRecentDay(instant: Instant, timezone: string, today: string): string {
  const date = getDateInZone(instant, timezone);
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo <= 1) return formatDayAndTime(instant, timezone);
  return daysAgo < 7 ? formatInstant(instant, timezone, 'dddd') : formatShortDate(date, today);
}

/** "Last updated today at 08:12." */
export function formatLastUpdated(instant: Instant, timezone: string): string {
  const { daysAgo, date, time } = getDayAndTime(instant, timezone);
  return t(`common.lastUpdated.${getDayKey(daysAgo)}`, { date, time });
}

/** "today", "tomorrow", "in 5 days" or "1 day late". */
export function formatDueDistance(dueDate: string, today: string): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return t('common.due.today');
  return dayCount > 0 ? t('common.due.future', { count: dayCount }) : t('common.due.late', { count: -dayCount });
}
