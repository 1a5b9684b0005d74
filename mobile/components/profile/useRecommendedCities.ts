import { api } from '@food/core';
import { useState } from 'react';
import type { CityChoice } from '@/components/filters/CityFilter';
import { useRead } from '@/lib/api';

/** For the city filter, which fetches them once it has been opened. */
export function useRecommendedCities(handle: string): Pick<CityChoice, 'read' | 'onOpen'> {
  const [enabled, setEnabled] = useState(false);
  const read = useRead(api.recommendedCities, { params: { handle } }, { enabled });
  return { read, onOpen: () => setEnabled(true) };
}
