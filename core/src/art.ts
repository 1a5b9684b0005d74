import { VENUE_KINDS, type VenueKind } from './kinds';
import { CUISINES, type Cuisine } from './taste';

/** Each cuisine has a picture, and so has each kind of venue, for those without a cuisine. */
export type ArtName = Cuisine | VenueKind;

const TINTS = ['sky', 'butter', 'peach', 'mint', 'blush'] as const;
export type ArtTint = (typeof TINTS)[number];

const ART_NAMES: readonly ArtName[] = [...CUISINES, ...VENUE_KINDS];

export function artOf(venue: { cuisines: readonly Cuisine[]; kind: VenueKind }): ArtName {
  return venue.cuisines[0] ?? venue.kind;
}

/** The picture's address on the server. It has no background. */
export function artPath(name: ArtName): string {
  return `/art/${name}.webp`;
}

/** The same as a wide picture on our colours, for the preview of a link in a chat. */
export function artCoverPath(name: ArtName): string {
  return `/art/${name}-cover.png`;
}

/** The colour token that a picture stands on. */
export function artTint(name: ArtName): ArtTint {
  return TINTS[(ART_NAMES.indexOf(name) + 2) % TINTS.length] ?? 'mint';
}
