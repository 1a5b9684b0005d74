import type { ReportTarget } from '@food/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { rowsOf, type Db } from '../../platform/db/database';
import { lockRows } from '../../platform/db/locks';
import { users, type Wording } from '../../platform/db/schema';
import { KINDS } from './kinds';

export interface Target {
  targetType: ReportTarget;
  targetId: string;
}

/** Something that can be reported, as it is now. */
export interface Item extends Target, Wording {
  authorId: string | null;
  holderId: string | null;
  coverId: string;
  venueId: string | null;
  dishId: string | null;
  photoPaths: string[];
  context: string | null;
  hidden: boolean;
  established: boolean;
  contentHash: string;
}

function whereItIs({ targetType }: Pick<Target, 'targetType'>, ids: string[]): SQL {
  const { table, present = sql`true` } = KINDS[targetType];
  return sql`from ${table} where ${table.id} = any(${sql.param(ids)}::uuid[]) and ${present}`;
}

function selectItems(targetType: ReportTarget, ids: string[]): SQL {
  const kind = KINDS[targetType];
  const given = (value: SQLWrapper | undefined): SQLWrapper => value ?? sql`null`;
  const content = sql`row(${sql.join(kind.content, sql`, `)})::text`;
  return sql`select ${targetType}::text as "targetType", ${kind.table.id} as "targetId",
      ${kind.author} as "authorId", ${kind.holder} as "holderId", ${kind.cover[1]} as "coverId",
      ${given(kind.venueId)}::uuid as "venueId", ${given(kind.dishId)}::uuid as "dishId",
      ${given(kind.name)}::text as name, coalesce(${given(kind.text)}, '') as text,
      ${given(kind.stars)}::int as stars, ${given(kind.context)}::text as context,
      coalesce(${given(kind.photoPaths)}, '{}'::text[]) as "photoPaths",
      (${given(kind.status)} = 'hidden') is true as hidden,
      ${kind.established ?? sql`false`} as established,
      encode(sha256(convert_to(${content}, 'UTF8')), 'hex') as "contentHash"
    ${whereItIs({ targetType }, ids)}`;
}

/** Those of these targets that still exist, in one statement, whoever has blocked whom. */
export async function itemsOf(db: Db, targets: Target[]): Promise<Item[]> {
  const selects = [...new Set(targets.map(({ targetType }) => targetType))].map((type) => {
    const ids = targets.flatMap(({ targetType, targetId }) =>
      targetType === type ? targetId : [],
    );
    return selectItems(type, ids);
  });
  return selects.length === 0 ? [] : rowsOf<Item>(db, sql.join(selects, sql` union all `));
}

/** The reports and decisions of one item run one at a time, and never beside its author's edit. */
export async function lockItem(db: Db, target: Target): Promise<Item | undefined> {
  const [item] = await itemsOf(db, [target]);
  if (!item) return undefined;
  await lockRows(db, users, item.holderId ? [item.holderId] : []);
  await lockRows(db, KINDS[target.targetType].cover[0], [item.coverId]);
  return (await itemsOf(db, [target]))[0];
}

export async function isVisibleTo(db: Db, viewerId: string, target: Target): Promise<boolean> {
  const visible = KINDS[target.targetType].visible(viewerId);
  const rows = await rowsOf(
    db,
    sql`select 1 ${whereItIs(target, [target.targetId])} and ${visible}`,
  );
  return rows.length > 0;
}
