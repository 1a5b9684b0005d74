import type { DishDetail, VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { DishDietCard } from '@/components/diet/DishDietCard';
import { VenueDietCard } from '@/components/diet/VenueDietCard';

export function DietFacts({ of }: { of: VenueDetail | DishDetail }): ReactElement {
  return 'diet' in of ? <DishDietCard dish={of} /> : <VenueDietCard venue={of} />;
}
