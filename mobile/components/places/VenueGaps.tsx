import type { VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { priceWords } from '@/components/match/price';
import { Card, ListRow, SectionTitle, type IconName } from '@/components/shared';
import { t } from '@/lib/i18n';
import { CuisineSheet, HoursSheet, PinSheet, PriceSheet } from './GapSheets';

const SHEETS = { cuisine: CuisineSheet, pin: PinSheet, hours: HoursSheet, price: PriceSheet };
type Gap = keyof typeof SHEETS;

function gapsOf(venue: VenueDetail): { gap: Gap; icon: IconName; title: string; hint: string }[] {
  const { claimed, myPriceBand } = venue;
  const priceStated = venue.priceBand !== null && venue.factSources.priceBand !== 'diner';
  const priceHint = myPriceBand
    ? t('venue.gaps.priceMine', { band: priceWords(myPriceBand, venue.country) })
    : t('venue.gaps.priceHint');
  const all = [
    [
      !claimed && venue.cuisines.length === 0,
      'cuisine',
      'tag',
      t('places.gaps.cuisine'),
      t('places.gaps.cuisineHint'),
    ],
    [
      !claimed && venue.lat === null,
      'pin',
      'map-pin',
      t('places.gaps.pin'),
      t('places.gaps.pinHint'),
    ],
    [!claimed && !venue.week, 'hours', 'clock', t('venue.gaps.hours'), t('venue.gaps.hoursHint')],
    [!venue.ownedByMe && !priceStated, 'price', 'credit-card', t('venue.gaps.price'), priceHint],
  ] as const;
  return all
    .filter(([open]) => open)
    .map(([, gap, icon, title, hint]) => ({ gap, icon, title, hint }));
}

/** Invites any diner to supply what a venue lacks. */
export function VenueGaps({ venue }: { venue: VenueDetail }): ReactElement {
  const [open, setOpen] = useState<Gap | null>(null);
  const gaps = venue.closedDown ? [] : gapsOf(venue);
  return (
    <>
      {gaps.length > 0 && (
        <Card className="pb-2">
          <SectionTitle title={t('places.gaps.title')} />
          {gaps.map(({ gap, ...row }) => (
            <ListRow key={gap} {...row} onPress={() => setOpen(gap)} />
          ))}
        </Card>
      )}
      {Object.entries(SHEETS).map(([gap, GapSheet]) => (
        <GapSheet key={gap} venue={venue} visible={open === gap} onClose={() => setOpen(null)} />
      ))}
    </>
  );
}
