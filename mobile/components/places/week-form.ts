import { clockTime, hoursOfWeek, WEEKDAYS, type HoursDay, type Shift } from '@food/core';
import { weekdayName } from '@/components/match/OpenLine';
import { t } from '@/lib/i18n';

/** Each day's shifts as they were typed, from Monday. A closed day has none. */
export type TypedWeek = Shift[][];

export function typedWeekOf(week: HoursDay[] | null | undefined): TypedWeek {
  return WEEKDAYS.map((_, weekday) =>
    (week?.find((day) => day.weekday === weekday)?.shifts ?? [])
      .filter(({ sure }) => sure)
      .map(({ from, to }) => ({ from, to })),
  );
}

/** The hours to send, which are null if every day is closed, or else what is wrong with them. */
export function readTypedWeek(week: TypedWeek): { hours: string | null; problem?: string } {
  const days = week.map((shifts) =>
    shifts.map(({ from, to }) => ({ from: clockTime(from) ?? '', to: clockTime(to) ?? '' })),
  );
  const bad = days.findIndex((shifts) => shifts.some(({ from, to }) => !from || !to));
  if (bad >= 0) return { hours: null, problem: t('venue.week.badTime', { day: weekdayName(bad) }) };
  return { hours: hoursOfWeek(days) };
}
