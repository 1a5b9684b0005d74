import {
  clockMinutes,
  instantOfClock,
  type HoursDay,
  type OpenState,
  type VenueCard,
} from '@food/core';
import { minutesInDay } from 'date-fns/constants';
import { spansOfWeek, WEEK_MINUTES, type Span } from './timetable';

export interface Hours {
  /** In OpenStreetMap's syntax. */
  hours: string | null;
  timeZone: string;
  /** Whose public holidays count. */
  country: string;
}

/** 1970 began on a Thursday. */
const FIRST_WEEKDAY = 3;

const lastClocks = new Map<string, { time: number; minutes: number }>();

/** A filter asks for one instant many thousand times. */
function clockAt(timeZone: string, at: Date): number {
  const last = lastClocks.get(timeZone);
  if (last?.time === at.getTime()) return last.minutes;
  const minutes = clockMinutes(timeZone, at);
  lastClocks.set(timeZone, { time: at.getTime(), minutes });
  return minutes;
}

/** Whether a venue is open at an instant, by its own clocks. Quick enough to filter a whole city. */
export function openState({ hours, timeZone, country }: Hours, at: Date): OpenState {
  if (!hours) return 'unknown';
  const clock = clockAt(timeZone, at);
  const week = Math.floor(clock / WEEK_MINUTES);
  const spans = spansOfWeek(hours, country, week);
  if (!spans) return 'unknown';
  const minute = clock - week * WEEK_MINUTES;
  for (const { from, to, sure } of spans) {
    if (from <= minute && minute < to) return sure ? 'open' : 'unknown';
  }
  return 'closed';
}

/** The spans of the weeks that hold `first` to `last`, in clock minutes, joined where they touch. */
function spansAround(hours: string, country: string, first: number, last: number): Span[] | null {
  const joined: Span[] = [];
  for (let week = Math.floor(first / WEEK_MINUTES); week * WEEK_MINUTES <= last; week++) {
    const spans = spansOfWeek(hours, country, week);
    if (!spans) return null;
    for (const span of spans) {
      const [from, to] = [span.from + week * WEEK_MINUTES, span.to + week * WEEK_MINUTES];
      const previous = joined.at(-1);
      if (previous?.to === from && previous.sure === span.sure) previous.to = to;
      else joined.push({ from, to, sure: span.sure });
    }
  }
  return joined;
}

const dayOf = (minutes: number): number => Math.floor(minutes / minutesInDay);
const weekdayOf = (day: number): number => (day + FIRST_WEEKDAY) % 7;

function timeOf(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** What a card says: the state now, and when within a week it closes or opens. */
export function openFacts(
  venue: Hours & { closedDown: boolean },
  now: Date,
): Pick<VenueCard, 'open' | 'openChange'> {
  const { hours, timeZone, country, closedDown } = venue;
  const open = closedDown ? 'closed' : openState(venue, now);
  if (closedDown || !hours || open === 'unknown') return { open, openChange: null };
  const clock = clockAt(timeZone, now);
  const next = spansAround(hours, country, clock, clock + WEEK_MINUTES)?.find(
    ({ to }) => to > clock,
  );
  const change = open === 'open' ? next?.to : next?.from;
  if (!next?.sure || change === undefined || change >= clock + WEEK_MINUTES) {
    return { open, openChange: null };
  }
  const openChange = {
    at: instantOfClock(timeZone, change).toISOString(),
    time: timeOf(change),
    weekday: weekdayOf(dayOf(change)),
    inDays: dayOf(change) - dayOf(clock),
  };
  return { open, openChange };
}

/** A night belongs to the day on which it began. Only what lasts beyond a day is cut at midnight. */
function shiftsOn(day: number, spans: Span[]): Span[] {
  const [start, end] = [day * minutesInDay, (day + 1) * minutesInDay];
  return spans.flatMap((span) => {
    if (span.to - span.from <= minutesInDay) return dayOf(span.from) === day ? [span] : [];
    const part = { ...span, from: Math.max(span.from, start), to: Math.min(span.to, end) };
    return part.from < part.to ? [part] : [];
  });
}

/** Seven days from the venue's today, holidays included; null where the hours are not known. */
export function comingWeek({ hours, timeZone, country }: Hours, now: Date): HoursDay[] | null {
  const today = dayOf(clockAt(timeZone, now));
  const spans =
    hours && spansAround(hours, country, (today - 1) * minutesInDay, (today + 8) * minutesInDay);
  if (!spans) return null;
  return Array.from({ length: 7 }, (_, ahead) => ({
    weekday: weekdayOf(today + ahead),
    shifts: shiftsOn(today + ahead, spans).map(({ from, to, sure }) => ({
      from: timeOf(from),
      to: timeOf(to),
      sure,
    })),
  }));
}

export function hoursReadable(hours: string, country: string, now: Date): boolean {
  return comingWeek({ hours, timeZone: 'UTC', country }, now) !== null;
}
