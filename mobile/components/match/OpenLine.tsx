import type { VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/shared';
import { t } from '@/lib/i18n';

const WEEKDAYS = ['0', '1', '2', '3', '4', '5', '6'] as const;

export function weekdayName(weekday: number): string {
  return t(`venue.weekday.${WEEKDAYS[weekday] ?? '0'}`);
}

type Change = VenueCard['openChange'];

function untilWords(change: Change): string {
  if (!change) return t('venue.hours.always');
  const { time, inDays, weekday } = change;
  const tonight = inDays === 0 || (inDays === 1 && time < '12:00');
  return t(tonight ? 'venue.hours.until' : 'venue.hours.untilDay', {
    time,
    day: weekdayName(weekday),
  });
}

function opensWords(change: Change): string {
  if (!change) return t('venue.hours.closedNow');
  const { time, inDays, weekday } = change;
  const when = (['opens', 'opensTomorrow'] as const)[inDays] ?? 'opensDay';
  return t(`venue.hours.${when}`, { time, day: weekdayName(weekday) });
}

/** An answer that was kept past its closing or opening time says nothing about now. */
export function isOutdated({ openChange }: Pick<VenueCard, 'openChange'>): boolean {
  return Boolean(openChange && Date.parse(openChange.at) <= Date.now());
}

interface Props {
  venue: Pick<VenueCard, 'open' | 'openChange' | 'closedDown'>;
  large?: boolean;
}

/** "Open until 23:00", "Opens at 19:00", "Hours not known" or "Closed down". */
export function OpenLine({ venue, large }: Props): ReactElement | null {
  const { open, openChange, closedDown } = venue;
  const [plain, strong] = large ? (['body', 'label'] as const) : (['caption', 'tag'] as const);
  if (closedDown) {
    return (
      <Text variant={strong} tone="danger">
        {t('venue.closedDown')}
      </Text>
    );
  }
  if (isOutdated(venue)) return null;
  if (open === 'open') {
    return (
      <Text variant={plain} className="shrink">
        <Text variant={strong} tone="brand">
          {t('venue.hours.open')}
        </Text>{' '}
        {untilWords(openChange)}
      </Text>
    );
  }
  return (
    <Text variant={plain} className="shrink">
      {open === 'closed' ? opensWords(openChange) : t('venue.hours.unknown')}
    </Text>
  );
}
