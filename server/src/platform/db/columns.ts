import type { HasDefault, HasRuntimeDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  integer,
  text,
  timestamp,
  uuid,
  type PgIntegerBuilderInitial,
  type PgTextBuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ids rise with time, so rows of one millisecond still list in the order they were made. */
export function newId(): string {
  return v7();
}

export function primaryId(): HasRuntimeDefault<
  HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>>
> {
  return uuid().primaryKey().$defaultFn(newId);
}

/** Milliseconds, as JavaScript has them, so that a cursor names a row's time exactly. */
export function moment(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function counter(): HasDefault<NotNull<PgIntegerBuilderInitial<''>>> {
  return integer().notNull().default(0);
}

export function itemStatus(): HasDefault<NotNull<PgTextBuilderInitial<'', ['visible', 'hidden']>>> {
  return text({ enum: ['visible', 'hidden'] })
    .notNull()
    .default('visible');
}

export const CASCADE = { onDelete: 'cascade' } as const;
export const SET_NULL = { onDelete: 'set null' } as const;
