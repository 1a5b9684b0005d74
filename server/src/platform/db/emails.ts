import { domainToASCII, domainToUnicode } from 'node:url';
import { desc, eq, inArray } from 'drizzle-orm';
import type { Db } from './database';
import { users } from './schema';

/** A domain such as `bücher.example` is also spelt `xn--bcher-kva.example`. */
const HAS_TWO_SPELLINGS = /xn--|[^ -~]/;

function spelt(email: string, spell: (domain: string) => string): string {
  const [name = '', domain = ''] = email.split('@');
  return HAS_TWO_SPELLINGS.test(domain) ? `${name}@${spell(domain) || domain}` : email;
}

/** The spelling that is stored. */
export function readableEmail(email: string): string {
  return spelt(email, domainToUnicode);
}

/** Older accounts keep the spelling that they were made with, so the one that was typed wins. */
export async function accountByEmail(
  db: Db,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(inArray(users.email, [email, readableEmail(email), spelt(email, domainToASCII)]))
    .orderBy(desc(eq(users.email, email)))
    .limit(1);
  return user;
}
