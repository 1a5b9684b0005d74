export const POINT_KINDS = ['post', 'review', 'rating', 'recommendation', 'comment'] as const;
export type PointKind = (typeof POINT_KINDS)[number];

export const POINT_VALUES: Record<PointKind, number> = {
  post: 10,
  review: 15,
  rating: 5,
  recommendation: 5,
  comment: 2,
};

export const DAILY_POINT_CAP = 100;

export interface Earned {
  points: number;
  capped: boolean;
}

/** What an action credits to someone who has earned `earnedToday` already. */
export function creditFor(kind: PointKind, earnedToday: number): Earned {
  const points = Math.max(0, Math.min(POINT_VALUES[kind], DAILY_POINT_CAP - earnedToday));
  return { points, capped: points < POINT_VALUES[kind] };
}

export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_POINTS: Record<Tier, number> = {
  bronze: 0,
  silver: 200,
  gold: 750,
  platinum: 2000,
};

export function tierFor(points: number): Tier {
  return TIERS.reduce((reached, tier) => (points >= TIER_POINTS[tier] ? tier : reached));
}

/** Each perk with the tier that unlocks it. */
export const PERKS = {
  profileBadge: 'silver',
  earlyOffers: 'gold',
  highlightedRecommendations: 'platinum',
} as const satisfies Record<string, Tier>;
export type Perk = keyof typeof PERKS;

export function hasPerk(tier: Tier, perk: Perk): boolean {
  return TIER_POINTS[tier] >= TIER_POINTS[PERKS[perk]];
}
