import type { VenueDetail, VenueFact } from '@food/core';
import { t } from '@/lib/i18n';

export function sourceWords(venue: Partial<VenueDetail>, fact: VenueFact): string {
  const source = venue.factSources?.[fact] ?? (venue.fromOpenStreetMap ? 'osm' : 'diner');
  return t(`venue.source.${source === 'diner' && fact === 'priceBand' ? 'diners' : source}`);
}
