import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { capitalised } from '@/components/match/words';
import { IconButton, Pill, PillRow, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { dayWords, timeWords } from './words';

const STEP_MINUTES = 30;
const DINNER = { hours: 19, minutes: 0, seconds: 0, milliseconds: 0 };
const DAYS_OFFERED = 7;

export function TimeChoice({
  at,
  onChange,
}: {
  at: Date;
  onChange: (at: Date) => void;
}): ReactElement {
  const [now] = useState(() => new Date());
  const time = { ...DINNER, hours: at.getHours(), minutes: at.getMinutes() };
  const days = Array.from({ length: DAYS_OFFERED }, (_, ahead) => set(addDays(now, ahead), time));
  const step = (by: number) => (): void => onChange(addMinutes(at, by * STEP_MINUTES));
  return (
    <>
      <PillRow single wrap label={t('filters.day')}>
        {days.map((day) => (
          <Pill
            key={day.getDay()}
            label={capitalised(dayWords(day))}
            selected={isSameDay(day, at)}
            onPress={() => onChange(day)}
          />
        ))}
      </PillRow>
      <View className="flex-row flex-wrap items-center gap-3 pt-1">
        <IconButton icon="minus" label={t('filters.earlier')} onPress={step(-1)} />
        <Text variant="figure" aria-live="polite" className="min-w-14 text-center">
          {timeWords(at)}
        </Text>
        <IconButton icon="plus" label={t('filters.later')} onPress={step(1)} />
        <Text variant="caption">{t('filters.clockNote')}</Text>
      </View>
    </>
  );
}

/** Tonight's dinner, or the next half hour once that has begun. */
export function nextMeal(): Date {
  const now = new Date();
  const soon = roundToNearestMinutes(now, { nearestTo: STEP_MINUTES, roundingMethod: 'ceil' });
  return max([set(now, DINNER), soon]);
}

interface Props {
  openAt: string | undefined;
  onChange: (openAt: string | undefined) => void;
}

export function OpenChoice({ openAt, onChange }: Props): ReactElement {
  const at = openAt && openAt !== 'now' ? new Date(openAt) : null;
  return (
    <>
      <PillRow wrap label={t('filters.sections.open')}>
        <Pill
          label={t('filters.openNow')}
          selected={openAt === 'now'}
          onPress={() => onChange(openAt === 'now' ? undefined : 'now')}
        />
        <Pill
          label={t('filters.openLater')}
          selected={at !== null}
          onPress={() => onChange(at ? undefined : nextMeal().toISOString())}
        />
      </PillRow>
      {at && <TimeChoice at={at} onChange={(time) => onChange(time.toISOString())} />}
    </>
  );
}
