import type { Me } from '@food/core';
import { eq } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { cities, users } from '../../platform/db/schema';
import { pointsEarnedToday } from '../../domain/points/ledger';
import type { Context } from '../../platform/services';
import { personOf } from '../../domain/people/people';
import { tasteProfileOf } from '../../http/viewer';

export async function loadMe(context: Context, id: string): Promise<Me> {
  const { user, homeCity } = only(
    await context.db
      .select({ user: users, homeCity: { id: cities.id, name: cities.name } })
      .from(users)
      .leftJoin(cities, eq(cities.id, users.homeCityId))
      .where(eq(users.id, id)),
  );
  return {
    ...personOf(user),
    email: user.email,
    emailConfirmed: user.emailConfirmedAt !== null,
    bio: user.bio,
    role: user.role,
    points: user.points,
    pointsToday: await pointsEarnedToday(context, user),
    timeZone: user.timeZone,
    hasPassword: user.passwordHash !== null,
    homeCity,
    taste: tasteProfileOf(user),
  };
}
