import type { Services } from '../../../server/src/platform/services';
import type { Dice } from './dice';
import type { Cast } from './members';
import type { MenuCuisine } from './menus';
import type { Pictures } from './pictures';

/** What every part of the story works with. */
export interface Stage {
  services: Services;
  cast: Cast;
  dice: Dice;
  pictures: Pictures;
}

export interface Place {
  id: string;
  cityId: string;
  cuisine: MenuCuisine;
  /** Its place among the names of its cuisine. The first ones are the most visited. */
  order: number;
  /** The printed owner's. */
  owned: boolean;
}
