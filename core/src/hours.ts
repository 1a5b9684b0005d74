import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';

export const OPEN_STATES = ['open', 'closed', 'unknown'] as const;
export type OpenState = (typeof OPEN_STATES)[number];

/** As OpenStreetMap writes them. A weekday's number is its place here. */
export const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'] as const;

/** Clock times such as "19:00". An end that is not after the start lies in the next day. */
export interface Shift {
  from: string;
  to: string;
}

/** What a time zone's clocks show at an instant, as minutes since 1970 began on those clocks. */
export function clockMinutes(timeZone: string, instant: Date): number {
  return Math.floor(instant.getTime() / millisecondsInMinute + tzOffset(timeZone, instant));
}

/** The instant at which a time zone's clocks show these minutes. */
export function instantOfClock(timeZone: string, minutes: number): Date {
  const withOffsetAt = (near: Date): Date =>
    new Date((minutes - tzOffset(timeZone, near)) * millisecondsInMinute);
  return withOffsetAt(withOffsetAt(new Date(minutes * millisecondsInMinute)));
}

const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2}))?h?\s*(?:([ap])\.?\s?m?\.?)?$/;

/** A time as people type it ("9", "930", "21.30", "9h30", "9:30 pm") as "21:30", or null. */
export function clockTime(typed: string): string | null {
  const [, hours, minutes = '00', half] =
    TYPED_TIME.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (!hours || Number(minutes) > 59 || (half && Number(hours) > 12)) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (hour * 60 + Number(minutes) > 24 * 60) return null;
  return `${String(hour % 24).padStart(2, '0')}:${minutes}`;
}

/**
 * Seven days' shifts, from Monday, in OpenStreetMap's syntax; null where every day is closed.
 * Commas join the rules, since after a semicolon a day would cut short the night before it.
 */
export function hoursOfWeek(week: readonly (readonly Shift[])[]): string | null {
  const rules: { first: number; last: number; times: string }[] = [];
  week.forEach((shifts, day) => {
    const times = shifts.map(({ from, to }) => `${from}-${to === '00:00' ? '24:00' : to}`).join();
    const previous = rules.at(-1);
    if (previous?.times === times && previous.last === day - 1) previous.last = day;
    else if (times) rules.push({ first: day, last: day, times });
  });
  const texts = rules.map(({ first, last, times }) => {
    const days = [...new Set([WEEKDAYS[first], WEEKDAYS[last]])].join('-');
    return `${days} ${times}`;
  });
  return texts.join(', ') || null;
}
