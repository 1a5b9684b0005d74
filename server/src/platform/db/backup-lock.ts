import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from './database';

const NAME = 'food-discovery backup';

/** Until the transaction ends. `set` takes no snapshot, so this is seen before there is one. */
export async function announceBackup(transaction: Db): Promise<void> {
  await transaction.execute(sql.raw(`set local application_name = '${NAME}'`));
}

/** While this holds, files must stay: the backup's snapshot may still have their records. */
export async function backupIsRunning(db: Db): Promise<boolean> {
  const sessions = await rowsOf(
    db,
    sql`select 1 from pg_stat_activity
      where datname = current_database() and application_name = ${NAME}`,
  );
  return sessions.length > 0;
}
