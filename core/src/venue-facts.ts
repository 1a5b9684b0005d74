/** What is known of a venue beside its name, each with a source of its own. */
export const VENUE_FACTS = [
  'cuisines',
  'pin',
  'hours',
  'phone',
  'website',
  'wheelchair',
  'outdoorSeating',
  'priceBand',
  'closedDown',
] as const;
export type VenueFact = (typeof VENUE_FACTS)[number];

/** The facts that any diner may fill in on an unclaimed venue. */
export const FILLABLE_FACTS = ['cuisines', 'pin', 'hours'] as const;
export type FillableFact = (typeof FILLABLE_FACTS)[number];

export const FACT_SOURCES = ['owner', 'moderator', 'diner', 'osm'] as const;
export type FactSource = (typeof FACT_SOURCES)[number];
export type FactSources = Partial<Record<VenueFact, FactSource>>;

export const WHEELCHAIR_ACCESS = ['yes', 'limited', 'no'] as const;
export type WheelchairAccess = (typeof WHEELCHAIR_ACCESS)[number];

export const MAX_PRICE_BAND = 4;

/** The daily ones count the last 24 hours, and do not bind a venue's owner. */
export const DISH_LIMITS = { perVenue: 500, dailyPerVenue: 20, daily: 100 } as const;

export const DAILY_FILLS = 30;
export const DAILY_SUGGESTIONS = 30;
/** How long a venue's creator can correct it, unless someone else uses it first. */
export const CREATOR_DAYS = 7;

/** A website as people type it ("example.com") as an `http(s)` address, or null if it is none. */
export function webAddress(typed: string): string | null {
  const text = typed.trim();
  const address = /^[a-z][a-z\d+-]*:(?!\d)/i.test(text) ? text : `https://${text}`;
  const parts = /^(https?):\/\/([^\s/\\?#@.]+(?:\.[^\s/\\?#@.]+)+(?:[/?#]\S*)?)$/i.exec(address);
  return parts && `${parts[1]?.toLowerCase()}://${parts[2]}`;
}

/** What to dial for a number as it is written, or null if it is none. */
export function dialable(phone: string): string | null {
  const digits = phone
    .normalize('NFKC')
    .replace(/^\s*(\(?\+\d+\)?)\s*\(0\)/, '$1')
    .replace(/[\s\p{Pd}\p{Cf}()./]/gu, '');
  return /^\+?\d{3,17}$/.test(digits) ? digits : null;
}
