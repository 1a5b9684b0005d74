import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import OpeningHours from 'opening_hours';

/** A stretch of clock minutes. It is not `sure` where the hours say "18:00+" or "by appointment". */
export interface Span {
  from: number;
  to: number;
  sure: boolean;
}

/** Each week's spans, in minutes from its start; null where the hours cannot be read. */
interface Timetable {
  /** Every week is the same, so only week 0 is kept. */
  steady: boolean;
  weeks: Map<number, Span[] | null>;
}

export const WEEK_MINUTES = 7 * minutesInDay;

const MAX_TIMETABLES = 50_000;
const MAX_WEEKS = 8;
/** Without a position the library would put these at fixed times. */
const FOLLOWS_THE_SUN = /sunrise|sunset|dawn|dusk/i;

const timetablesByCountry = new Map<string, Map<string, Timetable>>();

/**
 * The library reads dates in the process's zone, where a clock change would swallow an hour.
 * In UTC every clock time exists once, so it can stand for the clocks of any zone.
 */
function inUtc<Result>(work: () => Result): Result {
  const zone = process.env.TZ;
  if (zone === 'UTC') return work();
  process.env.TZ = 'UTC';
  try {
    return work();
  } finally {
    if (zone === undefined) delete process.env.TZ;
    else process.env.TZ = zone;
  }
}

const dateOf = (minutes: number): Date => new Date(minutes * millisecondsInMinute);
const minutesOf = (date: Date): number => date.getTime() / millisecondsInMinute;

function parse(hours: string, country: string): OpeningHours {
  const address = { country_code: country.toLowerCase(), state: '' };
  return new OpeningHours(hours, { lat: 0, lon: 0, address });
}

/**
 * In "Th 18:00-01:00; Fr 18:00-02:00" the syntax lets Friday's rule end Thursday's night at
 * midnight, which nobody who writes it means. That night's own rule says when it ends.
 */
function endOfNight(parsed: OpeningHours, country: string, midnight: number): number {
  const lastMinute = dateOf(midnight - 1);
  const rule = parsed.prettifyValue({ rule_index: parsed.getMatchingRule(lastMinute) });
  const shifts = [...rule.matchAll(/(\d\d:\d\d)-(\d\d:\d\d)/g)];
  const isNight = ([, from = '', to = '']: string[]): boolean =>
    to > '24:00' || (to < from && to > '00:00');
  if (!shifts.some(isNight)) return midnight;
  const end = parse(rule, country).getNextChange(lastMinute, dateOf(midnight + minutesInDay));
  return end ? minutesOf(end) : midnight;
}

function spansFrom(parsed: OpeningHours, country: string, start: number): Span[] {
  const end = start + WEEK_MINUTES;
  const intervals = parsed.getOpenIntervals(dateOf(start - minutesInDay), dateOf(end));
  const spans = intervals.map(([opens, closes, unsure], index) => {
    const to = minutesOf(closes);
    const next = intervals[index + 1]?.[0] ?? dateOf(end);
    const mayBeCut = !unsure && to % minutesInDay === 0 && to < end;
    const last = mayBeCut ? Math.min(endOfNight(parsed, country, to), minutesOf(next)) : to;
    return { from: Math.max(minutesOf(opens) - start, 0), to: last - start, sure: !unsure };
  });
  return spans.filter(({ to }) => to > 0);
}

function readWeek(hours: string, country: string, week: number): [Span[] | null, boolean] {
  if (FOLLOWS_THE_SUN.test(hours)) return [null, true];
  try {
    const parsed = parse(hours, country);
    return [inUtc(() => spansFrom(parsed, country, week * WEEK_MINUTES)), parsed.isWeekStable()];
  } catch {
    return [null, false];
  }
}

/** The spans of a week since 1970, in minutes from its start. Each text is read once a week at most. */
export function spansOfWeek(hours: string, country: string, week: number): Span[] | null {
  let timetables = timetablesByCountry.get(country);
  if (!timetables) timetablesByCountry.set(country, (timetables = new Map<string, Timetable>()));
  const known = timetables.get(hours);
  const kept = known?.weeks.get(known.steady ? 0 : week);
  if (kept !== undefined) return kept;

  const [spans, steady] = readWeek(hours, country, week);
  if (timetables.size >= MAX_TIMETABLES) timetables.clear();
  const weeks =
    known && known.weeks.size < MAX_WEEKS ? known.weeks : new Map<number, Span[] | null>();
  timetables.set(hours, { steady, weeks: weeks.set(steady ? 0 : week, spans) });
  return spans;
}
