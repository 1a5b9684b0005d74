import type { VenueKind } from '@food/core';
import type { venues } from '../../../server/src/platform/db/schema';

/** Made up, and varied so that something is open at any hour and some hours are not known. */
const HOURS: Record<VenueKind, (string | null)[]> = {
  restaurant: [
    'Mo-Su 12:00-23:00',
    'Tu-Su 12:00-15:00,19:00-22:30',
    'Mo-Sa 18:00-02:00',
    null,
    'Mo-Su 11:30-24:00',
    'Mo-Fr 12:00-16:00, Fr-Sa 19:00-23:30; PH off',
    '24/7',
  ],
  cafe: ['Mo-Su 07:30-19:00', 'Tu-Su 09:00-18:00', null, 'Mo-Sa 06:00-20:00'],
};
const PRICES = [2, 1, 2, 3, null, 2, 1, 4, 3];

/** The facts of the sample's venue of this number. No phone number is made up, since it might ring. */
export function madeUpFacts(kind: VenueKind, number: number): Partial<typeof venues.$inferInsert> {
  return {
    hours: HOURS[kind][number % HOURS[kind].length],
    priceBand: PRICES[number % PRICES.length],
    wheelchair: (['yes', null, 'limited', null, 'no'] as const)[number % 5],
    outdoorSeating: [true, null, false][number % 3],
    factSources: { hours: 'diner', priceBand: 'diner' },
  };
}
