import { subDays } from 'date-fns/subDays';
import { and, eq, gt, lte, notExists } from 'drizzle-orm';
import { notifications, offers } from '../../platform/db/schema';
import type { Services } from '../../platform/services';

const KEPT_DAYS = 90;

export async function pruneNotifications({ db, clock }: Services): Promise<void> {
  // Those of an offer that still runs say who must not be told again.
  const running = db
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.id, notifications.offerId), gt(offers.endsAt, clock())));
  await db
    .delete(notifications)
    .where(and(lte(notifications.createdAt, subDays(clock(), KEPT_DAYS)), notExists(running)));
}
