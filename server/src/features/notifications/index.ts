import { api, NOTIFICATION_TYPES, type NotificationSwitches } from '@food/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { notifications, users } from '../../platform/db/schema';
import type { Feature } from '../../http/feature';
import { read, write, type Reading } from '../../http/endpoint';
import { countUnread, listNotifications } from './list';
import { pruneNotifications } from './prune';
import { isSwitchedOn } from '../../domain/notifications/notify';

async function loadSwitches({ db, viewer }: Reading): Promise<NotificationSwitches> {
  const { touched } = only(
    await db
      .select({ touched: users.notificationSwitches })
      .from(users)
      .where(eq(users.id, viewer.id)),
  );
  const switches = NOTIFICATION_TYPES.map((type) => [type, isSwitchedOn(touched, type)]);
  return Object.fromEntries(switches) as NotificationSwitches;
}

const switchNotifications = write(api.switchNotifications, async (writing, { body }) => {
  await writing.db
    .update(users)
    .set({
      notificationSwitches: sql`${users.notificationSwitches} || ${JSON.stringify(body)}::text::jsonb`,
    })
    .where(eq(users.id, writing.viewer.id));
  return loadSwitches(writing);
});

/** Stops at the newest one that the diner saw, so that one which came since stays unread. */
const markRead = write(api.readNotifications, async ({ db, now, viewer }, { body }) => {
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(
      and(
        eq(notifications.userId, viewer.id),
        isNull(notifications.readAt),
        sql`(${notifications.createdAt}, ${notifications.id}) <= (select seen.created_at, seen.id
          from notifications seen where seen.id = ${body.throughId} and seen.user_id = ${viewer.id})`,
      ),
    );
  return {};
});

export const notificationsFeature: Feature = {
  endpoints: [
    read(api.notifications, (reading, { query }) => listNotifications(reading, query)),
    read(api.unreadNotifications, countUnread),
    read(api.notificationSwitches, loadSwitches),
    switchNotifications,
    markRead,
  ],
  jobs: [{ name: 'prune-notifications', cron: '35 * * * *', run: pruneNotifications }],
};
