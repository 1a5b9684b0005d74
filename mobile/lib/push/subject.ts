import { api, type Notification } from '@food/core';
import { refreshRoute } from '@/lib/api/cache';
import { t } from '@/lib/i18n';
import { openScreen } from '@/lib/navigation';

const DECISIONS = ['held', 'removed', 'restored', 'dish_removed'] as const;
// prettier-ignore
const TABLE_NEWS = [
  'asked', 'invited', 'admitted', 'joined', 'hosting', 'moved', 'chosen', 'meal',
] as const;

export function headlineOf({ type, subject, actor, venue, detail }: Notification): string {
  const names = { name: actor?.displayName, venue: venue?.name };
  if (type === 'claim') {
    return t(`notifications.claim.${detail === 'approved' ? detail : 'rejected'}`, names);
  }
  if (type === 'table') {
    return t(`notifications.table.${TABLE_NEWS.find((news) => news === detail) ?? 'moved'}`, names);
  }
  if (type !== 'moderation') return t(`notifications.${type}`, names);
  if (subject === 'profile') return t('notifications.moderation.profile');
  const decision = DECISIONS.find((known) => known === detail) ?? 'hidden';
  return t(`notifications.moderation.${decision}`, {
    ...names,
    item: t(`notifications.item.${subject}`, names),
  });
}

/** What is cached of a post is older than the news about it. */
export function refreshPosts(): void {
  for (const route of [api.getPost, api.postComments]) void refreshRoute(route);
}

/** What opens its subject; nothing where its author cannot see that. */
export function openerOf(notification: Notification): (() => void) | undefined {
  const { type, subject, actor, venue, postId, commentId, dishId, detail } = notification;
  const { tableId } = notification;
  if (detail === 'meal' && tableId && venue) return () => openScreen('Meal', { venueId: venue.id });
  if (tableId) return () => openScreen('Table', { id: tableId });
  const hidden = type === 'moderation' && detail !== 'restored';
  if (postId) {
    return () => {
      refreshPosts();
      openScreen('Post', { id: postId, comment: commentId ?? undefined });
    };
  }
  // The place of a dish or a reply is still there, and a hidden place is for its author.
  if (hidden && subject === 'review') return undefined;
  if (!venue) return actor ? (): void => openScreen('Diner', { handle: actor.handle }) : undefined;
  if (subject === 'review' || subject === 'reply') {
    return () => openScreen('Reviews', { venueId: venue.id, dishId: dishId ?? undefined });
  }
  const owned = type === 'claim' && detail === 'approved';
  return () => openScreen(owned ? 'ManageVenue' : 'Venue', { id: venue.id });
}
