import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

/** The calendar day, as `2027-01-31`, that an instant falls on in a time zone. */
export function dayIn(timeZone: string, instant: Date): string {
  return lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd');
}
