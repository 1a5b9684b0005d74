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

/** The rule that decides a minute, and the times of day at which its nights end. */
function ruleAt(parsed: OpeningHours, minute: number): { rule: string; nightEnds: number[] } {
  const rule = parsed.prettifyValue({ rule_index: parsed.getMatchingRule(dateOf(minute)) });
  const shifts = rule.matchAll(/(\d\d:\d\d)-((\d\d):(\d\d))/g);
  const nightEnds = [...shifts]
    .filter(([, from = '', to = '']) => to > '24:00' || (to < from && to > '00:00'))
    .map(([, , , hour, minutes]) => (Number(hour) * 60 + Number(minutes)) % minutesInDay);
  return { rule, nightEnds };
}

/**
 * A night ends as the rule of its evening says. The syntax asks the next day's rule instead, which
 * nobody who writes it means: "Th 18:00-01:00; Fr off" would close at midnight, and
 * "18:00-02:00; Mo off" would be open after Monday's.
 */
function closingTime(parsed: OpeningHours, country: string, from: number, to: number): number {
  const midnight = to - (to % minutesInDay);
  if (from > midnight) return to;
  const evening = dateOf(midnight - 1);
  if (to > midnight) {
    const goesOn =
      from < midnight && parsed.getMatchingRule(evening) === parsed.getMatchingRule(dateOf(to - 1));
    if (goesOn || !ruleAt(parsed, to - 1).nightEnds.includes(to - midnight)) return to;
    if (from === midnight) return midnight;
  }
  const { rule, nightEnds } = ruleAt(parsed, midnight - 1);
  if (nightEnds.length === 0) return midnight;
  const end = parse(rule, country).getNextChange(evening, dateOf(midnight + minutesInDay));
  return end ? minutesOf(end) : midnight;
}

function spansFrom(parsed: OpeningHours, country: string, start: number): Span[] {
  const end = start + WEEK_MINUTES;
  const intervals = parsed.getOpenIntervals(dateOf(start - minutesInDay), dateOf(end));
  const spans = intervals.map(([opens, closes, unsure], index) => {
    const [from, to] = [minutesOf(opens), minutesOf(closes)];
    const next = minutesOf(intervals[index + 1]?.[0] ?? dateOf(end));
    const mayDiffer = !unsure && to >= start && to < end;
    const last = mayDiffer ? Math.min(closingTime(parsed, country, from, to), next) : to;
    return { from: Math.max(from - start, 0), to: last - start, sure: !unsure };
  });
  return spans.filter(({ from, to }) => to > from);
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
