import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from '@/lib/i18n';

const MINUTES_IN_DAY = 24 * 60;

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** An average of stars or of taste tags, to one decimal; a half always rounds up. */
export function formatAverage(value: number): string {
  return (Math.round(value * 10) / 10).toFixed(1);
}

/** A count in little room. It rounds down, so that it never claims more than there is. */
export function formatCount(count: number): string {
  if (count < 1000) return String(count);
  const unit = count < 1e6 ? 1e3 : 1e6;
  const value =
    count < 100 * unit ? Math.floor((count * 10) / unit) / 10 : Math.floor(count / unit);
  return t(unit === 1e3 ? 'common.count.thousands' : 'common.count.millions', { value });
}

export function formatDistance(meters: number): string {
  const nearest = Math.max(10, Math.round(meters / 10) * 10);
  if (nearest < 1000) return t('common.distance.meters', { value: nearest });
  const kilometers = meters / 1000;
  const value = meters < 9950 ? formatAverage(kilometers) : formatNumber(Math.round(kilometers));
  return t('common.distance.kilometers', { value });
}

/** A day in the phone's time zone, with its year unless that is this year. */
export function formatDate(instant: string | Date, now = new Date()): string {
  const date = new Date(instant);
  const year = isSameYear(date, now) ? undefined : 'numeric';
  return date.toLocaleDateString('en', { month: 'short', day: 'numeric', year });
}

/** How long ago for the first week, then the date. */
export function formatAgo(instant: string | Date, now = new Date()): string {
  const minutes = differenceInMinutes(now, new Date(instant));
  if (minutes < 1) return t('common.ago.now');
  if (minutes < 60) return t('common.ago.minutes', { count: minutes });
  if (minutes < MINUTES_IN_DAY) return t('common.ago.hours', { count: Math.floor(minutes / 60) });
  const days = Math.floor(minutes / MINUTES_IN_DAY);
  return days < 7 ? t('common.ago.days', { count: days }) : formatDate(instant, now);
}

/** The facts that are known, on one line. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
