import type { Offer } from '@food/core';
import { t } from '@/lib/i18n';
import { formatDay } from './days';

export type OfferStage = Offer['status'] | 'scheduled';

export function stageOf({ status, upcoming }: Offer): OfferStage {
  return upcoming ? 'scheduled' : status;
}

export function daysOf({ firstDay, lastDay }: Offer): string {
  if (firstDay === lastDay) return formatDay(firstDay);
  return t('owners.offers.days', { first: formatDay(firstDay), last: formatDay(lastDay) });
}
