import { lightFormat } from 'date-fns/lightFormat';
import { formatDate } from '@/lib/format';

// A day is `2027-01-18`, in no time zone: the server places it in the venue's.

export interface DayFieldProps {
  label: string;
  day: string;
  onChange: (day: string) => void;
  error?: string;
}

/** Noon on the phone's own clock, which no change of the clocks moves to another day. */
export function dateOfDay(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

export function dayOfDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function formatDay(day: string): string {
  return formatDate(dateOfDay(day));
}
