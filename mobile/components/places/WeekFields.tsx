import { clockTime, type Shift } from '@food/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { weekdayName } from '@/components/match/OpenLine';
import { Field, FieldNote, IconButton, LinkButton, Text, ToggleRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { TypedWeek } from './week-form';

const MAX_SHIFTS = 3;
const EMPTY: Shift = { from: '', to: '' };
const EXAMPLE: Shift = { from: '12:00', to: '23:00' };

interface ShiftsProps {
  day: string;
  shifts: Shift[];
  onChange: (shifts: Shift[]) => void;
}

function Shifts({ day, shifts, onChange }: ShiftsProps): ReactElement[] {
  return shifts.map((shift, index) => {
    const set = (end: keyof Shift, time: string): void =>
      onChange(shifts.map((each) => (each === shift ? { ...each, [end]: time } : each)));
    return (
      <View key={index} className="flex-row items-center gap-2">
        {(['from', 'to'] as const).map((end) => (
          <Fragment key={end}>
            {end === 'to' && <Text aria-hidden>{t('venue.week.until')}</Text>}
            <Field
              hideLabel
              label={t(index === 0 ? `venue.week.${end}` : `venue.week.${end}Again`, { day })}
              placeholder={EXAMPLE[end]}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              value={shift[end]}
              onChangeText={(time) => set(end, time)}
              onBlur={() => set(end, clockTime(shift[end]) ?? shift[end])}
              className="flex-1"
            />
          </Fragment>
        ))}
        {shifts.length > 1 && (
          <IconButton
            plain
            icon="x"
            label={t('venue.week.removeShift', { day })}
            onPress={() => onChange(shifts.filter((each) => each !== shift))}
          />
        )}
      </View>
    );
  });
}

interface Props {
  week: TypedWeek;
  onChange: (week: TypedWeek) => void;
}

/** A week of opening hours. A day that is switched on starts like the open day before it. */
export function WeekFields({ week, onChange }: Props): ReactElement {
  const firstOpen = week.findIndex((shifts) => shifts.length > 0);
  return (
    <View>
      {week.map((shifts, weekday) => {
        const day = weekdayName(weekday);
        const set = (next: Shift[]): void =>
          onChange(week.map((each, at) => (at === weekday ? next : each)));
        const before = week
          .slice(0, weekday)
          .filter((each) => each.length > 0)
          .at(-1);
        const open = shifts.length > 0;
        return (
          <View key={weekday} className="gap-1.5">
            <ToggleRow
              label={day}
              hint={open ? undefined : t('venue.hours.closed')}
              value={open}
              onChange={(on) => set(on ? (before ?? [{ ...EMPTY }]) : [])}
            />
            <Shifts day={day} shifts={shifts} onChange={set} />
            {open && (
              <View className="flex-row flex-wrap justify-between gap-x-3">
                {shifts.length < MAX_SHIFTS && (
                  <LinkButton
                    label={t('venue.week.addShift')}
                    aria-label={t('venue.week.addShiftOn', { day })}
                    onPress={() => set([...shifts, { ...EMPTY }])}
                  />
                )}
                {weekday === firstOpen && (
                  <LinkButton
                    label={t('venue.week.copy')}
                    onPress={() => onChange(week.map(() => shifts))}
                  />
                )}
              </View>
            )}
          </View>
        );
      })}
      <FieldNote hint={t('venue.week.hint')} />
    </View>
  );
}
