import { formatCount } from '../ui/format-count';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const DAYS_PER_WEEK = 7;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Describes when `date` was, in the device's time zone. Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(date: Date, now: Date): string {
  const elapsedMs = now.getTime() - date.getTime();
  if (elapsedMs < -DAY_MS) return formatDate(date, now);
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${formatCount(Math.floor(elapsedMs / MINUTE_MS), 'minute')} ago`;
  const dayCount = getDayNumber(now) - getDayNumber(date);
  if (dayCount === 0) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  if (dayCount === 1) return 'Yesterday';
  return dayCount < DAYS_PER_WEEK ? `${dayCount} days ago` : formatDate(date, now);
}

/** Counts calendar days, so that a daylight saving change does not shift the result. */
function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function formatDate(date: Date, now: Date): string {
  const dayAndMonth = [date.getDate(), MONTH_NAMES[date.getMonth()]].join(' ');
  const year = date.getFullYear();
  return year === now.getFullYear() ? dayAndMonth : `${dayAndMonth} ${year}`;
}
