import type { NotNull } from 'drizzle-orm';
import { uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { CASCADE } from '../columns';
import { users } from './accounts';
import { venues } from './places';

type Reference = NotNull<PgUUIDBuilderInitial<''>>;

/** The row leaves with the person, when their account is purged. */
export function personReference(): Reference {
  return uuid()
    .notNull()
    .references(() => users.id, CASCADE);
}

export function venueReference(): Reference {
  return uuid()
    .notNull()
    .references(() => venues.id, CASCADE);
}
