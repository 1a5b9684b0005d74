import { fromValues, type TablePerson, type TasteProfile } from '@food/core';
import { sql } from 'drizzle-orm';
import type { Reading } from '../../http/endpoint';
import { sqlStatement } from '../../platform/db/database';
import { personVisible } from '../../platform/db/visibility';

type Row = Omit<TablePerson, 'taste'> &
  Pick<TasteProfile, 'cuisines' | 'dietary'> & { values: number[] | null };

const tableId = sql.placeholder('tableId');

const rows = sqlStatement<Row>(sql`select id, name, handle, avatar_path as "avatarPath",
    to_json(taste) as "values", to_json(cuisines) as cuisines, to_json(dietary) as dietary
  from (select users.id, display_name as name, handle, avatar_path, taste, cuisines, dietary, turn
    from table_seats join users on users.id = user_id
    where table_id = ${tableId} and state = 'seated' and ${personVisible(null, sql`user_id`)}
    union all
    select id, name, null, null, taste, cuisines, dietary, null
    from table_guests where table_id = ${tableId}) party
  order by turn nulls last, id`);

/** Who is seated, with their tastes as they are now: the diners as they came, then the guests. */
export async function partyOf({ db }: Reading, table: { id: string }): Promise<TablePerson[]> {
  return (await rows(db, { tableId: table.id })).map(
    ({ values, cuisines, dietary, ...person }) => ({
      ...person,
      taste: values && { ...fromValues(values), cuisines, dietary },
    }),
  );
}

export function tastesOf(party: TablePerson[]): TasteProfile[] {
  return party.flatMap(({ taste }) => taste ?? []);
}
