import type { HoursDay } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { weekdayName } from './OpenLine';
import { Text } from '@/components/shared';
import { t } from '@/lib/i18n';

function shiftWords({ from, to, sure }: HoursDay['shifts'][number]): string {
  const allDay = from === '00:00' && to === '00:00';
  if (sure) return allDay ? t('venue.hours.allDay') : t('venue.hours.shift', { from, to });
  return allDay ? t('venue.hours.unsureDay') : t('venue.hours.unsure', { from });
}

/** Seven days, from today. */
export function WeekHours({ week }: { week: HoursDay[] }): ReactElement {
  return (
    <View className="gap-1">
      {week.map(({ weekday, shifts }, ahead) => {
        const variant = ahead === 0 ? 'label' : 'body';
        return (
          <View key={weekday} accessible className="flex-row justify-between gap-3">
            <Text variant={variant}>{weekdayName(weekday)}</Text>
            <Text variant={variant} className="shrink text-right">
              {shifts.map(shiftWords).join('\n') || t('venue.hours.closed')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
