export const ROLES = ['diner', 'owner', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const VENUE_KINDS = ['restaurant', 'cafe'] as const;
export type VenueKind = (typeof VENUE_KINDS)[number];

/** Who stated a venue's dietary flags. */
export const DIETARY_SOURCES = ['owner', 'diner', 'osm'] as const;
export type DietarySource = (typeof DIETARY_SOURCES)[number];

export const NOTIFICATION_TYPES = [
  'follow',
  'like',
  'comment',
  'reply',
  'table',
  'offer',
  'claim',
  'moderation',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const REPORT_TARGETS = [
  'post',
  'review',
  'reply',
  'comment',
  'dish',
  'venue',
  'profile',
  'list',
] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];
