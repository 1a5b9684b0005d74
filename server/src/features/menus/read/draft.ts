import type { DietaryFlag } from '@food/core';

/** A dish as a reader found it, before it is tidied and checked. */
export interface DraftDish {
  /** What to show if it has to be left out. */
  line: string;
  name: string;
  section: string | null;
  description: string[];
  price: number | null;
  dietary: DietaryFlag[];
}

export interface Draft {
  dishes: DraftDish[];
  leftOut: string[];
  /** Flags that have a column, so that an empty cell says no. */
  flagColumns: DietaryFlag[];
}

/** With a description, a price and blank lines for each, the longest menu has fewer. */
export const MAX_LINES = 5000;
