import { api, fromValues, type Cuisine } from '@food/core';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { newSecret } from '../../../server/src/http/sessions';
import type { Db } from '../../../server/src/platform/db/database';
import { users } from '../../../server/src/platform/db/schema';
import { localClient, type LocalClient } from '../local-client';
import type { Dice } from './dice';
import { valuesOf } from './menus';
import { personas, type Persona } from './voices';

export interface Member extends Persona, LocalClient {
  id: string;
  signIn: string;
}

export interface Cast {
  everyone: Member[];
  /** The three whose sign-ins are printed. */
  diner: Member;
  owner: Member;
  moderator: Member;
  /** Goes everywhere, and so reaches the top tier. */
  regular: Member;
  /** That many different members, the hungrier ones likelier. */
  some: (count: number, ...except: Member[]) => Member[];
}

/** An untasted place of a liked cuisine heads For You as an estimate. These cuisines have none. */
const TASTED_THROUGHOUT: Cuisine[] = ['thai', 'indian', 'mexican', 'vietnamese', 'burger'];

async function join(
  app: FastifyInstance,
  db: Db,
  persona: Persona,
  cuisines: Cuisine[],
): Promise<Member> {
  const { handle, name: displayName, bio } = persona;
  const [email, password] = [`${handle}@example.com`, newSecret().slice(0, 14)];
  const body = { handle, displayName, email, password, timeZone: 'Europe/Lisbon' };
  const { token, user } = await localClient(app).call(api.signUp, { body });
  await db.update(users).set({ sample: true }).where(eq(users.id, user.id));
  const client = localClient(app, token);
  await client.call(api.saveTaste, { body: { ...fromValues(valuesOf(persona.taste)), cuisines } });
  await client.call(api.changeProfile, { body: { bio } });
  return { ...persona, ...client, id: user.id, signIn: `${email}  ${password}` };
}

/** Signs up the made-up diners. */
export async function gatherCast(app: FastifyInstance, db: Db, dice: Dice): Promise<Cast> {
  const everyone: Member[] = [];
  for (const [at, persona] of personas.entries()) {
    const cuisines = [dice.pick(TASTED_THROUGHOUT), dice.pick(TASTED_THROUGHOUT)];
    // Most like what the owner cooks.
    if (at % 4 !== 3) cuisines.push('chinese');
    everyone.push(await join(app, db, persona, cuisines));
  }
  const [diner, owner, moderator, regular] = everyone;
  if (!diner || !owner || !moderator || !regular) throw new Error('The sample needs four members');
  await db.update(users).set({ role: 'moderator' }).where(eq(users.id, moderator.id));

  const crowd = everyone.flatMap((member) => Array<Member>(member.appetite).fill(member));
  const some: Cast['some'] = (count, ...except) => {
    const chosen = new Set<Member>();
    while (chosen.size < count) {
      const member = dice.pick(crowd);
      if (!except.includes(member)) chosen.add(member);
    }
    return [...chosen];
  };
  return { everyone, diner, owner, moderator, regular, some };
}
