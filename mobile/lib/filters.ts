import type { Cuisine, DietaryFlag, PlaceFiltersInput, PlaceOrder, VenueKind } from '@food/core';

/** What a diner has chosen of the filters that every list of places shares. */
export interface Filters {
  /** `now`, or an instant. */
  openAt?: string;
  withinMeters?: number;
  priceBand?: number;
  dietary?: DietaryFlag[];
  kind?: VenueKind;
  cuisine?: Cuisine;
  newToMe?: true;
  sort?: PlaceOrder;
}

export function filterQuery({ dietary, ...filters }: Filters): PlaceFiltersInput {
  return { ...filters, dietary: dietary?.join(',') || undefined };
}

/** How many filters leave something out. An order does not. */
export function filterCount({ dietary = [], ...filters }: Filters): number {
  const on = Object.values({ ...filters, sort: undefined }).filter((each) => each !== undefined);
  return dietary.length + on.length;
}

export function toggleNeed(filters: Filters, need: DietaryFlag): Filters {
  const { dietary = [] } = filters;
  const others = dietary.filter((other) => other !== need);
  return { ...filters, dietary: others.length < dietary.length ? others : [...dietary, need] };
}
