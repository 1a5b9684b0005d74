import { eq } from 'drizzle-orm';
import type { Feature } from '../../http/feature';
import type { Db } from '../../platform/db/database';
import { pendingUpgrades } from '../../platform/db/schema';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/transact';
import { refoldKeys } from './refold';

const UPGRADES: Record<string, (db: Db) => Promise<void>> = { folding: refoldKeys };

/** Each runs once and wholly. Of servers that start together, the others wait on its row. */
export async function finishUpgrades(services: Services): Promise<void> {
  for (const { name } of await services.db.select().from(pendingUpgrades)) {
    const upgrade = async ({ db }: { db: Db }): Promise<void> => {
      const due = await db
        .delete(pendingUpgrades)
        .where(eq(pendingUpgrades.name, name))
        .returning();
      if (due.length > 0) await UPGRADES[name]?.(db);
    };
    await transact(services, upgrade, { patient: true });
  }
}

export const upgradeFeature: Feature = { mount: (_, services) => finishUpgrades(services) };
