import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, counter, moment } from '../columns';
import { users } from './accounts';
import { personReference } from './references';

export const passwordResets = pgTable('password_resets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  codeHash: text().notNull(),
  wrongTries: counter(),
  createdAt: moment().notNull(),
});

/** The code that was mailed to an address which a diner wants confirmed as theirs. */
export const emailCodes = pgTable('email_codes', {
  userId: personReference().primaryKey(),
  email: text().notNull(),
  codeHash: text().notNull(),
  wrongTries: counter(),
  createdAt: moment().notNull(),
});

/** An account at an OpenID provider. Its email is never asked for. */
export const socialIdentities = pgTable(
  'social_identities',
  {
    provider: text().notNull(),
    subject: text().notNull(),
    userId: personReference(),
    /** Apple's refresh token, kept only to revoke it when the account is deleted. */
    revocableToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** A social sign-in under way. The provider's answer fills the last four columns. */
export const socialAttempts = pgTable('social_attempts', {
  stateHash: text().primaryKey(),
  provider: text().notNull(),
  appChallenge: text().notNull(),
  pkceVerifier: text().notNull(),
  nonce: text().notNull(),
  expiresAt: moment().notNull(),
  codeHash: text().unique(),
  subject: text(),
  suggestedName: text(),
  revocableToken: text(),
});
