import { TZDate } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

/** The calendar day, as `2027-01-31`, that an instant falls on in a time zone. */
export function dayIn(timeZone: string, instant: Date): string {
  return lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd');
}

/** The day that comes `count` days after this one, or before it. */
export function dayAfter(day: string, count = 1): string {
  return dayIn('UTC', new Date(Date.parse(day) + count * millisecondsInDay));
}

/** The first instant of a day in a time zone: 01:00 where the clocks skip midnight. */
export function startOfDayIn(timeZone: string, day: string): Date {
  const utc = new Date(day);
  const start = new TZDate(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), timeZone);
  return new Date(start.getTime());
}
