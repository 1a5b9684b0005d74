import type { ReactElement } from 'react';
import { Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { usePosition } from '@/lib/position';
import { useScope } from '@/lib/scope';

/** Says what a list's distances are from, where that is not the diner. */
export function DistanceNote(): ReactElement | null {
  const { cityName } = useScope();
  if (usePosition() || cityName === null) return null;
  return <Text variant="caption">{t('filters.fromCentre', { city: cityName })}</Text>;
}
