import { eq, sql } from 'drizzle-orm';
import { lockRows } from '../../platform/db/locks';
import { venuePrices, venues } from '../../platform/db/schema';
import { notByOwner, personVisible } from '../../platform/db/visibility';
import type { Transaction } from '../../platform/transact';

/** Gives these venues their diners' median (the lower of two), unless a band has been stated. */
export async function settlePrices({ db }: Transaction, venueIds: string[]): Promise<void> {
  if (venueIds.length === 0) return;
  await lockRows(db, venues, venueIds);
  await db.execute(sql`update venues set (price_band, fact_sources) = (
      select percentile_disc(0.5) within group (order by band),
        case when count(*) = 0 then venues.fact_sources - 'priceBand'
          else venues.fact_sources || '{"priceBand":"diner"}' end
      from ${venuePrices} where venue_id = venues.id
        and ${personVisible(null, venuePrices.authorId)} and ${notByOwner(venuePrices)})
    where id = any(${sql.param(venueIds)}::uuid[])
      and coalesce(fact_sources ->> 'priceBand', 'diner') = 'diner'`);
}

/** After a person is withdrawn or brought back. */
export async function settlePricesOf(transaction: Transaction, userId: string): Promise<void> {
  const given = await transaction.db
    .select()
    .from(venuePrices)
    .where(eq(venuePrices.authorId, userId));
  await settlePrices(
    transaction,
    given.map(({ venueId }) => venueId),
  );
}
