import type { Cuisine } from '@food/core';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { formatDistance } from '@/lib/format';
import { t } from '@/lib/i18n';

export const PRICE_BANDS = [1, 2, 3] as const;

export function dayWords(day: Date): string {
  if (isToday(day)) return t('filters.today');
  return isTomorrow(day)
    ? t('filters.tomorrow')
    : day.toLocaleDateString('en', { weekday: 'long' });
}

export function timeWords(time: Date): string {
  return [time.getHours(), time.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function openWords(openAt: string): string {
  if (openAt === 'now') return t('filters.openNow');
  const at = new Date(openAt);
  return t('filters.openAt', { day: dayWords(at), time: timeWords(at) });
}

export function withinWords(meters: number): string {
  return t('filters.within', { distance: formatDistance(meters) });
}

export function priceWords(band: number): string {
  return t(`filters.price.${PRICE_BANDS.find((known) => known === band) ?? 3}`);
}

export function cuisineName(cuisine: Cuisine): string {
  return t(`common.cuisine.${cuisine}`);
}
